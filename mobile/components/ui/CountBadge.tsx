import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '../../locales/i18n';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count?: number;
  /** Grey instead of orange, for a count that the bottom tab leaves out. */
  isMuted?: boolean;
  className?: string;
}

/** An unread count, absent at zero. Its control announces it through `formatLabelWithCount`. */
export function CountBadge({ count = 0, isMuted, className }: CountBadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full px-1',
        isMuted ? 'bg-foreground-muted' : 'bg-primary',
        className,
      )}
    >
      <Text
        variant="caption"
        weight="bold"
        color={isMuted ? 'background' : 'on-bright'}
        allowFontScaling={false}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function formatLabelWithCount(label: string, count = 0): string {
  return count === 0 ? label : i18n.t('common.unreadCount', { label, count });
}
