import type { TeamDetail, UserSummary } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { useTransferCaptaincy } from '../../hooks/teams/useTeamMutations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Shirt } from './Shirt';

/** Lets the captain choose a successor. */
export function CaptaincySheet({ team, ...sheetProps }: DisclosureProps & { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const [successor, setSuccessor] = useState<UserSummary | null>(null);
  const candidates = team.members.filter(({ user }) => user.id !== team.captainId);

  function selectSuccessor(user: UserSummary): void {
    sheetProps.onClose();
    setSuccessor(user);
  }

  return (
    <>
      <Sheet {...sheetProps} title={t('teams.transfer')} subtitle={t('teams.transferHint')}>
        <SheetBody>
          <ListCard>
            {candidates.map(({ user, role, shirtNumber }) => (
              <ListRow
                key={user.id}
                title={getDisplayName(user)}
                subtitle={t(`teamRoles.${role}`)}
                leading={<Avatar user={user} />}
                trailing={<Shirt kit={team} shirtNumber={shirtNumber} />}
                onPress={() => selectSuccessor(user)}
              />
            ))}
          </ListCard>
        </SheetBody>
      </Sheet>
      {successor && (
        <CaptaincyDialog isOpen teamId={team.id} user={successor} onClose={() => setSuccessor(null)} />
      )}
    </>
  );
}

export function CaptaincyDialog({
  teamId,
  user,
  ...dialogProps
}: DisclosureProps & { teamId: string; user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const transferCaptaincy = useTransferCaptaincy(teamId, user.id);

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('teams.makeCaptainTitle', { name: getDisplayName(user) })}
      message={t('teams.makeCaptainMessage')}
      confirmLabel={t('teams.makeCaptain')}
      isLoading={transferCaptaincy.isPending}
      onConfirm={() => transferCaptaincy.mutate(undefined, { onSuccess: dialogProps.onClose })}
    />
  );
}
