import {
  getDefaultRole,
  memberSettingsSchema,
  type Sport,
  SPORT_DEFINITIONS,
  TEAM_COLORS,
} from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useCreateTeam } from '../../hooks/teams/useTeamMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { ScrollBody } from '../ui/ScrollBody';
import { MemberFields } from './MemberFields';
import { TeamFields, useTeamForm } from './TeamFields';

export function NewTeamForm({ defaultSport }: { defaultSport: Sport }): ReactNode {
  const { t } = useTranslation();
  const createTeam = useCreateTeam();
  const teamForm = useTeamForm('new-team', {
    name: '',
    sport: defaultSport,
    primaryColor: TEAM_COLORS.blue,
    secondaryColor: TEAM_COLORS.yellow,
    crestKey: null,
  });
  const captainForm = useDraftForm({
    draftKey: 'new-team-captain',
    schema: memberSettingsSchema,
    defaultValues: { role: getDefaultRole(defaultSport), shirtNumber: null },
  });

  const { sport } = teamForm.settings;
  const { getValues, setValue } = captainForm;
  useEffect(() => {
    if (!SPORT_DEFINITIONS[sport].roles.includes(getValues('role'))) {
      setValue('role', getDefaultRole(sport));
    }
  }, [sport, getValues, setValue]);

  function discardDrafts(): void {
    teamForm.discardDraft();
    captainForm.discardDraft();
  }

  function submitTeam(): void {
    teamForm.submitForm((settings) =>
      captainForm.submitForm((captainSettings) =>
        createTeam.mutate(
          { ...settings, ...captainSettings, idempotencyKey: teamForm.idempotencyKey },
          {
            form: { ...teamForm, discardDraft: discardDrafts },
            onSuccess: (team) => router.replace(`/teams/${team.id}`),
          },
        ),
      ),
    );
  }

  return (
    <>
      <ScrollBody layout="form">
        <TeamFields form={teamForm} memberCount={1} />
        <MemberFields
          control={captainForm.control}
          team={teamForm.settings}
          teammates={[]}
          roleLabel={t('teams.ownRole')}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('teams.create')}
          isLoading={createTeam.isPending || teamForm.crestUpload.status === 'pending'}
          onPress={submitTeam}
        />
      </Footer>
    </>
  );
}
