import { MAX_DISCOVER_RADIUS_KM, MIN_DISCOVER_RADIUS_KM } from '@cinque/core';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { DEFAULT_DISCOVER_FILTERS, type DiscoverFilters } from '../../store/discoverStore';
import { formatDistance } from '../../utils/places';
import { FilterBar, FilterDropdown } from '../ui/FilterDropdown';
import { SportFilter } from '../ui/SportFilter';
import { LevelFilter } from './LevelFilter';

export const RADIUS_OPTIONS_KM = [MIN_DISCOVER_RADIUS_KM, 2, 3, 5, 10, 20, 30, MAX_DISCOVER_RADIUS_KM];

export interface DiscoverFilterProps {
  filters: DiscoverFilters;
  onChange: (changes: Partial<DiscoverFilters>) => void;
}

export function DiscoverFilterBar({ filters, onChange }: DiscoverFilterProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();

  return (
    <FilterBar>
      <SportFilter value={filters.sport} isDisabled={isDisabled} onChange={(sport) => onChange({ sport })} />
      <FilterDropdown
        label={t('filters.distance')}
        options={RADIUS_OPTIONS_KM.map((radiusKm) => ({ value: radiusKm, label: formatDistance(radiusKm) }))}
        value={filters.radiusKm}
        isActive={filters.radiusKm !== DEFAULT_DISCOVER_FILTERS.radiusKm}
        isDisabled={isDisabled}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
      <LevelFilter value={filters} isDisabled={isDisabled} onChange={onChange} />
    </FilterBar>
  );
}
