import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHECKED_ICONS = { checkbox: 'checkmark-circle', radio: 'radio-button-on' } as const;
const CHECKED_COLORS = { checkbox: 'success', radio: 'foreground' } as const;

interface CheckRowProps {
  role?: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  leading: ReactNode;
  /** A short value beside the mark. */
  detail?: string;
  isChecked: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A list row that is a checkbox or a radio button. */
export function CheckRow({
  role = 'checkbox',
  detail,
  isChecked,
  isLoading,
  isDisabled,
  onPress,
  ...rowProps
}: CheckRowProps): ReactNode {
  const mark = (
    <Icon
      name={isChecked ? CHECKED_ICONS[role] : 'ellipse-outline'}
      size={26}
      color={isChecked && !isDisabled ? CHECKED_COLORS[role] : 'foreground-muted'}
    />
  );

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <>
            {detail ? (
              <Text variant="meta" isTabular>
                {detail}
              </Text>
            ) : null}
            <View className="w-7 items-center">{isLoading ? <Spinner /> : mark}</View>
          </>
        }
      />
    </Touchable>
  );
}
