import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMatchRatings } from '../../hooks/ratings/useRatings';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeRatingProgress, describeRatingWindow, getRatingsPath } from '../../utils/playedMatches';
import { joinFacts } from '../../utils/text';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

interface RatingFooterProps {
  matchId: string;
  finishedAt: string;
  /** A secondary button. */
  children: ReactNode;
}

/** The footer of a casual match in which the user played, while its rating window is open. */
export function RatingFooter({ matchId, finishedAt, children }: RatingFooterProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const match = { matchType: 'match', matchId } as const;
  const ratees = useMatchRatings(match).data?.ratees;
  if (ratees?.length === 0) {
    return <Footer>{children}</Footer>;
  }

  return (
    <Footer note={joinFacts(ratees && describeRatingProgress(ratees), describeRatingWindow(finishedAt, now))}>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {children}
        <Button
          icon={isNarrow ? undefined : 'star'}
          variant={ratees?.every(({ ownRating }) => ownRating !== null) ? 'secondary' : 'primary'}
          label={t(isNarrow ? 'ratings.shortTitle' : 'ratings.title')}
          accessibilityLabel={t('ratings.title')}
          className="grow"
          onPress={() => router.push(getRatingsPath(match))}
        />
      </View>
    </Footer>
  );
}
