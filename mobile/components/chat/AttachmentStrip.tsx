import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LocalImage } from '../../adapters/localFiles';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface AttachmentStripProps {
  images: LocalImage[];
  onRemove: (image: LocalImage) => void;
}

/** The images that the next press of Send will send. */
export function AttachmentStrip({ images, onRemove }: AttachmentStripProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pt-3"
    >
      {images.map((image, index) => (
        <Touchable
          key={index}
          aria-label={t('chat.removePhoto', { number: index + 1 })}
          className="size-[72px] overflow-hidden rounded-control bg-surface-inset"
          onPress={() => onRemove(image)}
        >
          <Image source={image.uri} style={StyleSheet.absoluteFill} />
          <View className="absolute right-1 top-1 size-6 items-center justify-center rounded-full bg-overlay/70">
            <Icon name="close" size={16} color="on-dark" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
