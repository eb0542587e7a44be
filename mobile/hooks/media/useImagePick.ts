import type { ImagePurpose } from '@cinque/core';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ImageSource } from '../../adapters/imagePicker';
import type { LocalImage } from '../../adapters/localFiles';
import { activePickStore, useRecoveredPickStore } from '../../store/imagePickStore';
import { useSession } from '../session/useSession';
import { useQueryString } from '../useQueryString';

/** Returns a function that opens the camera or library, and records the current screen while it is open. */
export function usePickImages(
  purpose: ImagePurpose,
): (source: ImageSource, selectionLimit: number) => Promise<LocalImage[]> {
  const { userId, adapters } = useSession();
  const pathname = usePathname();
  const queryString = useQueryString();

  return (source, selectionLimit) => {
    activePickStore.setState({ origin: { userId, pathname, queryString, purpose } });
    return adapters.imagePicker
      .pickImages(source, purpose, selectionLimit)
      .finally(() => activePickStore.setState({ origin: null }));
  };
}

/** Calls `onPicked` for each image of an interrupted pick that this user started on the current screen. */
export function useRecoveredImages(purpose: ImagePurpose, onPicked: (image: LocalImage) => void): void {
  const { userId } = useSession();
  const pathname = usePathname();
  const images = useRecoveredPickStore(({ pick }) =>
    pick?.userId === userId && pick.pathname === pathname && pick.purpose === purpose ? pick.images : null,
  );
  const deliverImage = useEffectEvent(onPicked);

  useEffect(() => {
    if (images !== null) {
      useRecoveredPickStore.setState({ pick: null });
      images.forEach((image) => deliverImage(image));
    }
  }, [images]);
}
