import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  minWidth?: number;
  onPress: () => void;
}

export function Chip({ label, icon, role, isSelected, minWidth, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="max-w-full py-1"
      style={{ minWidth }}
      onPress={onPress}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3 py-1',
          isSelected ? 'border-foreground-secondary bg-surface-selected' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? 'foreground' : 'foreground-muted'} />}
        <Text
          className="shrink"
          variant="meta"
          weight="semibold"
          color={isSelected ? 'foreground' : 'foreground-muted'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  role: 'radiogroup' | 'group';
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** Chips in rows that wrap. The negative margin offsets the padding of their touch targets. */
export function ChipGroup({ role, label, children }: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
