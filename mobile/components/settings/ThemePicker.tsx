import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { THEME_COLORS, type ThemeColors } from '../../constants/colors';
import { useTranslation } from '../../hooks/useTranslation';
import { THEME_SETTINGS } from '../../store/settingsStore';
import type { ControlProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ThemeSetting = (typeof THEME_SETTINGS)[number];

const PREVIEW_HEIGHT = 64;

export function ThemePicker({ value, onChange, label }: ControlProps<ThemeSetting>): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {THEME_SETTINGS.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-checked={theme === value}
          className="flex-1 gap-1"
          onPress={() => onChange(theme)}
        >
          <View
            className={clsx(
              'rounded-card border-2 p-0.5',
              theme === value ? 'border-foreground' : 'border-transparent',
            )}
          >
            <View className="overflow-hidden rounded-control border border-border-strong/50">
              <ThemePreview colors={THEME_COLORS[theme === 'dark' ? 'dark' : 'light']} />
              {theme === 'system' && (
                <View className="absolute inset-y-0 left-0 w-1/2 overflow-hidden">
                  <View className="w-[200%]">
                    <ThemePreview colors={THEME_COLORS.dark} />
                  </View>
                </View>
              )}
            </View>
          </View>
          <Text
            variant="meta"
            weight="semibold"
            color={theme === value ? 'foreground' : 'foreground-muted'}
            className="text-center"
          >
            {t(`settings.${theme}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A miniature of Home: the header with Create, the next match and a row. */
function ThemePreview({ colors }: { colors: ThemeColors }): ReactNode {
  return (
    <Svg width="100%" height={PREVIEW_HEIGHT}>
      <Rect width="100%" height={PREVIEW_HEIGHT} fill={colors.background} />
      <Rect x="10%" y={9} width="30%" height={4} rx={2} fill={colors.foreground} />
      <Rect x="68%" y={7} width="22%" height={8} rx={3} fill={colors.primary} />
      <Rect x="10%" y={20} width="80%" height={23} rx={5} fill={colors['pitch-start']} />
      <Rect x="16%" y={26} width="28%" height={4} rx={2} fill={colors['on-dark']} />
      <Rect x="16%" y={35} width="56%" height={3} rx={1.5} fill={colors['pitch-highlight']} />
      <Rect x="10%" y={47} width="80%" height={11} rx={4} fill={colors.border} />
    </Svg>
  );
}
