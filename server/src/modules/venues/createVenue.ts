import {
  computeDistanceKm,
  type Coordinates,
  type CreateVenueRequest,
  roundCoordinates,
  type Venue,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import type { CityRow } from '../cities/cityQueries';
import { getCityRow } from '../cities/cityService';
import { claimIdempotencyKey } from '../idempotency/idempotencyService';
import { lockActiveUser } from '../users/userQueries';
import { getTimeZoneAt } from './timeZones';
import { getVenue, insertVenue, updateUnusedVenue } from './venueQueries';

const MAX_PIN_DISTANCE_KM = 50;
const COORDINATE_DECIMALS = 6;
const VENUES_PER_USER: RateLimit = { name: 'venues-per-user', maxCount: 30, windowSeconds: 3600 };

/** Creates a typed venue. Without a pin it takes the coordinates of its city and is marked approximate. */
export async function createVenue(
  context: ServiceContext,
  input: CreateVenueRequest & { userId: string },
): Promise<Venue> {
  const { userId, idempotencyKey, name, address, cityId, pin } = input;
  await context.rateLimiter.countAction(VENUES_PER_USER, userId);
  const city = await getCityRow(context, cityId);
  if (pin) {
    assertPinNearCity(pin, city);
  }

  const venue = {
    name,
    address: address === '' ? null : address,
    cityName: city.name,
    ...roundCoordinates(pin ?? city, COORDINATE_DECIMALS),
    timeZone: pin ? getTimeZoneAt(pin) : city.timeZone,
    isApproximate: pin === null,
    source: 'manual',
    creatorId: userId,
    createdAt: context.clock.now(),
  } as const;

  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction.database, userId);
    const { recordId, isRetry } = await claimIdempotencyKey(transaction, { userId, idempotencyKey });
    if (isRetry) {
      await updateUnusedVenue(transaction.database, recordId, venue);
      return getVenue(transaction, recordId);
    }
    return insertVenue(transaction.database, { ...venue, id: recordId });
  });
}

function assertPinNearCity(pin: Coordinates, city: CityRow): void {
  const distanceKm = Math.round(computeDistanceKm(pin, city));
  if (distanceKm > MAX_PIN_DISTANCE_KM) {
    throw new ApiError(
      400,
      'PIN_FAR_FROM_CITY',
      `pin is ${distanceKm} km from city ${city.id}; the maximum is ${MAX_PIN_DISTANCE_KM}`,
      { field: 'pin', distanceKm, cityName: city.name },
    );
  }
}
