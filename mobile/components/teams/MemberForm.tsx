import { type MemberSettings, memberSettingsSchema, type TeamDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMutation } from '../../hooks/teams/useTeamMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../ui/Button';
import { SheetBody, SheetFooter } from '../ui/Sheet';
import { MemberFields } from './MemberFields';

interface MemberFormProps {
  team: TeamDetail;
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
  defaultValues,
  submitLabel,
  mutation,
  onSaved,
  children,
}: MemberFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: memberSettingsSchema, defaultValues });

  function submitSettings(): void {
    form.submitForm((settings) =>
      mutation.mutate(settings, { onSuccess: onSaved, onRefusal: form.showRefusal }),
    );
  }

  return (
    <>
      <SheetBody>
        <MemberFields control={form.control} team={team} members={team.members} roleLabel={t('teams.role')} />
        {children}
      </SheetBody>
      <SheetFooter>
        <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitSettings} />
      </SheetFooter>
    </>
  );
}
