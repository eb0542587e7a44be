import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import type { ControlProps } from './Field';

declare module '@react-native-segmented-control/segmented-control' {
  // The component accepts this prop, but its type declarations omit it.
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}

// The library's default bold weight would make Android fall back to the system font.
const FONT_STYLE = { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, fontWeight: 'normal' } as const;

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
        fontStyle={{ ...FONT_STYLE, color: colors['foreground-muted'] }}
        activeFontStyle={{ ...FONT_STYLE, color: colors.foreground }}
        sliderStyle={{
          borderRadius: 9,
          borderWidth: 1,
          borderColor: colors['border-selected'],
          shadowOpacity: 0,
          elevation: 0,
        }}
        style={{ height: 44 }}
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
