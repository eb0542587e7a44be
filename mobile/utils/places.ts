import { type CitySuggestion, computeDistanceKm, type Venue } from '@cinque/core';
import { Platform } from 'react-native';

import type { SearchArea } from '../hooks/places/useSearchArea';
import { getLanguage, i18n } from '../locales/i18n';
import { joinFacts } from './text';

const MIN_SHOWN_DISTANCE_KM = 0.1;
const WHOLE_NUMBER_DISTANCE_KM = 10;

/** Formats as "0.4 km", "3.7 km" or "24 km". */
export function formatDistance(distanceKm: number): string {
  const format = new Intl.NumberFormat(i18n.t('dates.localeTag'), {
    maximumFractionDigits: distanceKm < WHOLE_NUMBER_DISTANCE_KM ? 1 : 0,
  });
  return `${format.format(Math.max(MIN_SHOWN_DISTANCE_KM, distanceKm))}\u00A0km`;
}

/** Formats as "Emilia-Romagna, Italy". */
export function formatCityRegion({ regionName, countryNames }: CitySuggestion): string {
  const countryName = countryNames[getLanguage()];
  return regionName ? `${regionName}, ${countryName}` : countryName;
}

/** Formats as "Via Agucchi 121/2, Bologna". A pasted address may already name the city after its street. */
export function formatVenueAddress({ address, cityName }: Venue): string {
  if (address === null) {
    return cityName;
  }
  const [, ...localityParts] = address.split(',');
  return localityParts.some((part) => part.includes(cityName)) ? address : `${address}, ${cityName}`;
}

/** Formats as "Via Agucchi 121/2 · 3.7 km", with the city if it is not that of `area`. */
export function describeVenueLocation(venue: Venue, area: SearchArea): string {
  const address =
    venue.cityName === area.city?.name && venue.address ? venue.address : formatVenueAddress(venue);
  return venue.isApproximate
    ? joinFacts(address, i18n.t('venues.approximate'))
    : joinFacts(address, area.center && formatDistance(computeDistanceKm(area.center, venue)));
}

/** Returns "Near you" or "Near Bologna". */
export function describeSearchArea({ city, isCityChosen }: SearchArea): string {
  return isCityChosen ? i18n.t('searchArea.nearCity', { city: city?.name }) : i18n.t('searchArea.nearYou');
}

/** Returns a link that opens directions in the phone's maps app. */
export function buildDirectionsUrl(venue: Venue): string {
  // The coordinates of an approximate venue are the city centre, so the maps app searches for its text.
  const destination = encodeURIComponent(
    venue.isApproximate
      ? `${venue.name}, ${formatVenueAddress(venue)}`
      : `${venue.latitude},${venue.longitude}`,
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
