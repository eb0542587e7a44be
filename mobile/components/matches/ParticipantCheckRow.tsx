import type { MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getParticipantName } from '../../utils/matchTexts';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ParticipantAvatar } from './ParticipantAvatar';

interface ParticipantCheckRowProps {
  participant: MatchParticipant;
  detail: string;
  isChecked: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ParticipantCheckRow({
  participant,
  detail,
  isChecked,
  isLoading,
  onPress,
}: ParticipantCheckRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-busy={isLoading}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
      onPress={onPress}
    >
      <ParticipantAvatar participant={participant} size={36} />
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {getParticipantName(participant)}
      </Text>
      <Text variant="meta" isTabular>
        {detail}
      </Text>
      <View className="w-7 items-center">
        {isLoading ? (
          <Spinner />
        ) : (
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isChecked ? 'success' : 'foreground-muted'}
          />
        )}
      </View>
    </Touchable>
  );
}
