import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ControlProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps extends ControlProps<boolean> {
  description?: string;
  /** A tile before the text. */
  leading?: ReactNode;
  isDisabled?: boolean;
  className?: string;
}

/** A labelled switch; the whole row is the touch target. Its `FormField` sets `isLabelHidden`. */
export function SwitchRow({
  value,
  onChange,
  label,
  description,
  leading,
  isDisabled,
  className,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      className={clsx('min-h-11 flex-row items-center gap-3', className)}
      onPress={() => onChange(!value)}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color={isDisabled ? 'foreground-muted' : 'foreground'}>
          {label}
        </Text>
        {description ? <Text variant="meta">{description}</Text> : null}
      </View>
      <View
        className={clsx(
          'w-[50px] rounded-full p-0.5',
          value ? 'items-end bg-primary' : 'bg-border-strong',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="size-[26px] rounded-full bg-on-dark" />
      </View>
    </Touchable>
  );
}
