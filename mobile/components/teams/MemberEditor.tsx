import type { TeamDetail, TeamMember } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMember, useUpdateMember } from '../../hooks/teams/useTeamMutations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getDisplayName } from '../../utils/text';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { CaptaincyDialog } from './CaptaincySheet';
import { MemberForm } from './MemberForm';
import { Shirt } from './Shirt';

/** A member's shirt as the captain's button, with the sheet and dialogs that it leads to. */
export function MemberEditor({
  team,
  member: { user, role, shirtNumber },
}: {
  team: TeamDetail;
  member: TeamMember;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const captaincyDialog = useDisclosure();
  const removeDialog = useDisclosure();
  const updateMember = useUpdateMember(team.id, user.id);
  const removeMember = useRemoveMember(team.id, user.id);
  const name = getDisplayName(user);

  return (
    <>
      <Touchable
        aria-label={t('teams.editMember', { name })}
        aria-valuetext={shirtNumber?.toString()}
        className="-mr-1 min-h-12 flex-row items-center gap-0.5"
        onPress={sheet.open}
      >
        <Shirt kit={team} shirtNumber={shirtNumber} />
        <Icon name="ellipsis-vertical" size={16} color="foreground-muted" />
      </Touchable>

      <Sheet {...sheet.props} title={name} subtitle={team.name}>
        <MemberForm
          team={team}
          userId={user.id}
          defaultValues={{ role, shirtNumber }}
          submitLabel={t('common.save')}
          mutation={updateMember}
          onSaved={sheet.close}
        >
          {user.id !== team.captainId && (
            <ListCard>
              <ListRow
                title={t('teams.makeCaptain')}
                icon="ribbon-outline"
                trailing={null}
                onPress={captaincyDialog.open}
              />
              <ListRow
                title={t('teams.removeMember')}
                titleColor="danger-text"
                icon="person-remove-outline"
                trailing={null}
                onPress={removeDialog.open}
              />
            </ListCard>
          )}
        </MemberForm>
      </Sheet>
      <CaptaincyDialog {...captaincyDialog.props} teamId={team.id} user={user} />
      <ConfirmDialog
        {...removeDialog.props}
        isDestructive
        title={t('teams.removeTitle', { name })}
        message={t('teams.removeMessage')}
        confirmLabel={t('common.remove')}
        isLoading={removeMember.isPending}
        onConfirm={() => removeMember.mutate()}
      />
    </>
  );
}
