import { getInitials } from '@cinque/core';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { selectTextToken } from '../../utils/contrast';

const FONT_SIZE_RATIO = 0.38;

interface InitialsProps {
  name: string;
  backgroundColor: string;
  containerSize: number;
}

/** The fallback picture of an avatar or crest. It scales with its container, not with the text size setting. */
export function Initials({ name, backgroundColor, containerSize }: InitialsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      cssInterop={false}
      allowFontScaling={false}
      style={{
        fontFamily: FONT_FAMILIES.bold,
        fontSize: containerSize * FONT_SIZE_RATIO,
        color: colors[selectTextToken(backgroundColor)],
      }}
    >
      {getInitials(name)}
    </Text>
  );
}
