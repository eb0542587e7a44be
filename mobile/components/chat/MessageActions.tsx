import type { ChatMessage } from '@cinque/core';
import type { ReactNode } from 'react';

import { useDeleteMessage } from '../../hooks/chat/useMessages';
import { useMessageOutbox } from '../../hooks/chat/useUnsentMessages';
import { useSession } from '../../hooks/session/useSession';
import { useCopyText } from '../../hooks/useCopyText';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslation } from '../../hooks/useTranslation';
import type { UnsentMessage } from '../../services/chat/messageChannel';
import { formatDateTime, getPhoneTimeZone } from '../../utils/dates';
import { findLinks } from '../../utils/links';
import { getDisplayName } from '../../utils/text';
import { BlockDialog } from '../safety/BlockDialog';
import { ReportSheet } from '../safety/ReportSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { MessageQuote } from './MessageQuote';
import type { ThreadItem } from './messageRows';

const MAX_LINK_ACTIONS = 3;

interface MessageActionsProps extends DisclosureProps {
  item: ThreadItem;
  canModerate: boolean;
}

/** The menu of a long-pressed message, and the dialogs that it leads to. */
export function MessageActions({ item, canModerate, ...sheetProps }: MessageActionsProps): ReactNode {
  if ('payload' in item) {
    return <UnsentMessageActions {...sheetProps} message={item.payload} />;
  }
  return (
    item.sender && (
      <SentMessageActions {...sheetProps} message={item} sender={item.sender} canModerate={canModerate} />
    )
  );
}

function UnsentMessageActions({
  message,
  ...sheetProps
}: DisclosureProps & { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const { discardMessage } = useMessageOutbox();
  const actions: SheetAction[] = [
    ...useTextActions(message.text),
    {
      label: t('chat.deleteOwn'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => discardMessage(message),
    },
  ];
  return (
    <ActionSheet {...sheetProps} title={t('chat.unsentMessage')} actions={actions}>
      <MessageQuote text={message.text} />
    </ActionSheet>
  );
}

interface SentMessageActionsProps extends DisclosureProps {
  message: ChatMessage;
  sender: NonNullable<ChatMessage['sender']>;
  canModerate: boolean;
}

function SentMessageActions({
  message,
  sender,
  canModerate,
  ...sheetProps
}: SentMessageActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession().userId === sender.id;
  const textActions = useTextActions(message.text);
  const deleteMessage = useDeleteMessage();
  const deleteDialog = useDisclosure();
  const reportSheet = useDisclosure();
  const blockDialog = useDisclosure();
  const name = getDisplayName(sender);
  const isAccountDeleted = sender.displayName === '';

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={isOwn ? t('chat.you') : name}
        subtitle={formatDateTime(message.createdAt, getPhoneTimeZone(), new Date())}
        actions={[
          ...textActions,
          !isOwn && {
            label: t('safety.reportTitle.message'),
            icon: 'flag-outline',
            onPress: reportSheet.open,
          },
          !isOwn &&
            !isAccountDeleted && {
              label: t('safety.block', { name }),
              icon: 'ban-outline',
              onPress: blockDialog.open,
            },
          (isOwn || canModerate) && {
            label: t(isOwn ? 'chat.deleteOwn' : 'chat.removeOther'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      >
        <MessageQuote text={message.text} imageKey={message.image?.key} />
      </ActionSheet>
      <ConfirmDialog
        {...deleteDialog.props}
        isDestructive
        title={t('chat.deleteTitle')}
        message={t('chat.deleteConsequence')}
        confirmLabel={t('common.delete')}
        isLoading={deleteMessage.isPending}
        onConfirm={() => deleteMessage.mutate(message.id, { onSuccess: deleteDialog.close })}
      />
      <ReportSheet
        {...reportSheet.props}
        target={{ targetType: 'message', targetId: message.id }}
        user={isAccountDeleted ? null : sender}
      />
      <BlockDialog {...blockDialog.props} user={sender} />
    </>
  );
}

// A screen reader treats a bubble as one element, so the menu repeats its links.
function useTextActions(text: string): SheetAction[] {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const openLink = useOpenLink();
  if (text === '') {
    return [];
  }

  const hrefByLabel = new Map(
    findLinks(text).map(({ value, href }) => [t('chat.openLink', { link: value }), href]),
  );
  return [
    { label: t('chat.copy'), icon: 'copy-outline', onPress: () => copyText(text, t('chat.copied')) },
    ...[...hrefByLabel]
      .slice(0, MAX_LINK_ACTIONS)
      .map(([label, href]): SheetAction => ({ label, icon: 'open-outline', onPress: () => openLink(href) })),
  ];
}
