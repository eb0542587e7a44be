import type { TeamDetail, TeamMember, UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';

import { useRemoveMember, useUpdateMember } from '../../hooks/teams/useTeamMutations';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { CaptaincyDialog } from './CaptaincySheet';
import { MemberForm } from './MemberForm';

interface MemberSheetProps {
  team: TeamDetail;
  member: TeamMember;
  onClose: () => void;
}

/** The captain's editor of one member. It is open while it is mounted. */
export function MemberSheet({ team, member, onClose }: MemberSheetProps): ReactNode {
  const { user, role, shirtNumber } = member;
  const { t } = useTranslation();
  const captaincyDialog = useDisclosure();
  const removalDialog = useDisclosure();
  const updateMember = useUpdateMember(team.id, user.id);

  return (
    <>
      <Sheet isOpen title={getDisplayName(user)} subtitle={team.name} onClose={onClose}>
        <MemberForm
          team={team}
          userId={user.id}
          defaultValues={{ role, shirtNumber }}
          submitLabel={t('common.save')}
          mutation={updateMember}
          onSaved={onClose}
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
                onPress={removalDialog.open}
              />
            </ListCard>
          )}
        </MemberForm>
      </Sheet>
      <CaptaincyDialog {...captaincyDialog.props} teamId={team.id} user={user} />
      <RemovalDialog {...removalDialog.props} teamId={team.id} user={user} />
    </>
  );
}

function RemovalDialog({
  teamId,
  user,
  ...dialogProps
}: DisclosureProps & { teamId: string; user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(teamId, user.id);

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('teams.removeTitle', { name: getDisplayName(user) })}
      message={t('teams.removeMessage')}
      confirmLabel={t('common.remove')}
      isLoading={removeMember.isPending}
      onConfirm={() => removeMember.mutate()}
    />
  );
}
