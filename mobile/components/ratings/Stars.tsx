import { MAX_STARS } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useTranslation } from '../../hooks/useTranslation';
import type { ControlProps } from '../ui/Field';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** Pressing the selected star again clears the value. */
export function StarInput({
  value,
  onChange,
  label,
  rateeName,
}: ControlProps<number | null> & { rateeName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="-ml-2 flex-row">
      {STAR_VALUES.map((stars) => {
        const isFilled = value !== null && stars <= value;
        return (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('ratings.starOption', { count: stars, name: rateeName })}
            aria-checked={stars === value}
            className="h-11 w-12 items-center justify-center"
            onPress={() => onChange(stars === value ? null : stars)}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={30}
              color={isFilled ? 'warning' : 'foreground-muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

/** Shows `value` to the nearest half star. */
export function StarRow({ value, color = 'warning' }: { value: number; color?: ColorToken }): ReactNode {
  const { t } = useTranslation();
  const roundedValue = Math.round(value * 2) / 2;

  function getStarIcon(stars: number): IconName {
    if (stars <= roundedValue) {
      return 'star';
    }
    return stars === Math.ceil(roundedValue) ? 'star-half' : 'star-outline';
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('ratings.stars', { count: roundedValue })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((stars) => (
        <Icon key={stars} name={getStarIcon(stars)} size={14} color={color} />
      ))}
    </View>
  );
}
