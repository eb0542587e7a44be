import { SIGN_IN_CODE_LENGTH } from '@cinque/core';
import { type ReactNode, useRef } from 'react';
import OtpTextInput from 'react-native-otp-textinput';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import type { ControlProps } from '../ui/Field';
import { MAX_FONT_SCALE } from '../ui/Text';

/** The six cells of a sign-in code. The library holds their text; a new `key` clears them. */
export function SignInCodeInput({
  onChange,
  label,
  hasError,
}: Omit<ControlProps<string>, 'value'>): ReactNode {
  const { colorScheme, colors } = useTheme();
  const isNarrow = useIsNarrow();
  const inputRef = useRef<OtpTextInput>(null);

  // Paste and autofill put the whole code in one cell, and typing into a filled cell gives it two digits.
  function distributeDigits(cellText: string, cellIndex: number): void {
    if (cellText.length >= SIGN_IN_CODE_LENGTH) {
      inputRef.current?.setValue(cellText.slice(-SIGN_IN_CODE_LENGTH));
    } else if (cellText.length > 1) {
      inputRef.current?.onTextChange(cellText.slice(-1), cellIndex);
    }
  }

  const cellStyle = {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: 12,
    backgroundColor: colors.surface,
    color: colors.foreground,
    fontFamily: FONT_FAMILIES.bold,
    fontWeight: 'normal',
    fontSize: 24,
  };

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label={label}
      autoFocus
      inputCount={SIGN_IN_CODE_LENGTH}
      maxLength={SIGN_IN_CODE_LENGTH + 1}
      keyboardType="number-pad"
      keyboardAppearance={colorScheme}
      autoComplete="one-time-code"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      tintColor={colors.primary}
      offTintColor={hasError ? colors.danger : colors['border-strong']}
      containerStyle={{ gap: isNarrow ? 4 : 8 }}
      textInputStyle={cellStyle}
      handleTextChange={onChange}
      handleCellTextChange={distributeDigits}
    />
  );
}
