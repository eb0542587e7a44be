import type { ThreadOwnerType } from '@cinque/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSystemEvent } from '../../utils/chatTexts';
import { formatRelativeDate, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import type { MessageRowLayout, ThreadItem } from './messageRows';
import { OutboxMessage } from './OutboxMessage';
import { SentMessage } from './SentMessage';
import { SystemMessage } from './SystemMessage';

export interface MessageRowHandlers {
  onOpenActions: (item: ThreadItem) => void;
  onOpenImage: (key: string) => void;
}

interface MessageRowProps extends MessageRowLayout, MessageRowHandlers {
  item: ThreadItem;
  ownerType: ThreadOwnerType;
}

/** Its props are primitives and stable references, so a new message renders only itself and its neighbour. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { item, isFirstOfDay, isFirstUnread, isFirstOfGroup } = props;
  useRenderOnLanguageChange();
  return (
    <View className={isFirstOfGroup ? 'gap-3 px-4 pt-2.5' : 'px-4 pt-0.5'}>
      {isFirstOfDay && <DaySeparator instant={'payload' in item ? undefined : item.createdAt} />}
      {isFirstUnread && <UnreadDivider />}
      <RowContent {...props} />
    </View>
  );
});

function RowContent({
  item,
  ownerType,
  isFirstOfGroup,
  isLastOfGroup,
  onOpenActions,
  onOpenImage,
}: MessageRowProps): ReactNode {
  if ('payload' in item) {
    return (
      <OutboxMessage entry={item} isFirstOfGroup={isFirstOfGroup} onOpenActions={() => onOpenActions(item)} />
    );
  }
  if (item.event !== null) {
    return (
      <SystemMessage type={item.event.type} text={describeSystemEvent(item.event, item.sender, ownerType)} />
    );
  }
  return (
    <SentMessage
      message={item}
      isFirstOfGroup={isFirstOfGroup}
      isLastOfGroup={isLastOfGroup}
      onOpenActions={() => onOpenActions(item)}
      onOpenImage={onOpenImage}
    />
  );
}

function DaySeparator({ instant }: { instant: string | undefined }): ReactNode {
  const now = useNow();
  const timeZone = getPhoneTimeZone();
  return (
    <View className="items-center pt-1.5">
      <Badge label={formatRelativeDate(toLocalDateTime(instant ?? now, timeZone).date, timeZone, now)} />
    </View>
  );
}

function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-px flex-1 bg-primary/40" />
      <Text variant="caption" weight="semibold" color="primary-text">
        {t('chat.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-primary/40" />
    </View>
  );
}
