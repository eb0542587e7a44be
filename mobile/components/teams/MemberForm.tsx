import { type MemberSettings, memberSettingsSchema, type TeamDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import type { TeamMutation } from '../../hooks/teams/useTeamMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { SheetBody, SheetFooter } from '../ui/Sheet';
import { MemberFields } from './MemberFields';

interface MemberFormProps {
  team: TeamDetail;
  userId: string;
  defaultValues: MemberSettings;
  submitLabel: string;
  mutation: TeamMutation<MemberSettings>;
  onSaved: () => void;
  /** Further actions under the fields. */
  children?: ReactNode;
}

/** The content of a sheet that assigns a role and a shirt number. */
export function MemberForm({
  team,
  userId,
  defaultValues,
  submitLabel,
  mutation,
  onSaved,
  children,
}: MemberFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm({
    draftKey: `team-member:${team.id}:${userId}`,
    schema: memberSettingsSchema,
    defaultValues,
  });

  function submitSettings(): void {
    form.submitForm((settings) => mutation.mutate(settings, { form, onSuccess: onSaved }));
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <MemberFields
          control={form.control}
          team={team}
          teammates={team.members.filter(({ user }) => user.id !== userId)}
          roleLabel={t('teams.role')}
        />
        {children}
      </SheetBody>
      <SheetFooter>
        <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitSettings} />
      </SheetFooter>
    </>
  );
}
