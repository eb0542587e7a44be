import clsx from 'clsx';
import type { ReactNode } from 'react';

import type { ColorToken } from '../../constants/colors';
import { CountBadge, formatLabelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isOutlined?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
  badgeCount,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={formatLabelWithCount(label, badgeCount)}
      disabled={isDisabled}
      className={clsx(
        'items-center justify-center',
        isOutlined ? 'size-12 rounded-control border border-border bg-surface' : 'size-11',
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={isOutlined ? 20 : 24} color={isDisabled ? 'border-strong' : color} />
      <CountBadge count={badgeCount} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}
