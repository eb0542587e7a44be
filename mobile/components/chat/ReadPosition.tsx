import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReadMarker, useThreadStatus } from '../../hooks/chat/useThreads';
import { useTranslation } from '../../hooks/useTranslation';
import { CountBadge, formatLabelWithCount } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

interface ReadPositionProps {
  threadId: string;
  latestSequence: number;
  isAtLatest: boolean;
  onJumpToLatest: () => void;
}

/** Marks the thread read while its latest message is in view, and otherwise shows the button that jumps there. */
export function ReadPosition({
  threadId,
  latestSequence,
  isAtLatest,
  onJumpToLatest,
}: ReadPositionProps): ReactNode {
  const { t } = useTranslation();
  const status = useThreadStatus(threadId);
  useReadMarker(status, latestSequence, isAtLatest);

  if (isAtLatest) {
    return null;
  }
  return (
    <View className="absolute bottom-3 right-3 rounded-full border border-border-strong bg-surface-modal">
      <IconButton
        icon="chevron-down"
        label={formatLabelWithCount(t('chat.jumpToLatest'), status.unreadCount)}
        onPress={onJumpToLatest}
      />
      <CountBadge count={status.unreadCount} className="absolute -right-1 -top-2" />
    </View>
  );
}
