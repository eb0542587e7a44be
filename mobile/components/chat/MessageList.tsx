import type { ThreadOwnerType } from '@cinque/core';
import { type ReactNode, type RefObject, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useOlderMessages } from '../../hooks/chat/useMessages';
import { useInitialReadSequence } from '../../hooks/chat/useThreads';
import { useSession } from '../../hooks/session/useSession';
import type { UnsentEntry } from '../../hooks/useOutboxEntries';
import { useTranslation } from '../../hooks/useTranslation';
import type { UnsentMessage } from '../../services/chat/messageChannel';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { Spinner } from '../ui/Spinner';
import { TextButton } from '../ui/TextButton';
import { MessageRow } from './MessageRow';
import { buildMessageRows, type MessageRowData } from './messageRows';
import { ReadPosition } from './ReadPosition';
import { useMessageOverlays } from './useMessageOverlays';

/** Within this many points of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const MOUNTED_SCREEN_COUNT = 5;
const INITIAL_ROW_COUNT = 16;

interface MessageListProps {
  threadId: string;
  ownerType: ThreadOwnerType;
  history: ThreadHistory | undefined;
  unsentEntries: UnsentEntry<UnsentMessage>[];
  listRef: RefObject<FlatList<MessageRowData> | null>;
  onJumpToLatest: () => void;
}

/**
 * The list is inverted, so it opens at the latest message, stays there as the keyboard opens, and adds
 * older pages at its end without moving. FlashList 2.0 has no inverted mode.
 */
export function MessageList(props: MessageListProps): ReactNode {
  const { threadId, ownerType, history, unsentEntries, listRef, onJumpToLatest } = props;
  const { t } = useTranslation();
  const { userId } = useSession();
  const lastReadSequence = useInitialReadSequence(threadId);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const { loadOlderMessages, isLoading, hasFailed } = useOlderMessages(threadId, history);
  const { handlers, overlays } = useMessageOverlays(history);

  const rows = useMemo(
    () => buildMessageRows({ messages: history?.messages ?? [], unsentEntries, userId, lastReadSequence }),
    [history, unsentEntries, userId, lastReadSequence],
  );

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={({ item: { key, ...row } }) => (
          <MessageRow key={key} {...row} {...handlers} ownerType={ownerType} />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        contentContainerStyle={{ paddingVertical: 12 }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y <= FOLLOW_DISTANCE)}
        onEndReached={loadOlderMessages}
        ListFooterComponent={
          history?.hasOlderMessages ? (
            <View className="h-14 justify-center">
              {isLoading && <Spinner />}
              {hasFailed && <TextButton label={t('chat.loadOlder')} onPress={loadOlderMessages} />}
            </View>
          ) : null
        }
      />
      <ReadPosition
        threadId={threadId}
        latestSequence={history?.version ?? 0}
        isAtLatest={isAtLatest}
        onJumpToLatest={onJumpToLatest}
      />
      {overlays}
    </View>
  );
}
