import { type Sport, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { ControlProps } from './Field';

/** Picks one sport from a row that scrolls to the edges of the page. */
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
      className="-mx-4 -my-1"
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

  function toggleSport(sport: Sport): void {
    onChange(
      value.includes(sport) ? value.filter((selectedSport) => selectedSport !== sport) : [...value, sport],
    );
  }

  return (
    <View role="group" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
      {SPORTS.map((sport) => (
        <Chip
          key={sport}
          role="checkbox"
          label={t(`sports.${sport}`)}
          icon={value.includes(sport) ? 'checkmark-circle' : SPORT_DEFINITIONS[sport].icon}
          isSelected={value.includes(sport)}
          onPress={() => toggleSport(sport)}
        />
      ))}
    </View>
  );
}
