import { computeDistanceKm, type Coordinates } from '@cinque/core';

import type { CityRow } from './cityQueries';

export const ENCLOSING_CITY_RADIUS_KM = 30;

// A city's radius grows a little slower than the square root of its population, because large cities are denser.
const CITY_RADIUS_EXPONENT = 0.4;

/**
 * Returns the one of `cities` that `point` most likely lies in. GeoNames has no boundaries, so the distance
 * is scaled by size: a large city reaches further than its own districts and the villages around it.
 */
export function chooseEnclosingCity(point: Coordinates, cities: CityRow[]): CityRow | undefined {
  return findMinimum(
    cities,
    (city) => (computeDistanceKm(point, city) + 1) / (city.population + 1) ** CITY_RADIUS_EXPONENT,
  );
}

/** Returns the one of `cities` with the nearest centre, which in a large city is a district. */
export function chooseNearestLocality(point: Coordinates, cities: CityRow[]): CityRow | undefined {
  return findMinimum(cities, (city) => computeDistanceKm(point, city));
}

function findMinimum(cities: CityRow[], computeCost: (city: CityRow) => number): CityRow | undefined {
  const costs = cities.map(computeCost);
  return cities[costs.indexOf(Math.min(...costs))];
}
