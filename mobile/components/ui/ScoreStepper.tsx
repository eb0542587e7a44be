import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { ControlProps } from './Field';
import { IconButton } from './IconButton';
import { NumberInput } from './NumberInput';
import { Text } from './Text';
import { useAdjustableProps } from './useAdjustableProps';

interface ScoreStepperProps extends ControlProps<number> {
  /** A crest or shirt above the side's name, which is `label`. */
  emblem: ReactNode;
  maximum: number;
}

/** One side's column on a result sheet. */
export function ScoreStepper({ emblem, ...props }: ScoreStepperProps): ReactNode {
  const { value, onChange, label, maximum } = props;
  const { t } = useTranslation();
  const adjustableProps = useAdjustableProps({ label, valueText: String(value), onStep: stepValue });

  function stepValue(direction: 1 | -1): void {
    onChange(Math.min(maximum, Math.max(0, value + direction)));
  }

  return (
    <View className="grow items-center gap-2">
      {emblem}
      <Text variant="compact" weight="semibold" className="grow text-center">
        {label}
      </Text>
      {/* Three digits fill the box at the default text size. */}
      <NumberInput {...props} minimum={0} maxFontScale={1} className="h-16 w-32 font-display text-[44px]" />
      <View {...adjustableProps} className="flex-row gap-2.5">
        <IconButton
          isOutlined
          icon="remove"
          label={t('common.decrease', { label })}
          isDisabled={value <= 0}
          onPress={() => stepValue(-1)}
        />
        <IconButton
          isOutlined
          icon="add"
          label={t('common.increase', { label })}
          isDisabled={value >= maximum}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}
