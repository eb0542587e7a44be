import type { ReactNode } from 'react';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import { useThreadStatus } from '../../hooks/chat/useThreads';
import { IconButton } from '../ui/IconButton';

/** The header action of the Chat tab. Its icon shows the current state. */
export function MuteButton({ threadId }: { threadId: string }): ReactNode {
  const { isMuted } = useThreadStatus(threadId);
  const { label, onPress } = useMuteAction(threadId);
  return (
    <IconButton
      icon={isMuted ? 'notifications-off' : 'notifications-outline'}
      color={isMuted ? 'foreground-muted' : 'foreground'}
      label={label}
      onPress={onPress}
    />
  );
}
