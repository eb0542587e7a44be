import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import type { LocalImage, StoredImage } from '../../adapters/localFiles';
import { messageChannel, type UnsentMessage } from '../../services/chat/messageChannel';
import { useSession } from '../session/useSession';
import { type UnsentEntry, useOutboxEntries } from '../useOutboxEntries';

/** Returns the pending and refused messages of a thread, oldest first. */
export function useUnsentMessages(threadId: string): UnsentEntry<UnsentMessage>[] {
  const entries = useOutboxEntries(messageChannel);
  return useMemo(() => entries.filter(({ payload }) => payload.threadId === threadId), [entries, threadId]);
}

interface MessageOutbox {
  /** Queues one message for each image, with `text` as the caption of the last, or else `text` alone. */
  queueMessages: (threadId: string, text: string, images: LocalImage[]) => Promise<void>;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (message: UnsentMessage) => void;
}

export function useMessageOutbox(): MessageOutbox {
  const { outbox, adapters } = useSession();

  function addEntry(message: UnsentMessage): void {
    outbox.addEntry({ kind: messageChannel.kind, key: message.clientId, payload: message });
  }

  return {
    async queueMessages(threadId, text, images) {
      const attachments: (StoredImage | null)[] =
        images.length === 0
          ? [null]
          : await Promise.all(images.map((image) => adapters.localFiles.storeImage(image)));
      attachments.forEach((image, index) =>
        addEntry({
          threadId,
          clientId: randomUUID(),
          text: index === attachments.length - 1 ? text : '',
          image,
        }),
      );
    },
    retryMessage: addEntry,
    discardMessage: (message) => outbox.removeEntry(message.clientId),
  };
}
