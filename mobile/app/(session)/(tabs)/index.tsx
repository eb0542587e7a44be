import type { ReactNode } from 'react';

import { CreateMenu } from '../../../components/home/CreateMenu';
import { HomeContent } from '../../../components/home/HomeContent';
import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useHome } from '../../../hooks/home/useHome';

export default function HomeScreen(): ReactNode {
  const homeQuery = useHome();

  return (
    <Screen
      isRoot
      title="Cinque"
      action={
        <>
          <NotificationBell />
          <CreateMenu />
        </>
      }
    >
      <QueryState query={homeQuery} skeleton={<Skeleton cardHeights={[174, 48]} rowCount={4} />}>
        {(home) => (
          <ScrollBody onRefresh={homeQuery.refetch}>
            <HomeContent home={home} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
