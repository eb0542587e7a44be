import clsx from 'clsx';
import type { ReactNode } from 'react';

import type { ColorToken } from '../../constants/colors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'on-bright' },
  secondary: { className: 'border-border-strong/50 bg-surface', color: 'foreground' },
  inverse: { className: 'border-foreground bg-foreground', color: 'background' },
  danger: { className: 'border-danger bg-danger', color: 'on-danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const DISABLED_STYLE = {
  className: 'border-transparent bg-foreground-muted/15',
  color: 'foreground-muted',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 40 points high, for headers and rows; the touch target stays 48. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isLoading = false,
    isDisabled = false,
  } = props;
  const { className, color } = isDisabled ? DISABLED_STYLE : VARIANTS[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? 4 : 0}
      className={clsx(
        'flex-row items-center justify-center rounded-control border py-1',
        isCompact ? 'min-h-10 gap-1 px-3' : 'min-h-12 gap-2 px-4',
        className,
        props.className,
      )}
      onPress={() => onPress()}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'compact' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
