import type { ReactNode } from 'react';

import { BlockedUserList } from '../../../components/safety/BlockedUserList';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useBlockedUsers } from '../../../hooks/safety/useSafety';
import { useTranslation } from '../../../hooks/useTranslation';

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const blockedUsersQuery = useBlockedUsers();

  return (
    <Screen title={t('safety.blockedUsers')}>
      <QueryState query={blockedUsersQuery} skeleton={<Skeleton cardHeights={[130]} rowCount={2} />}>
        {(users) => <BlockedUserList users={users} onRefresh={blockedUsersQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
