import { type ReactNode, useCallback, useRef } from 'react';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThreadHistory } from '../../hooks/chat/useMessages';
import { useUnsentMessages } from '../../hooks/chat/useUnsentMessages';
import { useTranslation } from '../../hooks/useTranslation';
import { isRefusal } from '../../services/requestError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { QueryState } from '../ui/QueryState';
import { ChatPlaceholder, ChatSkeleton, MembersOnlyState, type MembersOnlyStateProps } from './ChatStates';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { MessageRowData } from './messageRows';

interface ChatPageProps extends MembersOnlyStateProps {
  /** The id of the match, tournament or team. */
  threadId: string;
  /** Taken from the owner's live record, so that the page follows a join or a removal at once. */
  isMember: boolean;
}

/** The Chat tab of a match, team or tournament. It fills the screen below the header. */
export function ChatPage({ threadId, ownerType, isMember, onShowJoin }: ChatPageProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const historyQuery = useThreadHistory(threadId, isMember);
  const unsentEntries = useUnsentMessages(threadId);
  const listRef = useRef<FlatList<MessageRowData>>(null);
  const scrollToLatest = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  const hasAccess = isMember && !isRefusal(historyQuery.error);
  const history = hasAccess ? historyQuery.data : undefined;
  // A former member still sees their unsent messages, to copy or delete them.
  const hasRows = unsentEntries.length > 0 || (history !== undefined && history.messages.length > 0);
  if (!hasAccess && !hasRows) {
    return <MembersOnlyState ownerType={ownerType} onShowJoin={onShowJoin} />;
  }

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {hasRows ? (
        <MessageList
          threadId={threadId}
          ownerType={ownerType}
          history={history}
          unsentEntries={unsentEntries}
          listRef={listRef}
          onJumpToLatest={scrollToLatest}
        />
      ) : (
        <ChatPlaceholder>
          <QueryState query={historyQuery} skeleton={<ChatSkeleton />}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('chat.noMessages')}
                message={t(`chat.emptyHint.${ownerType}`)}
              />
            )}
          </QueryState>
        </ChatPlaceholder>
      )}
      {hasAccess ? (
        <Composer key={threadId} threadId={threadId} onSend={scrollToLatest} />
      ) : (
        <Footer note={t(`chat.lockedTitle.${ownerType}`)}>
          <Button variant="secondary" label={t(`chat.lockedAction.${ownerType}`)} onPress={onShowJoin} />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}
