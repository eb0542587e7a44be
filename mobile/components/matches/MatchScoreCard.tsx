import type { MatchFacts, MatchSide } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getSideName, type TeamNames } from '../../utils/playedMatches';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import { SIDE_COLORS } from './SideShirt';

const MAX_LARGE_SCORE_LENGTH = '10 – 9'.length;

interface MatchScoreCardProps {
  match: Pick<MatchFacts, 'scoreA' | 'scoreB'> & TeamNames;
  caption?: string;
}

export function MatchScoreCard({ match, caption }: MatchScoreCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  const score = [match.scoreA, match.scoreB].join(isNarrow ? '–' : ' – ');
  return (
    <PitchCard accessible className="gap-2 px-2 py-4">
      <View className="flex-row items-center gap-1.5">
        <SideLabel side="A" teamNames={match} />
        <Text
          variant={isNarrow || score.length > MAX_LARGE_SCORE_LENGTH ? 'display' : 'score'}
          color="on-dark"
          maxFontSizeMultiplier={1}
        >
          {score}
        </Text>
        <SideLabel side="B" teamNames={match} />
      </View>
      {caption ? (
        <Text variant="meta" color="pitch-text" className="text-center">
          {caption}
        </Text>
      ) : null}
    </PitchCard>
  );
}

function SideLabel({ side, teamNames }: { side: MatchSide; teamNames: TeamNames }): ReactNode {
  const isCasualMatch = !teamNames.teamAName;
  return (
    <View className="flex-1 items-center gap-1">
      {isCasualMatch && <Icon name="shirt" size={26} color={SIDE_COLORS[side]} />}
      <Text
        variant="compact"
        weight="semibold"
        color="on-dark"
        maxFontSizeMultiplier={1}
        className="self-stretch text-center"
      >
        {getSideName(teamNames, side)}
      </Text>
    </View>
  );
}
