import type { DeviceAdapters } from '../adapters/deviceAdapters';
import { i18n } from '../locales/i18n';
import { activePickStore, useRecoveredPickStore } from '../store/imagePickStore';
import { usePendingRouteStore } from '../store/pendingRouteStore';
import { useSessionStore } from '../store/sessionStore';

/** Runs at launch. Reopens the screen of an interrupted pick, and deletes the other images of the previous run. */
export async function recoverImagePick({
  imagePicker,
  toast,
}: Pick<DeviceAdapters, 'imagePicker' | 'toast'>): Promise<void> {
  const { origin } = activePickStore.getState();
  if (origin === null) {
    imagePicker.clearCache();
    return;
  }

  activePickStore.setState({ origin: null });
  const images = await imagePicker.recoverImages(origin.purpose).catch(() => {
    toast.showToast({ text: i18n.t('media.pickFailed') });
    return [];
  });
  imagePicker.clearCache(images);
  if (images.length === 0) {
    return;
  }

  useRecoveredPickStore.setState({ pick: { ...origin, images } });
  // Without a profile, the app opens on Profile setup, the only screen that could have started the pick.
  if (useSessionStore.getState().session?.hasProfile) {
    const { userId, pathname, queryString } = origin;
    usePendingRouteStore.setState({ route: { href: `${pathname}?${queryString}`, userId } });
  }
}
