import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { type ControlProps, getControlClassName } from './Field';
import { IconButton } from './IconButton';
import { NumberInput } from './NumberInput';
import { Text } from './Text';
import { useAdjustableProps } from './useAdjustableProps';

interface StepperProps extends ControlProps<number> {
  minimum: number;
  maximum: number;
  step?: number;
  /** Adds a unit, as in "60 min". Without it, the number can also be typed. */
  formatValue?: (value: number) => string;
}

export function Stepper({ step = 1, formatValue, ...props }: StepperProps): ReactNode {
  const { value, onChange, label, hasError, minimum, maximum } = props;
  const { t } = useTranslation();
  const valueText = formatValue?.(value) ?? String(value);
  const adjustableProps = useAdjustableProps({ label, valueText, onStep: stepValue });

  function stepValue(direction: 1 | -1): void {
    onChange(Math.min(maximum, Math.max(minimum, value + direction * step)));
  }

  return (
    <View {...adjustableProps} className={getControlClassName({ hasError })}>
      <IconButton
        icon="remove-outline"
        label={t('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => stepValue(-1)}
      />
      {formatValue ? (
        <Text
          variant="input"
          weight="semibold"
          isTabular
          className="pointer-events-none -mx-2 flex-1 text-center"
        >
          {valueText}
        </Text>
      ) : (
        <NumberInput {...props} className="min-h-11 min-w-0 flex-1 font-semibold text-input" />
      )}
      <IconButton
        icon="add-outline"
        label={t('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}
