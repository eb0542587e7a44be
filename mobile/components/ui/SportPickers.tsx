import { type Sport, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { toggleItem } from '../../utils/selection';
import { Chip, ChipGroup } from './Chip';
import type { ControlProps } from './Field';

// A third of the screen per chip, plus the gaps, cuts off the third chip, which shows that the row scrolls.
const CHIP_WIDTH_RATIO = 1 / 3;

/** Picks one sport from a row that scrolls through the page margins to the edges of the screen. */
export function SportPicker({ value, onChange, label }: ControlProps<Sport>): ReactNode {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  // The initial choice comes first, so that it is in view.
  const [sports] = useState(() => [value, ...SPORTS.filter((sport) => sport !== value)]);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {sports.map((sport) => (
        <Chip
          key={sport}
          role="radio"
          label={t(`sports.${sport}`)}
          icon={SPORT_DEFINITIONS[sport].icon}
          isSelected={sport === value}
          minWidth={windowWidth * CHIP_WIDTH_RATIO}
          onPress={() => onChange(sport)}
        />
      ))}
    </ScrollView>
  );
}

export function MultipleSportsPicker({ value, onChange, label }: ControlProps<Sport[]>): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipGroup role="group" label={label}>
      {SPORTS.map((sport) => (
        <Chip
          key={sport}
          role="checkbox"
          label={t(`sports.${sport}`)}
          icon={value.includes(sport) ? 'checkmark-circle' : SPORT_DEFINITIONS[sport].icon}
          isSelected={value.includes(sport)}
          onPress={() => onChange(toggleItem(value, sport))}
        />
      ))}
    </ChipGroup>
  );
}
