import type { ThreadStatus } from '@cinque/core';

import type { SheetAction } from '../../components/ui/ActionSheet';
import { cacheThreadStatus } from '../../services/chat/chatCache';
import { useSession } from '../session/useSession';
import { useApiMutation } from '../useApiMutation';
import { useTranslation } from '../useTranslation';
import { useIsThreadMuted } from './useThreads';

/** Returns the Mute or Unmute action of a thread. Offer it to the thread's members only. */
export function useMuteAction(threadId: string): SheetAction {
  const { t } = useTranslation();
  const { queryClient, adapters } = useSession();
  const isMuted = useIsThreadMuted(threadId);
  const setMuted = useApiMutation({
    sendRequest: (api, body: { isMuted: boolean }) =>
      api.put<ThreadStatus>(`/threads/${threadId}/mute`, body),
    onSuccess(status) {
      cacheThreadStatus(queryClient, status);
      adapters.toast.showToast({ text: t(status.isMuted ? 'chat.muted' : 'chat.unmuted') });
    },
  });

  const onPress = (): void => setMuted.mutate({ isMuted: !isMuted });
  return isMuted
    ? { label: t('chat.unmute'), description: t('chat.unmuteHint'), icon: 'notifications-outline', onPress }
    : { label: t('chat.mute'), description: t('chat.muteHint'), icon: 'notifications-off-outline', onPress };
}
