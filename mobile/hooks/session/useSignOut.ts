import { Image } from 'expo-image';

import type { SessionServices } from '../../services/sessionServices';
import { deleteDiscoverState } from '../../store/discoverStore';
import { deleteUserDrafts } from '../../store/draftStore';
import { resetLeaderboardFilters } from '../../store/leaderboardStore';
import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { clearSession } from '../../store/sessionStore';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useSession } from './useSession';

/** Signing out needs the server, because a token left valid would keep receiving the account's pushes. */
export function useSignOut(): ApiMutation<void> {
  const services = useSession();
  return useApiMutation({
    sendRequest: (api) => api.delete('/auth/session'),
    onSuccess: () => removeAccountFromPhone(services),
  });
}

export async function removeAccountFromPhone({ adapters, outbox, userId }: SessionServices): Promise<void> {
  outbox.store.setState({ entries: [] });
  adapters.localFiles.deleteStoredImages();
  adapters.fileSharing.deleteSharedFiles();
  deleteUserDrafts(userId);
  deleteDiscoverState(userId);
  resetLeaderboardFilters();
  usePendingRouteStore.setState({ route: null });
  await clearSession(adapters.secureStorage, { hasExpired: false });
  await adapters.push.dismissPushes();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  adapters.pdfViewer.clearCache();
  adapters.imagePicker.clearCache();
}
