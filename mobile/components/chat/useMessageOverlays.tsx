import { type ReactNode, useMemo, useState } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { MessageActions } from './MessageActions';
import { MessageImageViewer } from './MessageImageViewer';
import type { MessageRowHandlers } from './MessageRow';
import type { ThreadItem } from './messageRows';

/** Returns the menu and the image viewer that all rows share, and stable handlers that open them. */
export function useMessageOverlays(history: ThreadHistory | undefined): {
  handlers: MessageRowHandlers;
  overlays: ReactNode;
} {
  const { open: openActionSheet, props: actionSheetProps } = useDisclosure();
  const [selectedItem, setSelectedItem] = useState<ThreadItem | null>(null);
  const [visibleImageKey, setVisibleImageKey] = useState<string | null>(null);

  const handlers = useMemo(
    (): MessageRowHandlers => ({
      onOpenActions(item) {
        setSelectedItem(item);
        openActionSheet();
      },
      onOpenImage: setVisibleImageKey,
    }),
    [openActionSheet],
  );

  const overlays = (
    <>
      {selectedItem && (
        <MessageActions
          {...actionSheetProps}
          item={getCurrentItem(selectedItem, history)}
          canModerate={history?.canModerate ?? false}
        />
      )}
      {history && visibleImageKey !== null && (
        <MessageImageViewer
          messages={history.messages}
          visibleKey={visibleImageKey}
          onPageChange={setVisibleImageKey}
          onOpenActions={handlers.onOpenActions}
          onClose={() => setVisibleImageKey(null)}
        />
      )}
    </>
  );
  return { handlers, overlays };
}

/** An outbox entry can be sent while its menu is open, after which only the server can delete the message. */
function getCurrentItem(item: ThreadItem, history: ThreadHistory | undefined): ThreadItem {
  if (!('payload' in item)) {
    return item;
  }
  return history?.messages.find(({ clientId }) => clientId === item.payload.clientId) ?? item;
}
