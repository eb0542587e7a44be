import type { TournamentDetail, UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface PlayerCountRowProps {
  tournament: TournamentDetail;
  player: { user: UserSummary; teamId: string };
  /** Players with an equal `count` share a rank. */
  rank: number;
  count: number;
  /** `count` with its unit, for screen readers. */
  countLabel: string;
  isLeader: boolean;
}

/** A player in a ranking by goals or votes. */
export function PlayerCountRow({
  tournament,
  player,
  rank,
  count,
  countLabel,
  isLeader,
}: PlayerCountRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={getDisplayName(player.user)}
      subtitle={tournament.teams.find(({ id }) => id === player.teamId)?.name}
      leading={
        <>
          <Text variant="compact" color="foreground-muted" isTabular className="min-w-4 text-center">
            {rank}
          </Text>
          {!isNarrow && <Avatar user={player.user} ringColor={isLeader ? 'gold' : undefined} />}
        </>
      }
      trailing={
        <Text
          aria-label={countLabel}
          variant="section"
          isTabular
          color={isLeader ? 'primary-text' : 'foreground'}
        >
          {count}
        </Text>
      }
      onPress={() => router.push(`/players/${player.user.id}`)}
    />
  );
}
