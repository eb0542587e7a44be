import clsx from 'clsx';
import type { ReactNode } from 'react';

import type { ColorToken } from '../../constants/colors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorToken;
  /** For a button beside text of the same colour. */
  isUnderlined?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

/** A secondary action without a container, such as "See all". */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary-text',
  isUnderlined,
  isLoading = false,
  accessibilityLabel,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      className="min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5"
      onPress={() => onPress()}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="compact"
        weight="semibold"
        color={color}
        className={clsx('shrink', isUnderlined && 'underline')}
      >
        {label}
      </Text>
    </Touchable>
  );
}
