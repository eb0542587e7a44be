import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { useDocumentImageUrl } from '../../hooks/documents/useDocuments';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** Shows a document photo through a 60-second link. Unlike `ImageViewer`, it neither caches nor shares. */
export function DocumentPhotoViewer({
  imageKey,
  isOpen,
  onClose,
}: DisclosureProps & { imageKey: string }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={t('documents.photo')} placement="fullScreen">
      <View className="flex-1 justify-center bg-overlay">
        <DocumentPhoto imageKey={imageKey} />
        <View
          className="absolute inset-x-0 top-0 flex-row items-center gap-1 bg-overlay/60 pl-1.5 pr-4"
          style={{ paddingTop: insets.top }}
        >
          <IconButton icon="close" color="on-dark" label={t('common.close')} onPress={onClose} />
          <Text variant="meta" color="on-dark" className="flex-1 text-right">
            {t('documents.photoNotStored')}
          </Text>
        </View>
      </View>
    </Overlay>
  );
}

function DocumentPhoto({ imageKey }: { imageKey: string }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { data: url, error, isFetching, refetch } = useDocumentImageUrl(imageKey);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (isFetching) {
    return <Spinner color="on-dark" />;
  }
  if (url === undefined || url === failedUrl) {
    return (
      <View className="gap-4 px-8">
        <Text color="on-dark" className="text-center">
          {error ? describeError(error) : t('documents.photoFailed')}
        </Text>
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => void refetch()} />
      </View>
    );
  }
  return (
    <ResumableZoom>
      <Image
        source={{ uri: url }}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        accessible
        accessibilityLabel={t('documents.photo')}
        style={{ width, height }}
        onError={() => setFailedUrl(url)}
      />
    </ResumableZoom>
  );
}
