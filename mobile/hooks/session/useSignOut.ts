import { Image } from 'expo-image';

import { requestSessionEnd } from '../../services/sessionEnd';
import type { SessionServices } from '../../services/sessionServices';
import { deleteDiscoverState } from '../../store/discoverStore';
import { deleteUserDrafts } from '../../store/draftStore';
import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { clearSession } from '../../store/sessionStore';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useSession } from './useSession';

/** Signing out needs the server, because a token left valid would keep receiving the account's pushes. */
export function useSignOut(): ApiMutation<void> {
  const services = useSession();
  return useApiMutation({
    sendRequest: (api) => requestSessionEnd(() => api.delete('/auth/session')),
    onSuccess: () => removeAccountFromPhone(services),
  });
}

export async function removeAccountFromPhone({ adapters, outbox, userId }: SessionServices): Promise<void> {
  // Removing an entry also deletes its stored image.
  outbox.store.setState({ entries: [] });
  adapters.fileSharing.deleteSharedFiles();
  deleteUserDrafts(userId);
  deleteDiscoverState(userId);
  usePendingRouteStore.setState({ route: null });
  await clearSession(adapters.secureStorage, { hasExpired: false });
  await adapters.push.dismissPushes();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  adapters.pdfViewer.clearCache();
  adapters.imagePicker.clearCache();
}
