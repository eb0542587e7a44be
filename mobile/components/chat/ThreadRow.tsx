import { getThreadRoute, type ThreadOwner, type ThreadSummary } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCachedThreadStatus } from '../../hooks/chat/useThreads';
import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMessagePreview, getThreadTitle } from '../../utils/chatTexts';
import { formatRelativeDate, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { CountBadge, formatLabelWithCount } from '../ui/CountBadge';
import { Crest } from '../ui/Crest';
import { DateTile } from '../ui/DateTile';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ThreadRowProps {
  thread: ThreadSummary;
  now: Date;
  onLongPress: (thread: ThreadSummary) => void;
}

export const ThreadRow = memo(function ThreadRow({ thread, now, onLongPress }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { unreadCount, isMuted } = useCachedThreadStatus(thread.id);
  const { owner, lastMessage } = thread;
  const title = getThreadTitle(owner);
  const preview = lastMessage ? formatMessagePreview(lastMessage, owner.type, userId) : t('chat.noMessages');
  const time = lastMessage && formatMessageTime(lastMessage.createdAt, now);

  return (
    <Touchable
      aria-label={joinFacts(
        formatLabelWithCount(title, unreadCount),
        isMuted && t('chat.muted'),
        preview,
        time,
      )}
      accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
      className="flex-row items-center gap-3 px-4 py-3.5"
      onPress={() => router.push(getThreadRoute(owner.type, thread.id))}
      onLongPress={() => onLongPress(thread)}
      onAccessibilityAction={() => onLongPress(thread)}
    >
      <OwnerTile owner={owner} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          <Text variant="caption" color={unreadCount > 0 && !isMuted ? 'primary-text' : 'foreground-muted'}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="compact"
            color={unreadCount > 0 ? 'foreground' : 'foreground-muted'}
            numberOfLines={2}
            className="min-w-0 flex-1"
          >
            {preview}
          </Text>
          {isMuted && <Icon name="notifications-off-outline" size={16} color="foreground-muted" />}
          <CountBadge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Touchable>
  );
});

function OwnerTile({ owner }: { owner: ThreadOwner }): ReactNode {
  switch (owner.type) {
    case 'match':
      return <DateTile date={toLocalDateTime(owner.startsAt, owner.timeZone).date} />;
    case 'team':
      return <Crest team={owner} />;
    case 'tournament':
      return <IconTile icon="trophy" />;
  }
}

function formatMessageTime(instant: string, now: Date): string {
  const timeZone = getPhoneTimeZone();
  const { date, time } = toLocalDateTime(instant, timeZone);
  return date === toLocalDateTime(now, timeZone).date ? time : formatRelativeDate(date, timeZone, now);
}
