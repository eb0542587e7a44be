import { Platform } from 'react-native';

import { buildDirectionsUrl, formatDistance, formatVenueAddress } from '../../utils/places';

const venue = { name: 'Bar & Campo #1', address: null, cityName: 'Forlì', latitude: 44.22, longitude: 12.04 };

function getDestination(url) {
  return new URL(url).searchParams.get(Platform.select({ ios: 'daddr', android: 'destination' }));
}

it.each([
  [0, '0.1\u00A0km'],
  [3.74, '3.7\u00A0km'],
  [23.6, '24\u00A0km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

it.each([
  [null, 'Forlì'],
  ['Via Forlì 5', 'Via Forlì 5, Forlì'],
  ['Via Roma 5, 47121 Forlì FC', 'Via Roma 5, 47121 Forlì FC'],
])('formats the address %j as %j', (address, expected) => {
  expect(formatVenueAddress({ ...venue, address })).toBe(expected);
});

it('directs to the coordinates of an exact venue', () => {
  expect(getDestination(buildDirectionsUrl({ ...venue, isApproximate: false }))).toBe('44.22,12.04');
});

it('directs to the name of an approximate venue', () => {
  expect(getDestination(buildDirectionsUrl({ ...venue, isApproximate: true }))).toBe('Bar & Campo #1, Forlì');
});
