import type { ChatMessage } from '@cinque/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { formatTime, getPhoneTimeZone } from '../../utils/dates';
import { getDisplayName } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { DeletedBubble, MessageBubble } from './MessageBubble';

interface SentMessageProps {
  message: ChatMessage;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
  onOpenActions: () => void;
  onOpenImage: (key: string) => void;
}

export function SentMessage({
  message,
  isFirstOfGroup,
  isLastOfGroup,
  onOpenActions,
  onOpenImage,
}: SentMessageProps): ReactNode {
  const { userId } = useSession();
  const { sender, image } = message;
  const isOwn = sender === null || sender.id === userId;

  const bubble = message.isDeleted ? (
    <DeletedBubble />
  ) : (
    <MessageBubble
      text={message.text}
      senderName={isOwn ? null : getDisplayName(sender)}
      isFirstOfGroup={isFirstOfGroup}
      image={
        image && {
          ...image,
          content: <MediaImage mediaKey={image.key} style={StyleSheet.absoluteFill} />,
        }
      }
      onPress={image ? () => onOpenImage(image.key) : onOpenActions}
      onLongPress={onOpenActions}
    />
  );

  if (isOwn) {
    return (
      <View className="items-end gap-1 pl-14">
        {bubble}
        {isLastOfGroup && <MessageTime instant={message.createdAt} />}
      </View>
    );
  }

  return (
    <View className="flex-row items-end gap-2 pr-10">
      <View className="w-8">
        {isLastOfGroup && (
          <ProfileLink user={sender}>
            <Avatar user={sender} size={32} />
          </ProfileLink>
        )}
      </View>
      <View className="flex-1 items-start gap-1">
        {isFirstOfGroup && (
          <View accessible className="max-w-full flex-row gap-1.5 pl-3">
            <Text
              variant="caption"
              weight="semibold"
              color="foreground-secondary"
              numberOfLines={1}
              className="shrink"
            >
              {getDisplayName(sender)}
            </Text>
            <MessageTime instant={message.createdAt} />
          </View>
        )}
        {bubble}
      </View>
    </View>
  );
}

function MessageTime({ instant }: { instant: string }): ReactNode {
  return <Text variant="caption">{formatTime(instant, getPhoneTimeZone())}</Text>;
}
