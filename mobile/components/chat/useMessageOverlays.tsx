import type { ChatMessage } from '@cinque/core';
import { type ReactNode, useMemo, useState } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import { ImageViewer } from '../media/ImageViewer';
import { MessageActions } from './MessageActions';
import type { MessageRowHandlers } from './MessageRow';
import type { ThreadItem } from './messageRows';

/** Returns the menu and the image viewer that all rows share, and stable handlers that open them. */
export function useMessageOverlays(history: ThreadHistory | undefined): {
  handlers: MessageRowHandlers;
  overlays: ReactNode;
} {
  const { open: openActionSheet, props: actionSheetProps } = useDisclosure();
  const [selectedItem, setSelectedItem] = useState<ThreadItem | null>(null);
  const [viewedImage, setViewedImage] = useState<ChatMessage['image']>(null);

  const handlers = useMemo(
    (): MessageRowHandlers => ({
      onOpenActions(item) {
        setSelectedItem(item);
        openActionSheet();
      },
      onOpenImage: (message) => setViewedImage(message.image),
    }),
    [openActionSheet],
  );

  const overlays = (
    <>
      {selectedItem && (
        <MessageActions
          {...actionSheetProps}
          item={selectedItem}
          canModerate={history?.canModerate ?? false}
        />
      )}
      {viewedImage && (
        <ImageViewer
          images={[viewedImage]}
          visibleKey={viewedImage.key}
          onClose={() => setViewedImage(null)}
        />
      )}
    </>
  );
  return { handlers, overlays };
}
