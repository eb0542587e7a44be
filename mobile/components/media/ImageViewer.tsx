import { useMutation } from '@tanstack/react-query';
import clsx from 'clsx';
import { type ComponentProps, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { getMediaSource } from '../../services/media';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ImagePages, type ViewerImage } from './ImagePages';

interface ImageViewerProps {
  images: ViewerImage[];
  /** True while `images` is the first part of a longer list. */
  hasMoreImages?: boolean;
  /** The key of the visible element of `images`. */
  visibleKey: string;
  onPageChange: (key: string) => void;
  onClose: () => void;
  /** The `ImageCaption` of the visible image. */
  children: ReactNode;
}

/** Full-screen pictures: swipe between them, pinch or double-tap to zoom, swipe down to close. */
export function ImageViewer(props: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay isOpen label={t('media.viewer')} placement="fullScreen" onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

function ViewerContent(props: ImageViewerProps): ReactNode {
  const { images, hasMoreImages = false, visibleKey, onClose, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { galleryRef, index, changeIndex } = useGalleryIndex(props);

  return (
    <View className="flex-1 bg-overlay">
      <ImagePages
        galleryRef={galleryRef}
        images={images}
        initialIndex={index}
        onIndexChange={changeIndex}
        onSwipeDown={onClose}
      />
      <View
        className="absolute inset-x-0 top-0 flex-row items-center bg-overlay/60 px-1.5 pb-1"
        style={{ paddingTop: insets.top }}
      >
        <IconButton icon="close" color="on-dark" label={t('common.close')} onPress={onClose} />
        <View className="flex-1 items-center">
          {images.length > 1 && (
            <Pager
              index={index}
              count={images.length}
              hasMore={hasMoreImages}
              onChange={(newIndex) => galleryRef.current?.setIndex(newIndex)}
            />
          )}
        </View>
        <ShareButton mediaKey={visibleKey} />
      </View>
      <View className="absolute inset-x-0 bottom-0 bg-overlay/60" style={{ paddingBottom: insets.bottom }}>
        {children}
      </View>
    </View>
  );
}

interface GalleryIndex {
  galleryRef: RefObject<GalleryRefType | null>;
  index: number;
  changeIndex: (index: number) => void;
}

/** Keeps the index that `Gallery` holds in step with `visibleKey`, while images are added and deleted. */
function useGalleryIndex({ images, visibleKey, onPageChange }: ImageViewerProps): GalleryIndex {
  const index = images.findIndex((image) => image.key === visibleKey);
  const galleryRef = useRef<GalleryRefType>(null);
  const reportedIndex = useRef(index);
  // `changeIndex` outlives its render, so it reads the props through a ref.
  const latestProps = useRef({ images, onPageChange });

  useEffect(() => {
    latestProps.current = { images, onPageChange };
  }, [images, onPageChange]);

  useEffect(() => {
    if (reportedIndex.current !== index) {
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  function changeIndex(newIndex: number): void {
    reportedIndex.current = newIndex;
    const image = latestProps.current.images[newIndex];
    if (image !== undefined) {
      latestProps.current.onPageChange(image.key);
    }
  }

  return { galleryRef, index, changeIndex };
}

interface PagerProps {
  index: number;
  count: number;
  hasMore: boolean;
  onChange: (index: number) => void;
}

/** The position, with buttons for those who cannot swipe. */
function Pager({ index, count, hasMore, onChange }: PagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <PagerButton
        icon="chevron-back"
        label={t('media.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="compact" weight="semibold" color="on-dark" isTabular>
        {t(hasMore ? 'media.positionOfMore' : 'media.position', { position: index + 1, count })}
      </Text>
      <PagerButton
        icon="chevron-forward"
        label={t('media.next')}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

/** The viewer is dark in both themes, so a disabled arrow fades instead of taking a theme colour. */
function PagerButton({ icon, label, isDisabled, onPress }: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={clsx('size-11 items-center justify-center', isDisabled && 'opacity-30')}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color="on-dark" />
    </Touchable>
  );
}

function ShareButton({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const services = useSession();
  const { fileSharing, toast } = services.adapters;
  const sharing = useMutation({
    mutationFn: () =>
      fileSharing.shareFile({
        name: `cinque-${mediaKey.slice(0, 8)}.jpg`,
        mimeType: 'image/jpeg',
        content: getMediaSource(services, mediaKey),
      }),
    onError: () => toast.showToast({ text: t('media.shareFailed') }),
  });

  return sharing.isPending ? (
    <View className="size-11 justify-center">
      <Spinner color="on-dark" />
    </View>
  ) : (
    <IconButton icon="share-outline" color="on-dark" label={t('media.share')} onPress={sharing.mutate} />
  );
}
