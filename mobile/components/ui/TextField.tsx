import clsx from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { type ControlProps, getControlClassName } from './Field';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';

interface TextFieldProps
  extends
    ControlProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  /** An action or counter inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  onChange,
  hasError,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const isNarrow = useIsNarrow();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={clsx(getControlClassName({ hasError, isFocused }), 'gap-2.5 px-3.5')}>
      {icon && !isNarrow && <Icon name={icon} color="foreground-muted" />}
      <TextInput
        aria-label={label}
        className={clsx(
          'min-w-0 flex-1 self-stretch px-0 py-3 font-regular text-input text-foreground',
          inputProps.multiline && 'max-h-48 min-h-24',
        )}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        placeholderTextColor={colors['foreground-muted']}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
