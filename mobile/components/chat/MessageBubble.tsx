import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MessageText } from './MessageText';

const MIN_IMAGE_ASPECT_RATIO = 3 / 4;
const MAX_IMAGE_ASPECT_RATIO = 2;

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  isFirstOfGroup: boolean;
  /** Its pixel size reserves the space, so the list does not move when the image loads. */
  image: { width: number; height: number; content: ReactNode } | null;
  onPress?: () => void;
  onLongPress: () => void;
}

export function MessageBubble({
  text,
  isOwn,
  isFirstOfGroup,
  image,
  onPress,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={image ? `${t('chat.photo')} ${text}`.trim() : undefined}
      accessibilityActions={[{ name: 'longpress', label: t('chat.messageActions') }]}
      className={clsx(
        'max-w-full overflow-hidden rounded-card border',
        isOwn ? 'rounded-br border-own-message bg-own-message' : 'rounded-bl border-border bg-surface-modal',
        !isFirstOfGroup && (isOwn ? 'rounded-tr' : 'rounded-tl'),
        image && 'w-60',
      )}
      onPress={onPress}
      onLongPress={onLongPress}
      onAccessibilityAction={onLongPress}
    >
      {image && (
        <View
          className="bg-surface-inset"
          style={{
            aspectRatio: Math.min(
              Math.max(image.width / image.height, MIN_IMAGE_ASPECT_RATIO),
              MAX_IMAGE_ASPECT_RATIO,
            ),
          }}
        >
          {image.content}
        </View>
      )}
      {text !== '' && <MessageText text={text} isOwn={isOwn} onLongPress={onLongPress} />}
    </Touchable>
  );
}

export function DeletedBubble(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 rounded-card border border-border px-3 py-2">
      <Icon name="ban-outline" size={14} color="foreground-muted" />
      <Text variant="compact" color="foreground-muted" className="shrink">
        {t('chat.deleted')}
      </Text>
    </View>
  );
}
