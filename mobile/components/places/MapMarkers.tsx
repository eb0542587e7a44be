import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArrangedPin } from '../../utils/mapPins';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The drawing of a pin. A map centres it on the pin's coordinates. */
export function PinMarker({ pin }: { pin: ArrangedPin }): ReactNode {
  if (pin.tag === undefined) {
    // The padding puts the tip of the glyph at the centre.
    return (
      <View className="pb-8">
        <Icon name="location" size={36} color="primary" />
      </View>
    );
  }
  if (pin.isCollapsed) {
    return (
      <View className="p-4">
        <View className="size-3 rounded-full border-2 border-surface bg-primary-text" />
      </View>
    );
  }

  const color = pin.isSelected ? 'on-bright' : 'foreground';
  return (
    <View className="py-2">
      <View
        className={clsx(
          'h-7 flex-row items-center gap-1 rounded-full border px-2',
          pin.isSelected ? 'border-primary bg-primary' : 'border-border-strong/50 bg-surface-selected',
        )}
      >
        <Icon name={pin.tag.icon} size={14} color={color} />
        <Text variant="meta" weight="bold" color={color} maxFontSizeMultiplier={1} numberOfLines={1}>
          {pin.tag.text}
        </Text>
      </View>
    </View>
  );
}

export function UserPositionMarker(): ReactNode {
  return (
    <View className="size-7 items-center justify-center rounded-full bg-map-position/25">
      <View className="size-4 rounded-full border-[3px] border-on-dark bg-map-position" />
    </View>
  );
}
