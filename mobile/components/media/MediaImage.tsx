import type { MediaVariant } from '@cinque/core';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { getMediaSource } from '../../services/media';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  mediaKey: string;
  variant?: MediaVariant;
}

/** An uploaded picture, cached on the phone until sign-out. It cannot show an identity document. */
export function MediaImage({ mediaKey, variant = 'thumbnail', ...props }: MediaImageProps): ReactNode {
  const services = useSession();
  const source = useMemo(() => getMediaSource(services, mediaKey, variant), [services, mediaKey, variant]);
  return <Image source={source} recyclingKey={mediaKey} cachePolicy="memory-disk" {...props} />;
}
