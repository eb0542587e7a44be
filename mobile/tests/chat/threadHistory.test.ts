import { QueryClient, QueryObserver } from '@tanstack/react-query';

import {
  cacheMessage,
  countUnreadMessage,
  getHistoryQueryKey,
  THREAD_STATUSES_QUERY_KEY,
} from '../../services/chat/chatCache';
import { mergeLatestPage, mergeMessage, mergeOlderPage } from '../../services/chat/threadHistory';

function buildMessage(sequence, deletionVersion?) {
  return {
    id: `id-${sequence}`,
    threadId: 'thread',
    sequence,
    version: deletionVersion ?? sequence,
    isDeleted: deletionVersion !== undefined,
  };
}

function buildPage(firstSequence, lastSequence, overrides = {}) {
  const messages = Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage(lastSequence - index),
  );
  return {
    messages,
    version: lastSequence,
    hasOlderMessages: firstSequence > 1,
    deletedMessages: [],
    ...overrides,
  };
}

function listSequences(history) {
  return history.messages.map(({ sequence }) => sequence);
}

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

describe('mergeMessage', () => {
  it('orders messages that arrive out of order', () => {
    const history = [4, 3, 4].map((sequence) => buildMessage(sequence)).reduce(mergeMessage, buildPage(1, 2));

    expect(listSequences(history)).toEqual([4, 3, 2, 1]);
  });

  it('removes the name of a deleted account from its earlier messages', () => {
    const messages = [{ ...buildMessage(1), sender: { id: 'sara', displayName: 'Sara Conti' } }];
    const departure = { ...buildMessage(2), sender: { id: 'sara', displayName: '' } };

    const history = mergeMessage(buildPage(1, 1, { messages }), departure);

    expect(history.messages.map(({ sender }) => sender.displayName)).toEqual(['', '']);
  });

  it('does not advance the version past a gap', () => {
    expect(mergeMessage(buildPage(1, 2), buildMessage(4)).version).toBe(2);
  });

  it('keeps a deletion when the original arrives late', () => {
    const history = [buildMessage(3, 4), buildMessage(3)].reduce(mergeMessage, buildPage(1, 2));

    expect(history.messages[0].isDeleted).toBe(true);
  });

  it('ignores the deletion of a message that is not loaded', () => {
    expect(listSequences(mergeMessage(buildPage(5, 6), buildMessage(2, 7)))).toEqual([6, 5]);
  });
});

describe('mergeLatestPage', () => {
  it('keeps older messages that adjoin the page', () => {
    const history = mergeLatestPage(buildPage(1, 2), buildPage(3, 4));

    expect(listSequences(history)).toEqual([4, 3, 2, 1]);
    expect(history.hasOlderMessages).toBe(false);
  });

  it('drops older messages beyond a gap, so that paging fills it', () => {
    const history = mergeLatestPage(buildPage(1, 2), buildPage(4, 5));

    expect(listSequences(history)).toEqual([5, 4]);
    expect(history.hasOlderMessages).toBe(true);
  });

  it('applies a missed deletion to an older message', () => {
    const history = mergeLatestPage(
      buildPage(1, 4),
      buildPage(3, 4, { version: 5, deletedMessages: [buildMessage(1, 5)] }),
    );

    expect(history.messages.at(-1).isDeleted).toBe(true);
  });

  it('keeps a message that arrived during the request', () => {
    expect(listSequences(mergeLatestPage(buildPage(1, 3), buildPage(1, 2)))).toEqual([3, 2, 1]);
  });
});

describe('mergeOlderPage', () => {
  it('adds a page that was requested twice only once', () => {
    const history = mergeOlderPage(buildPage(3, 4), buildPage(2, 2), 3);

    expect(listSequences(mergeOlderPage(history, buildPage(2, 2), 3))).toEqual([4, 3, 2]);
  });
});

describe('cacheMessage', () => {
  it('fills a gap that opens while the first page is loading', async () => {
    const queryClient = createQueryClient();
    const queryKey = getHistoryQueryKey('thread');
    const queryFn = jest.fn().mockResolvedValueOnce(buildPage(1, 1)).mockResolvedValue(buildPage(1, 3));
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

    await cacheMessage(queryClient, buildMessage(3));

    expect(listSequences(queryClient.getQueryData(queryKey))).toEqual([3, 2, 1]);
  });
});

describe('countUnreadMessage', () => {
  it('skips a message that the server has already counted', () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(THREAD_STATUSES_QUERY_KEY, [{ threadId: 'thread', version: 3, unreadCount: 1 }]);

    countUnreadMessage(queryClient, buildMessage(3));
    countUnreadMessage(queryClient, buildMessage(4));

    expect(queryClient.getQueryData(THREAD_STATUSES_QUERY_KEY)).toMatchObject([{ unreadCount: 2 }]);
  });
});
