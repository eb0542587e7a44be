import type { TournamentTeam } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Crest } from '../ui/Crest';

/** The crest of `team`, or a dashed outline for a slot that no team has reached. */
export function SlotCrest({
  team,
  size = 24,
}: {
  team: TournamentTeam | undefined;
  size?: number;
}): ReactNode {
  if (team) {
    return <Crest team={team} size={size} />;
  }
  return (
    <View
      className="border border-dashed border-foreground-muted"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
