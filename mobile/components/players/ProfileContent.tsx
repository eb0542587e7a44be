import type { PlayerProfile } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { OwnProfile } from './OwnProfile';
import { PlayerSections } from './PlayerSections';

export function ProfileContent({ query }: { query: UseQueryResult<PlayerProfile> }): ReactNode {
  const { userId } = useSession();
  return (
    <QueryState query={query} skeleton={<Skeleton cardHeights={[340]} rowCount={4} />}>
      {(player) =>
        player.id === userId ? (
          <OwnProfile player={player} onRefresh={query.refetch} />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            <PlayerSections player={player} />
          </ScrollBody>
        )
      }
    </QueryState>
  );
}
