import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PitchCardActionProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** The pressable row at the bottom of a `PitchCard`. */
export function PitchCardAction({ icon, title, subtitle, onPress }: PitchCardActionProps): ReactNode {
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 border-t border-on-dark/10 bg-overlay/25 px-4 py-3"
      onPress={() => onPress()}
    >
      <Icon name={icon} color="pitch-text" />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color="on-dark">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="pitch-text">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="pitch-text" />
    </Touchable>
  );
}
