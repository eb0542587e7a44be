import { type Sport, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { toggleItem } from '../../utils/selection';
import { Chip, ChipGroup } from './Chip';
import type { ControlProps } from './Field';
import { IconButton } from './IconButton';

/** Picks one sport from a scrolling row. A button expands it, because at some widths no chip is cut off to suggest more. */
export function SportPicker({ value, onChange, label }: ControlProps<Sport>): ReactNode {
  const { t } = useTranslation();
  // The initial choice comes first, so that it is in view.
  const [sports] = useState(() => [value, ...SPORTS.filter((sport) => sport !== value)]);
  const [isExpanded, setIsExpanded] = useState(false);

  const chips = sports.map((sport) => (
    <Chip
      key={sport}
      role="radio"
      label={t(`sports.${sport}`)}
      icon={SPORT_DEFINITIONS[sport].icon}
      isSelected={sport === value}
      onPress={() => onChange(sport)}
    />
  ));

  if (isExpanded) {
    return (
      <ChipGroup role="radiogroup" label={label}>
        {chips}
      </ChipGroup>
    );
  }
  return (
    <View className="-mx-4 -my-1 flex-row items-center">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="gap-2 px-4"
      >
        {chips}
      </ScrollView>
      <View className="h-9 w-px bg-foreground-muted/25" />
      <IconButton
        icon="chevron-down"
        color="foreground-muted"
        label={t('common.allSports')}
        onPress={() => setIsExpanded(true)}
      />
    </View>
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
