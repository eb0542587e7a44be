import type { ChatMessage } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { ImageCaption } from '../media/ImageCaption';
import { ImageViewer } from '../media/ImageViewer';
import { IconButton } from '../ui/IconButton';

interface MessageImageViewerProps {
  /** Newest first. */
  messages: ChatMessage[];
  visibleKey: string;
  onPageChange: (key: string) => void;
  onOpenActions: (message: ChatMessage) => void;
  onClose: () => void;
}

/** Pages through the images of `messages`. It disappears when the visible one is deleted or its sender is blocked. */
export function MessageImageViewer({
  messages,
  onOpenActions,
  ...viewerProps
}: MessageImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const message = messages.find(({ image }) => image?.key === viewerProps.visibleKey);
  if (!message?.sender) {
    return null;
  }

  return (
    <ImageViewer {...viewerProps} images={messages.flatMap(({ image }) => image ?? []).reverse()}>
      <ImageCaption author={message.sender} createdAt={message.createdAt} text={message.text}>
        <IconButton
          icon="ellipsis-horizontal"
          color="on-dark"
          label={t('chat.messageActions')}
          onPress={() => onOpenActions(message)}
        />
      </ImageCaption>
    </ImageViewer>
  );
}
