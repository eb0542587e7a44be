import type { MatchFacts, MatchSide } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import { SIDE_COLORS } from './SideShirt';

const MAX_LARGE_SCORE_LENGTH = '10 – 9'.length;

export function MatchScoreCard({ match }: { match: MatchFacts }): ReactNode {
  const score = `${match.scoreA} – ${match.scoreB}`;

  return (
    <PitchCard accessible className="flex-row items-center px-2 py-4">
      <SideLabel side="A" />
      <Text
        variant={score.length > MAX_LARGE_SCORE_LENGTH ? 'display' : 'score'}
        color="on-dark"
        maxFontSizeMultiplier={1}
      >
        {score}
      </Text>
      <SideLabel side="B" />
    </PitchCard>
  );
}

function SideLabel({ side }: { side: MatchSide }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center gap-1">
      <Icon name="shirt" size={26} color={SIDE_COLORS[side]} />
      <Text variant="compact" weight="semibold" color="on-dark" numberOfLines={1}>
        {t(`matches.sides.${side}`)}
      </Text>
    </View>
  );
}
