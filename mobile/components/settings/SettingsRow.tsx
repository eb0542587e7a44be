import type { ComponentProps, ReactNode } from 'react';

import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

type SettingsRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & { icon: IconName };

export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow {...rowProps} leading={<Icon name={icon} color={rowProps.titleColor ?? 'foreground-muted'} />} />
  );
}
