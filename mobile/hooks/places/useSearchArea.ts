import { type City, type Coordinates, roundCoordinates } from '@cinque/core';

import type { PositionResult } from '../../adapters/geolocation';
import { updateDiscoverState, useDiscoverState } from '../../store/discoverStore';
import { useSession } from '../session/useSession';
import { useApiQuery } from '../useApiQuery';
import { useEnclosingCity } from './useCities';

// About 100 m: the exact position never leaves the phone, and GPS jitter does not start a new search.
const POSITION_DECIMALS = 3;

export interface SearchArea {
  /** The chosen city, or else the phone's position. Null if there is neither. */
  center: Coordinates | null;
  /** The chosen city, or the one that the phone is in. */
  city: City | null;
  isCityChosen: boolean;
  position: Coordinates | null;
  positionStatus: PositionResult['status'] | 'pending';
  isLocating: boolean;
  chooseCity: (city: City) => void;
  /** Asks for the permission if needed. Resolves with whether the search now follows the phone's position. */
  followPosition: () => Promise<boolean>;
}

/** The area that Discover and the venue picker search. It prompts for location only in `followPosition`. */
export function useSearchArea(): SearchArea {
  const { adapters, userId } = useSession();
  const { city: chosenCity } = useDiscoverState(userId);
  const positionQuery = useApiQuery({
    queryKey: ['position'],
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
    isLocating: positionQuery.isFetching,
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
