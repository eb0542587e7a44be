import { type City, type Coordinates, roundCoordinates } from '@cinque/core';
import { useIsFetching } from '@tanstack/react-query';

import type { PositionResult } from '../../adapters/geolocation';
import { updateDiscoverState, useDiscoverState } from '../../store/discoverStore';
import { useSession } from '../session/useSession';
import { useApiQuery } from '../useApiQuery';
import { useEnclosingCity } from './useCities';

// About 100 m: the exact position never leaves the phone, and GPS jitter does not start a new search.
const POSITION_DECIMALS = 3;
const POSITION_QUERY_KEY = ['position'];

export interface SearchArea {
  /** The chosen city, or else the phone's position. Null if there is neither. */
  center: Coordinates | null;
  /** The chosen city, or the one that the phone is in. */
  city: City | null;
  isCityChosen: boolean;
  position: Coordinates | null;
  positionStatus: PositionResult['status'] | 'pending';
  chooseCity: (city: City) => void;
  /** Asks for the permission if needed. Resolves with whether the search now follows the phone's position. */
  followPosition: () => Promise<boolean>;
}

/** The area that Discover and the venue picker search. It prompts for location only in `followPosition`. */
export function useSearchArea(): SearchArea {
  const { adapters, userId } = useSession();
  const chosenCity = useDiscoverState(userId, (state) => state.city);
  const positionQuery = useApiQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => adapters.geolocation.getPosition(),
  });
  const position =
    positionQuery.data?.status === 'found'
      ? roundCoordinates(positionQuery.data.position, POSITION_DECIMALS)
      : null;
  const enclosingCity = useEnclosingCity(chosenCity ? null : position);

  return {
    center: chosenCity ? { latitude: chosenCity.latitude, longitude: chosenCity.longitude } : position,
    city: chosenCity ?? enclosingCity,
    isCityChosen: chosenCity !== null,
    position,
    positionStatus: positionQuery.data?.status ?? 'pending',
    chooseCity: (city) => updateDiscoverState(userId, { city }),
    async followPosition() {
      await adapters.geolocation.requestPermission();
      const isFound = (await positionQuery.refetch()).data?.status === 'found';
      if (isFound) {
        updateDiscoverState(userId, { city: null });
      }
      return isFound;
    },
  };
}

/** It is not part of `SearchArea`, because each refresh of the position would then render the map twice. */
export function useIsLocating(): boolean {
  return useIsFetching({ queryKey: POSITION_QUERY_KEY }) > 0;
}
