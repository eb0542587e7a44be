import { type Sport, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { toggleItem } from '../../utils/selection';
import { Chip, ChipGroup } from './Chip';
import type { ControlProps } from './Field';

/** Picks one sport from a row that scrolls through the page margins to the edges of the screen. */
export function SportPicker({ value, onChange, label }: ControlProps<Sport>): ReactNode {
  const { t } = useTranslation();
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
