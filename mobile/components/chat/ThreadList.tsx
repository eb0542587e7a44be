import type { ThreadSummary } from '@cinque/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import { useThreadStatusRefresh } from '../../hooks/chat/useThreads';
import { useNow } from '../../hooks/useNow';
import { getThreadTitle } from '../../utils/chatTexts';
import { ActionSheet } from '../ui/ActionSheet';
import { VirtualCardList } from '../ui/VirtualCardList';
import { ThreadRow } from './ThreadRow';

interface ThreadListProps {
  threads: ThreadSummary[];
  query: UseInfiniteQueryResult<ThreadSummary[]>;
}

export function ThreadList({ threads, query }: ThreadListProps): ReactNode {
  useThreadStatusRefresh();
  const now = useNow();
  const [selectedThread, setSelectedThread] = useState<ThreadSummary | null>(null);

  return (
    <>
      <VirtualCardList
        data={threads}
        keyExtractor={(thread) => thread.id}
        paging={query}
        onRefresh={query.refetch}
        renderRow={(thread) => <ThreadRow thread={thread} now={now} onLongPress={setSelectedThread} />}
      />
      {selectedThread && <ThreadActions thread={selectedThread} onClose={() => setSelectedThread(null)} />}
    </>
  );
}

function ThreadActions({ thread, onClose }: { thread: ThreadSummary; onClose: () => void }): ReactNode {
  const muteAction = useMuteAction(thread.id);
  return <ActionSheet isOpen title={getThreadTitle(thread.owner)} actions={[muteAction]} onClose={onClose} />;
}
