import type { ReceivedComment } from '@cinque/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { StarRow } from '../ratings/Stars';
import { ReportSheet } from '../safety/ReportSheet';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export const CommentRow = memo(function CommentRow({
  id,
  stars,
  comment,
  matchFinishedAt,
}: ReceivedComment): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reportSheet = useDisclosure();

  return (
    <View className="pb-3 pl-4 pr-1">
      <View className="flex-row items-center gap-2">
        <StarRow value={stars} />
        <Text variant="meta" className="flex-1">
          {formatRelativeTime(matchFinishedAt, now)}
        </Text>
        <IconButton
          icon="flag-outline"
          color="foreground-muted"
          label={t('safety.reportTitle.comment')}
          onPress={reportSheet.open}
        />
      </View>
      <Text className="pr-3">{comment}</Text>
      <ReportSheet {...reportSheet.props} target={{ targetType: 'comment', targetId: id }} user={null} />
    </View>
  );
});
