import clsx from 'clsx';
import type { ReactNode } from 'react';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getControlClassName } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  /** The chosen value, or the placeholder if `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  hasError?: boolean;
  onPress: () => void;
}

/** A control that shows its value and opens a picker. */
export function PickerButton({
  label,
  icon,
  text,
  isEmpty,
  hasError,
  onPress,
}: PickerButtonProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      className={clsx(getControlClassName({ hasError }), 'gap-2.5 px-3.5 py-1')}
      onPress={onPress}
    >
      {!isNarrow && <Icon name={icon} color="foreground-muted" />}
      <Text variant="input" color={isEmpty ? 'foreground-muted' : 'foreground'} className="flex-1">
        {text}
      </Text>
    </Touchable>
  );
}
