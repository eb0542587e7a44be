import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

/** The overflow menu of a thread's member, on a screen that has no other menu for them. */
export function ChatMenu({ threadId, title }: { threadId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const muteAction = useMuteAction(threadId);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.open} />
      <ActionSheet {...menu.props} title={title} actions={[muteAction]} />
    </>
  );
}
