import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { MediaImage } from './MediaImage';

const PAGE_GAP = 16;
const MAX_ZOOM_SCALE = 4;
const RENDERED_PAGE_COUNT = 3;

export interface ViewerImage {
  key: string;
  width: number;
  height: number;
}

interface ImagePagesProps {
  galleryRef: Ref<GalleryRefType>;
  images: ViewerImage[];
  initialIndex: number;
  /** `Gallery` keeps calling the function of its first render. */
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** `Gallery` resets the zoom whenever it renders, so this renders again only when the images differ. */
export const ImagePages = memo(function ImagePages({
  galleryRef,
  images,
  initialIndex,
  onIndexChange,
  onSwipeDown,
}: ImagePagesProps): ReactNode {
  return (
    <Gallery
      ref={galleryRef}
      data={images}
      initialIndex={initialIndex}
      gap={PAGE_GAP}
      maxScale={MAX_ZOOM_SCALE}
      windowSize={RENDERED_PAGE_COUNT}
      keyExtractor={({ key }) => key}
      renderItem={renderPage}
      onIndexChange={onIndexChange}
      onSwipe={(direction) => direction === 'down' && onSwipeDown()}
    />
  );
}, hasSameImages);

function hasSameImages(previous: ImagePagesProps, next: ImagePagesProps): boolean {
  return (
    previous.images.length === next.images.length &&
    previous.images.every(({ key }, index) => key === next.images[index]?.key)
  );
}

function renderPage(image: ViewerImage): ReactElement {
  return <ImagePage image={image} />;
}

function ImagePage({ image }: { image: ViewerImage }): ReactNode {
  const size = fitContainer(image.width / image.height, useWindowDimensions());
  // The cached thumbnail shows until the full image covers it. Downscaling would blur the zoomed image.
  return (
    <View style={size}>
      <MediaImage mediaKey={image.key} style={StyleSheet.absoluteFill} />
      <MediaImage
        mediaKey={image.key}
        variant="full"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
