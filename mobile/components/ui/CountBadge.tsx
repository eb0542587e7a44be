import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '../../locales/i18n';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count, absent at zero. Its control announces it through `formatLabelWithCount`. */
export function CountBadge({ count = 0, className }: { count?: number; className?: string }): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1',
        className,
      )}
    >
      <Text variant="caption" weight="bold" color="on-bright" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function formatLabelWithCount(label: string, count = 0): string {
  return count === 0 ? label : i18n.t('common.unreadCount', { label, count });
}
