import { type Sport, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { FilterDropdown, type FilterOption } from './FilterDropdown';

interface SportFilterProps {
  /** Null for all sports. */
  value: Sport | null;
  isDisabled?: boolean;
  onChange: (sport: Sport | null) => void;
}

export function SportFilter({ value, isDisabled, onChange }: SportFilterProps): ReactNode {
  const { t } = useTranslation();
  const options: FilterOption<Sport | 'all'>[] = [
    { value: 'all', label: t('filters.allSports'), icon: 'apps-outline' },
    ...SPORTS.map((sport) => ({
      value: sport,
      label: t(`sports.${sport}`),
      icon: SPORT_DEFINITIONS[sport].icon,
    })),
  ];

  return (
    <FilterDropdown
      label={t('filters.sport')}
      options={options}
      value={value ?? 'all'}
      isActive={value !== null}
      isDisabled={isDisabled}
      onChange={(option) => onChange(option === 'all' ? null : option)}
    />
  );
}
