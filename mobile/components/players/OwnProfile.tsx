import type { PlayerProfile } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReceivedComments } from '../../hooks/ratings/useRatings';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RetryNotice } from '../ui/RetryNotice';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { VirtualCardList } from '../ui/VirtualCardList';
import { CommentRow } from './CommentRow';
import { PlayerSections } from './PlayerSections';

interface OwnProfileProps {
  player: PlayerProfile;
  onRefresh: () => Promise<unknown>;
}

/** The user's profile, followed by the comments that they received. */
export function OwnProfile({ player, onRefresh }: OwnProfileProps): ReactNode {
  const { t } = useTranslation();
  const query = useReceivedComments();
  const comments = query.data ?? [];

  return (
    <VirtualCardList
      data={comments}
      keyExtractor={({ id }) => id}
      paging={query}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <PlayerSections player={player} />
          <Section title={t('players.comments')}>
            <Text variant="meta">{t('players.commentsHint')}</Text>
          </Section>
        </View>
      }
      ListEmptyComponent={<NoComments query={query} />}
      renderRow={(item) => <CommentRow key={item.id} {...item} />}
    />
  );
}

function NoComments({ query }: { query: ReturnType<typeof useReceivedComments> }): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) {
    return <SkeletonBlock className="h-20" />;
  }
  if (query.isLoadingError) {
    return <RetryNotice message={describeError(query.error)} query={query} />;
  }
  return (
    <ListCard>
      <ListRow
        title={t('players.noComments')}
        leading={<IconTile icon="chatbox-ellipses-outline" tone="neutral" />}
      />
    </ListCard>
  );
}
