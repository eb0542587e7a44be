import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessageOutbox } from '../../hooks/chat/useUnsentMessages';
import { useAdapters } from '../../hooks/useAdapters';
import type { UnsentEntry } from '../../hooks/useOutboxEntries';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { type UnsentMessage, useMessageUploadStore } from '../../services/chat/messageChannel';
import { joinFacts } from '../../utils/text';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { MessageBubble } from './MessageBubble';

interface OutboxMessageProps {
  entry: UnsentEntry<UnsentMessage>;
  isFirstOfGroup: boolean;
  onOpenActions: () => void;
}

/** A message that is pending, or that the server refused. */
export function OutboxMessage({ entry, isFirstOfGroup, onOpenActions }: OutboxMessageProps): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useAdapters();
  const { retryMessage, discardMessage } = useMessageOutbox();
  const { payload: message, refusal } = entry;
  const uploadProgress = useMessageUploadStore(({ clientId, progress }) =>
    clientId === message.clientId ? progress : null,
  );
  const image = message.image && localFiles.getStoredImage(message.image);

  return (
    <View className="items-end gap-1 pl-14">
      <MessageBubble
        senderName={null}
        text={message.text}
        isFirstOfGroup={isFirstOfGroup}
        image={image && { ...image, content: <Image source={image.uri} style={StyleSheet.absoluteFill} /> }}
        onPress={onOpenActions}
        onLongPress={onOpenActions}
      />
      {refusal === null ? (
        <View className="flex-row items-center gap-1 pb-0.5">
          <Icon name="time-outline" size={14} color="foreground-muted" />
          <Text variant="caption" isTabular>
            {joinFacts(
              t('chat.pending'),
              uploadProgress !== null && t('media.percent', { percent: Math.round(uploadProgress * 100) }),
            )}
          </Text>
        </View>
      ) : (
        <View className="max-w-full items-end">
          <ErrorText message={t('chat.notSent', { reason: describeError(refusal) })} className="text-right" />
          <View className="flex-row gap-5">
            <TextButton
              icon="trash-outline"
              color="foreground-secondary"
              label={t('common.delete')}
              onPress={() => discardMessage(message)}
            />
            <TextButton icon="refresh" label={t('common.retry')} onPress={() => retryMessage(message)} />
          </View>
        </View>
      )}
    </View>
  );
}
