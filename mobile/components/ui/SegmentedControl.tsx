import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import type { ControlProps } from './Field';

declare module '@react-native-segmented-control/segmented-control' {
  // The component accepts these props, but its type declarations omit them.
  interface SegmentedControlProps {
    testIDS?: string[];
    accessibilityHintSeperator?: string;
  }
}

const HEIGHT = 44;
const FONT_SIZE = 14;
const MAX_SEGMENT_FONT_SCALE = 1.15;

interface SegmentedControlProps<Value> extends ControlProps<Value> {
  options: { value: Value; label: string }[];
}

/** Switches between two to five views or values with short labels. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactNode {
  const { colorScheme, colors } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // The library's default bold weight would make Android fall back to the system font.
  const fontStyle = {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: computeFontSize(fontScale),
    fontWeight: 'normal',
  } as const;
  const labels = options.map((option) => option.label);

  return (
    <View
      role="group"
      aria-label={label}
      className="rounded-control border border-border-strong/30 bg-surface-inset p-px"
    >
      <NativeSegmentedControl
        values={labels}
        // On Android the library reads each segment's test id aloud as its label.
        testIDS={labels}
        selectedIndex={options.findIndex((option) => option.value === value)}
        appearance={colorScheme}
        backgroundColor={colors['surface-inset']}
        tintColor={colors['surface-selected']}
        fontStyle={{ ...fontStyle, color: colors['foreground-muted'] }}
        activeFontStyle={{ ...fontStyle, color: colors.foreground }}
        sliderStyle={{
          borderRadius: 9,
          borderWidth: 1,
          borderColor: colors['border-selected'],
          shadowOpacity: 0,
          elevation: 0,
        }}
        style={{ height: HEIGHT }}
        // On Android a segment's touch target would be only as high as its text.
        tabStyle={{ height: HEIGHT }}
        accessibilityHintSeperator={t('common.outOf')}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          if (option) {
            onChange(option.value);
          }
        }}
      />
    </View>
  );
}

/** The library has no `maxFontSizeMultiplier`: iOS ignores `fontScale`, and Android applies it without a limit. */
function computeFontSize(fontScale: number): number {
  const displayedSize = FONT_SIZE * Math.min(fontScale, MAX_SEGMENT_FONT_SCALE);
  return Platform.OS === 'ios' ? Math.round(displayedSize) : displayedSize / fontScale;
}
