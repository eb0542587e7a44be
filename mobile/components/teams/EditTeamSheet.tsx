import { type TeamDetail, teamSettingsSchema } from '@cinque/core';
import type { ReactNode } from 'react';

import { useUpdateTeam } from '../../hooks/teams/useTeamMutations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TeamFields, useTeamForm } from './TeamFields';

export function EditTeamSheet({ team, ...sheetProps }: DisclosureProps & { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('teams.edit')}>
      <EditTeamForm team={team} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function EditTeamForm({ team, onClose }: { team: TeamDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const updateTeam = useUpdateTeam(team.id);
  const form = useTeamForm(`edit-team:${team.id}`, teamSettingsSchema.parse(team));

  function submitSettings(): void {
    form.submitForm((settings) => updateTeam.mutate(settings, { form, onSuccess: onClose }));
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <TeamFields form={form} memberCount={team.members.length} />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('common.save')}
          isLoading={updateTeam.isPending || form.crestUpload.status === 'pending'}
          onPress={submitSettings}
        />
      </SheetFooter>
    </>
  );
}
