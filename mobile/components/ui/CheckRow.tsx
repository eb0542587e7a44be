import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { joinFacts } from '../../utils/text';
import { Icon } from './Icon';
import { LIST_ROW_CLASS_NAME, ListRowContent } from './ListRow';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHECKED_ICONS = { checkbox: 'checkmark-circle', radio: 'radio-button-on' } as const;
const CHECKED_COLORS = { checkbox: 'success', radio: 'foreground' } as const;

interface CheckRowProps {
  role?: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  /** A badge under the text. */
  footer?: ReactNode;
  leading: ReactNode;
  /** A short value beside the mark, or after `subtitle` where the row is narrow. */
  detail?: string;
  isChecked: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A list row that is a checkbox or a radio button. */
export function CheckRow({
  role = 'checkbox',
  subtitle,
  detail,
  isChecked,
  isLoading,
  isDisabled,
  onPress,
  ...rowProps
}: CheckRowProps): ReactNode {
  const isNarrow = useIsNarrow();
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
      className={LIST_ROW_CLASS_NAME}
      onPress={onPress}
    >
      <ListRowContent
        {...rowProps}
        subtitle={isNarrow ? joinFacts(subtitle, detail) : subtitle}
        trailing={
          <>
            {detail && !isNarrow ? (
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
