import { MAX_RATING_COMMENT_LENGTH, type Ratee } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { RatingFormValues } from '../../hooks/ratings/useRatingForm';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CardSegment } from '../ui/Card';
import { type ControlProps, FormField } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { StarInput } from './Stars';

interface RateeProps {
  ratee: Ratee;
  sideName: string | undefined;
}

export function EditableRateeCard({
  control,
  ...props
}: RateeProps & { control: Control<RatingFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { id, displayName: name } = props.ratee.user;
  const { stars, comment } = useWatch({ control, name: id });
  const [hasDraftComment] = useState(comment !== '');
  const [isCommentAdded, setIsCommentAdded] = useState(false);
  const hasCommentField = hasDraftComment || isCommentAdded;

  return (
    <RateeCard
      {...props}
      action={
        stars !== null &&
        !hasCommentField && (
          <TextButton label={t('ratings.addComment')} onPress={() => setIsCommentAdded(true)} />
        )
      }
    >
      <FormField isLabelHidden control={control} name={`${id}.stars`} label={t('ratings.starsFor', { name })}>
        {(field) => <StarInput {...field} rateeName={name} />}
      </FormField>
      {hasCommentField && (
        <FormField
          isLabelHidden
          control={control}
          name={`${id}.comment`}
          label={t('ratings.commentFor', { name })}
          className="pb-2"
        >
          {(field) => <CommentField {...field} autoFocus={isCommentAdded} />}
        </FormField>
      )}
    </RateeCard>
  );
}

/** A player who is rated already, or whose rating window has closed. A press on the stars gives the reason. */
export function LockedRateeCard(props: RateeProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { user, ownRating } = props.ratee;
  const name = user.displayName;
  const reason = ownRating ? t('errors.ALREADY_RATED', { name }) : t('errors.RATING_CLOSED');

  return (
    <RateeCard
      {...props}
      badge={
        ownRating ? (
          <Badge tone="success" icon="checkmark" label={t('ratings.rated')} />
        ) : (
          <Badge label={t('ratings.skipped')} />
        )
      }
    >
      <StarInput
        rateeName={name}
        label={t('ratings.starsFor', { name })}
        value={ownRating?.stars ?? null}
        onChange={() => toast.showToast({ text: reason })}
      />
      {ownRating?.comment ? (
        <Text color="foreground-secondary" className="pb-2">
          {ownRating.comment}
        </Text>
      ) : null}
    </RateeCard>
  );
}

interface RateeCardProps extends RateeProps {
  badge?: ReactNode;
  /** A text button: beside the name, or under `children` where the name needs the width. */
  action?: ReactNode;
  children: ReactNode;
}

function RateeCard({ ratee: { user }, sideName, badge = null, action, children }: RateeCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <CardSegment isFirst isLast>
      <ListRow
        title={user.displayName}
        subtitle={sideName}
        leading={<Avatar user={user} />}
        trailing={badge}
        action={!isNarrow && action}
        onPress={() => router.push(`/players/${user.id}`)}
      />
      <View className="-mt-2 gap-1 px-4 pb-2">
        {children}
        {isNarrow && action ? <View className="items-start">{action}</View> : null}
      </View>
    </CardSegment>
  );
}

function CommentField(props: ControlProps<string> & { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const { length } = props.value;
  // Without `maxLength`, a pasted text that is too long gets an error instead of being cut.
  return (
    <TextField
      {...props}
      multiline
      placeholder={t('ratings.commentPlaceholder')}
      trailing={
        <Text
          isTabular
          variant="meta"
          color={length > MAX_RATING_COMMENT_LENGTH ? 'danger-text' : undefined}
          className="self-end pb-3"
        >
          {`${length}/${MAX_RATING_COMMENT_LENGTH}`}
        </Text>
      }
    />
  );
}
