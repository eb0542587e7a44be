import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ControlProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_NARROW_COLUMN_COUNT = 2;

interface OptionTilesProps<Value> extends ControlProps<Value> {
  options: { value: Value; label: string }[];
  renderSymbol: (value: Value, color: ColorToken) => ReactNode;
}

/** Two or three radio buttons as tiles with a symbol. Three tiles stack on a narrow screen. */
export function OptionTiles<Value extends string>({
  options,
  renderSymbol,
  value,
  onChange,
  label,
}: OptionTilesProps<Value>): ReactNode {
  const isStacked = useIsNarrow() && options.length > MAX_NARROW_COLUMN_COUNT;

  return (
    <View role="radiogroup" aria-label={label} className={clsx('gap-2', !isStacked && 'flex-row')}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={clsx(
              'items-center rounded-control border',
              isStacked ? 'min-h-12 flex-row gap-3 px-3' : 'flex-1 gap-1.5 px-1 py-3',
              isSelected ? 'border-foreground-secondary bg-surface-selected' : 'border-border bg-surface',
            )}
            onPress={() => onChange(option.value)}
          >
            {renderSymbol(option.value, isSelected ? 'accent-text' : 'foreground-muted')}
            <Text
              variant="meta"
              weight="semibold"
              color={isSelected ? 'foreground' : 'foreground-muted'}
              className={isStacked ? 'flex-1' : 'text-center'}
            >
              {option.label}
            </Text>
            {isSelected && (
              <View className={clsx(!isStacked && 'absolute right-1.5 top-1.5')}>
                <Icon name="checkmark-circle" size={18} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
