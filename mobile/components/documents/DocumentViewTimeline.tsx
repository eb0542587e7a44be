import type { DocumentView } from '@cinque/core';
import clsx from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { useDocumentViews } from '../../hooks/documents/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, getPhoneTimeZone } from '../../utils/dates';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { PitchCard } from '../ui/PitchCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

const PART_STYLES = {
  details: { icon: 'id-card', tone: 'success' },
  image: { icon: 'image', tone: 'accent' },
} as const;

interface DocumentViewTimelineProps {
  views: DocumentView[];
  query: ReturnType<typeof useDocumentViews>;
}

/** The organizers' reads of the user's documents, latest first. */
export function DocumentViewTimeline({ views, query }: DocumentViewTimelineProps): ReactNode {
  const { t } = useTranslation();

  if (views.length === 0) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <EmptyState
          icon="eye-off-outline"
          title={t('documents.noViews')}
          message={t('documents.noViewsHint')}
        />
      </ScrollBody>
    );
  }
  return (
    <VirtualList
      data={views}
      keyExtractor={(view) => String(view.id)}
      paging={query}
      onRefresh={query.refetch}
      ListHeaderComponent={<TimelineHeader />}
      renderItem={({ item, index }) => <TimelineEntry view={item} isLast={index === views.length - 1} />}
    />
  );
}

function TimelineHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <PitchCard className="mb-4 flex-row gap-3 p-4">
      <IconTile icon="shield-checkmark" tone="onDark" />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="section" color="on-dark">
          {t('documents.viewsTitle')}
        </Text>
        <Text variant="meta" color="pitch-text">
          {t('documents.viewsMessage')}
        </Text>
      </View>
    </PitchCard>
  );
}

function TimelineEntry({ view, isLast }: { view: DocumentView; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const { icon, tone } = PART_STYLES[view.part];

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} />
        <View className={clsx('my-1 w-0.5 flex-1', isLast ? 'bg-transparent' : 'bg-foreground-muted/25')} />
      </View>
      <View className="flex-1 pb-4">
        <View className="min-h-11 flex-row items-center gap-2">
          <Text weight="semibold" className="flex-1">
            {formatDateTime(view.viewedAt, getPhoneTimeZone(), now)}
          </Text>
          <Badge tone={tone} label={t(`documents.viewedPart.${view.part}`)} />
        </View>
        <ListCard>
          <ListRow
            title={getDisplayName(view.viewer)}
            subtitle={view.tournamentName}
            leading={!isNarrow && <Avatar user={view.viewer} />}
            onPress={() => router.push(`/players/${view.viewer.id}`)}
          />
        </ListCard>
      </View>
    </View>
  );
}
