import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadList } from '../../../components/chat/ThreadList';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useThreads } from '../../../hooks/chat/useThreads';
import { useTranslation } from '../../../hooks/useTranslation';

export default function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const threadsQuery = useThreads();

  return (
    <Screen isRoot title={t('tabs.chats')}>
      <QueryState query={threadsQuery} skeleton={<Skeleton rowCount={6} />}>
        {(threads) =>
          threads.length > 0 ? (
            <ThreadList threads={threads} query={threadsQuery} />
          ) : (
            <ScrollBody onRefresh={threadsQuery.refetch}>
              <EmptyState
                icon="chatbubbles-outline"
                title={t('chat.noChats')}
                message={t('chat.noChatsHint')}
              >
                <Button
                  icon="compass-outline"
                  label={t('chat.findGame')}
                  onPress={() => router.navigate('/discover')}
                />
              </EmptyState>
            </ScrollBody>
          )
        }
      </QueryState>
    </Screen>
  );
}
