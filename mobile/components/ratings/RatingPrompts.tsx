import { isRatingOpen, type PlayedMatch, type PlayedMatchReference } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMatchRatings } from '../../hooks/ratings/useRatings';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getMatchTitle } from '../../utils/matchTexts';
import {
  describeRatingProgress,
  describeRatingWindow,
  getRatingsPath,
  getSideName,
} from '../../utils/playedMatches';
import { joinFacts } from '../../utils/text';
import { PromptCard } from '../home/PromptCard';
import { IconTile } from '../ui/IconTile';

export function RatingPrompts({ matches }: { matches: PlayedMatch[] }): ReactNode {
  const { t } = useTranslation();
  return matches.map((match) => (
    <RatingPrompt
      key={match.matchId}
      match={match}
      detail={
        match.matchType === 'match'
          ? getMatchTitle(match)
          : t('fixtures.pairing', { teamA: getSideName(match, 'A'), teamB: getSideName(match, 'B') })
      }
    />
  ));
}

/** For a member of either squad. A `Fixture` does not hold its rating window, so this reads it. */
export function FixtureRatingPrompt({ matchId }: Pick<PlayedMatchReference, 'matchId'>): ReactNode {
  const now = useNow();
  const { data } = useMatchRatings({ matchType: 'fixture', matchId });
  if (data === undefined || data.ratees.length === 0 || !isRatingOpen(data.match.finishedAt, now)) {
    return null;
  }
  return <RatingPrompt match={data.match} detail={describeRatingProgress(data.ratees)} />;
}

function RatingPrompt({ match, detail }: { match: PlayedMatch; detail: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PromptCard
      title={t('ratings.title')}
      subtitle={joinFacts(detail, describeRatingWindow(match.finishedAt, now))}
      leading={<IconTile icon="star-half" tone="warning" />}
      onPress={() => router.push(getRatingsPath(match))}
    />
  );
}
