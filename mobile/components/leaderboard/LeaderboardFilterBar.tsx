import { DEFAULT_LEADERBOARD_RADIUS_KM, MAX_LEADERBOARD_RADIUS_KM } from '@cinque/core';
import type { ReactNode } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { useLeaderboardStore } from '../../store/leaderboardStore';
import { formatDistance } from '../../utils/places';
import { joinFacts } from '../../utils/text';
import { CityPickerSheet } from '../places/CityPickerSheet';
import { FilterBar, FilterDropdown, type FilterOption } from '../ui/FilterDropdown';
import { SportFilter } from '../ui/SportFilter';

const RADIUS_OPTIONS_KM = [10, DEFAULT_LEADERBOARD_RADIUS_KM, MAX_LEADERBOARD_RADIUS_KM];

/** A number is a radius in kilometres. */
type AreaChoice = number | 'everywhere' | 'chooseCity';

export function LeaderboardFilterBar(): ReactNode {
  const selectedSport = useLeaderboardStore((filters) => filters.sport);
  const isDisabled = !useIsOnline();
  return (
    <FilterBar>
      <SportFilter
        value={selectedSport}
        isDisabled={isDisabled}
        onChange={(sport) => useLeaderboardStore.setState({ sport })}
      />
      <AreaFilter isDisabled={isDisabled} />
    </FilterBar>
  );
}

function AreaFilter({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const filters = useLeaderboardStore();
  const homeCity = useAccount().data?.homeCity ?? null;
  const cityPicker = useDisclosure();
  const center = filters.city ?? homeCity;
  const radiusOptions = center
    ? RADIUS_OPTIONS_KM.map((radiusKm): FilterOption<AreaChoice> => ({
        value: radiusKm,
        label: joinFacts(center.name, formatDistance(radiusKm)),
        icon: 'location',
      }))
    : [];

  function selectArea(choice: AreaChoice): void {
    if (choice === 'chooseCity') {
      cityPicker.open();
    } else {
      useLeaderboardStore.setState(
        choice === 'everywhere' ? { city: null } : { city: center, radiusKm: choice },
      );
    }
  }

  return (
    <>
      <FilterDropdown<AreaChoice>
        label={t('leaderboard.area')}
        options={[
          { value: 'everywhere', label: t('leaderboard.everywhere'), icon: 'earth-outline' },
          ...radiusOptions,
          { value: 'chooseCity', label: t('leaderboard.chooseCity'), icon: 'search' },
        ]}
        value={filters.city ? filters.radiusKm : 'everywhere'}
        isActive={filters.city !== null}
        isDisabled={isDisabled}
        onChange={selectArea}
      />
      <CityPickerSheet
        {...cityPicker.props}
        title={t('leaderboard.area')}
        onSelect={(city) => useLeaderboardStore.setState({ city })}
      />
    </>
  );
}
