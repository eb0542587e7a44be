import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ControlProps } from './Field';
import { MAX_FONT_SCALE } from './Text';

interface NumberInputProps extends ControlProps<number> {
  minimum: number;
  maximum: number;
  className: string;
  maxFontScale?: number;
}

/** The typed number of a stepper. `onChange` always receives an integer within the range. */
export function NumberInput({
  value,
  onChange,
  label,
  minimum,
  maximum,
  className,
  maxFontScale = MAX_FONT_SCALE,
}: NumberInputProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  // Holds digits that are out of range on the way to a valid number, such as the 1 of 16.
  const [typed, setTyped] = useState<{ digits: string; value: number } | null>(null);

  function changeText(text: string): void {
    const digits = text.trim();
    if (/^\d*$/.test(digits)) {
      const clampedValue = Math.min(maximum, Math.max(minimum, Number(digits)));
      setTyped(Number(digits) > maximum ? null : { digits, value: clampedValue });
      onChange(clampedValue);
    }
  }

  return (
    <TextInput
      aria-label={label}
      value={typed?.value === value ? typed.digits : String(value)}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale}
      className={clsx('p-0 text-foreground', className)}
      style={{ textAlign: 'center' }}
      onChangeText={changeText}
      onBlur={() => setTyped(null)}
    />
  );
}
