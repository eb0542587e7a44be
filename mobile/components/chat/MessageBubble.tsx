import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MessageText } from './MessageText';

const MIN_IMAGE_ASPECT_RATIO = 3 / 4;
const MAX_IMAGE_ASPECT_RATIO = 2;
// A bubble of one character is about 34 by 38 points.
const BUBBLE_HIT_SLOP = { top: 3, bottom: 3, left: 8, right: 8 };

interface MessageBubbleProps {
  text: string;
  /** Null for the user's own message. */
  senderName: string | null;
  isFirstOfGroup: boolean;
  /** Its pixel size reserves the space, so the list does not move when the image loads. */
  image: { width: number; height: number; content: ReactNode } | null;
  onPress: () => void;
  onLongPress: () => void;
}

export function MessageBubble({
  text,
  senderName,
  isFirstOfGroup,
  image,
  onPress,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = senderName === null;

  return (
    <Touchable
      aria-label={joinFacts(senderName ?? t('chat.you'), image && t('chat.photo'), text)}
      accessibilityActions={[{ name: 'longpress', label: t('chat.messageActions') }]}
      hitSlop={BUBBLE_HIT_SLOP}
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
