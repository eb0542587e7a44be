import { type MatchRatings, ratingSchema, type SubmitRatingsRequest } from '@cinque/core';
import { randomUUID } from 'expo-crypto';
import { type Control, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { i18n } from '../../locales/i18n';
import { playSuccessHaptic } from '../../utils/haptics';
import { navigateBack } from '../../utils/navigation';
import { useAdapters } from '../useAdapters';
import { useDraftForm } from '../useDraftForm';
import { useTranslation } from '../useTranslation';
import { useSubmitRatings } from './useRatings';

/** The ratings by ratee id. Null `stars` skips the player. */
const ratingFormSchema = z.record(
  z.string(),
  z
    .object({ stars: ratingSchema.shape.stars.nullable(), comment: ratingSchema.shape.comment.unwrap() })
    .refine(({ stars, comment }) => stars !== null || comment === '', {
      path: ['stars'],
      error: () => i18n.t('ratings.starsRequired'),
    }),
);
export type RatingFormValues = z.infer<typeof ratingFormSchema>;

interface RatingForm {
  control: Control<RatingFormValues>;
  /** The number of ratings that `submitRatings` would send. */
  ratingCount: number;
  isSubmitting: boolean;
  submitRatings: () => void;
}

/** A refusal means that `ratees` is outdated, so it calls `refetchRatees` and keeps the form's values. */
export function useRatingForm(
  { match, ratees }: MatchRatings,
  refetchRatees: () => Promise<unknown>,
): RatingForm {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const mutation = useSubmitRatings(match);
  const { control, ...form } = useDraftForm({
    schema: ratingFormSchema,
    draftKey: `ratings:${match.matchId}`,
    defaultValues: Object.fromEntries(ratees.map(({ user }) => [user.id, { stars: null, comment: '' }])),
  });
  const currentValues = useWatch({ control });

  function listNewRatings(values: typeof currentValues): SubmitRatingsRequest['ratings'] {
    return ratees.flatMap(({ user, ownRating }) => {
      const { stars, comment = '' } = values[user.id] ?? {};
      return ownRating === null && stars ? [{ rateeId: user.id, stars, comment }] : [];
    });
  }

  function sendRatings(values: RatingFormValues): void {
    const ratings = listNewRatings(values);
    mutation.mutate(
      // A key per press: with the form's key, ratings added after a lost reply would be dropped as a retry.
      { idempotencyKey: randomUUID(), ratings },
      {
        form,
        onSuccess() {
          playSuccessHaptic();
          toast.showToast({ text: t('ratings.saved', { count: ratings.length }) });
          navigateBack();
        },
        onRefusal(error) {
          form.showRefusal(error);
          void refetchRatees();
        },
      },
    );
  }

  return {
    control,
    ratingCount: listNewRatings(currentValues).length,
    isSubmitting: mutation.isPending,
    submitRatings: () => form.submitForm(sendRatings),
  };
}
