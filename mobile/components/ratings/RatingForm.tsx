import { isRatingOpen, type MatchRatings } from '@cinque/core';
import type { ReactNode } from 'react';

import { useRatingForm } from '../../hooks/ratings/useRatingForm';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { navigateBack } from '../../utils/navigation';
import { describeRatingWindow, getSideName } from '../../utils/playedMatches';
import { joinFacts } from '../../utils/text';
import { MatchScoreCard } from '../matches/MatchScoreCard';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { EditableRateeCard, LockedRateeCard } from './RateeCards';

interface RatingFormProps {
  matchRatings: MatchRatings;
  onRefresh: () => Promise<unknown>;
}

export function RatingForm({ matchRatings, onRefresh }: RatingFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { control, ratingCount, isSubmitting, submitRatings } = useRatingForm(matchRatings, onRefresh);
  const { match, ratees } = matchRatings;
  const isOpen = isRatingOpen(match.finishedAt, now);
  const canRate = isOpen && ratees.some(({ ownRating }) => ownRating === null);
  const submitNote = t(ratingCount === 0 ? 'ratings.chooseStars' : 'ratings.finalNote');

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <MatchScoreCard
          match={match}
          caption={joinFacts(describeRatingWindow(match.finishedAt, now), t('ratings.anonymous'))}
        />
        {ratees.map((ratee) => {
          const props = {
            ratee,
            sideName: ratee.side === 'none' ? undefined : getSideName(match, ratee.side),
          };
          return isOpen && ratee.ownRating === null ? (
            <EditableRateeCard key={ratee.user.id} {...props} control={control} />
          ) : (
            <LockedRateeCard key={ratee.user.id} {...props} />
          );
        })}
        {ratees.length === 0 && (
          <EmptyState
            icon="star-outline"
            title={t('ratings.nobodyToRate')}
            message={t('ratings.nobodyToRateHint')}
          />
        )}
        {canRate && <Notice icon="eye-off-outline" message={t('ratings.hint')} />}
      </ScrollBody>
      <Footer note={canRate ? submitNote : undefined}>
        {canRate ? (
          <Button
            label={t('ratings.submit', { count: ratingCount })}
            isDisabled={ratingCount === 0}
            isLoading={isSubmitting}
            onPress={submitRatings}
          />
        ) : (
          <Button variant="secondary" label={t('common.done')} onPress={navigateBack} />
        )}
      </Footer>
    </>
  );
}
