import type { ReactNode } from 'react';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import { OverflowMenu } from '../ui/OverflowMenu';

/** The overflow menu of a thread's member, on a screen that has no other menu for them. */
export function ChatMenu({ threadId, title }: { threadId: string; title: string }): ReactNode {
  const muteAction = useMuteAction(threadId);

  return <OverflowMenu title={title} actions={[muteAction]} />;
}
