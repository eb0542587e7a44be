import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RatingScreen } from '../../../../components/ratings/RatingScreen';

export default function MatchRatingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RatingScreen matchType="match" matchId={id} />;
}
