import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../ui/Text';

const THUMBNAIL_STYLE = { width: 44, height: 44, borderRadius: 8 };

/** The start of the message that a menu acts on. */
export function MessageQuote({ text, imageKey }: { text: string; imageKey?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 border-l-[3px] border-accent-text py-1 pl-3">
      {imageKey !== undefined && <MediaImage mediaKey={imageKey} style={THUMBNAIL_STYLE} />}
      <Text color="foreground-secondary" numberOfLines={2} className="flex-1">
        {text || t('chat.photo')}
      </Text>
    </View>
  );
}
