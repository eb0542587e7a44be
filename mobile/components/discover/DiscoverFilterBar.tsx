import { LEVELS, MAX_DISCOVER_RADIUS_KM, MIN_DISCOVER_RADIUS_KM } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { i18n } from '../../locales/i18n';
import { DEFAULT_DISCOVER_FILTERS, type DiscoverFilters } from '../../store/discoverStore';
import { formatDistance } from '../../utils/places';
import { FilterBar, FilterDropdown, type FilterOption } from '../ui/FilterDropdown';
import { SportFilter } from '../ui/SportFilter';

type LevelRange = Pick<DiscoverFilters, 'minLevel' | 'maxLevel'>;

export const RADIUS_OPTIONS_KM = [MIN_DISCOVER_RADIUS_KM, 2, 3, 5, 10, 20, 30, MAX_DISCOVER_RADIUS_KM];

/** Every range of levels, the full one first. */
const LEVEL_RANGES = LEVELS.flatMap((minLevel) =>
  LEVELS.filter((maxLevel) => maxLevel >= minLevel).map((maxLevel) => ({ minLevel, maxLevel })),
).sort((a, b) => Number(isAnyLevel(b)) - Number(isAnyLevel(a)));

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
      <FilterDropdown
        label={t('levels.label')}
        options={LEVEL_RANGES.map(buildLevelOption)}
        value={LEVEL_RANGES.findIndex(
          ({ minLevel, maxLevel }) => minLevel === filters.minLevel && maxLevel === filters.maxLevel,
        )}
        isActive={!isAnyLevel(filters)}
        isDisabled={isDisabled}
        onChange={(rangeIndex) => onChange({ ...LEVEL_RANGES[rangeIndex] })}
      />
    </FilterBar>
  );
}

export function isAnyLevel({ minLevel, maxLevel }: LevelRange): boolean {
  return minLevel === LEVELS[0] && maxLevel === LEVELS.at(-1);
}

function buildLevelOption(range: LevelRange, rangeIndex: number): FilterOption<number> {
  const { minLevel, maxLevel } = range;
  if (isAnyLevel(range)) {
    return { value: rangeIndex, label: i18n.t('filters.anyLevel') };
  }
  const outerLevels = minLevel === maxLevel ? [minLevel] : [minLevel, maxLevel];
  return {
    value: rangeIndex,
    label: i18n.t('levels.number', { level: outerLevels.join('–') }),
    description: outerLevels.map((level) => i18n.t(`levels.level${level}`)).join(' – '),
  };
}
