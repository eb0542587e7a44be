import { randomUUID } from 'node:crypto';

import {
  addPlanarOffset,
  type Coordinates,
  type CreateVenueRequest,
  type PlanarOffset,
  type Venue,
} from '@cinque/core';
import { insertVenue } from '@cinque/server/modules/venues/venueQueries';

import { CITY_IDS } from '../../seed/demoCities';
import type { TestServer } from '../testServer';

export const BOLOGNA_CENTER: Coordinates = { latitude: 44.4938, longitude: 11.3387 };

/** Creates a fictional listed venue, by default in the centre of Bologna. */
export function createTestVenue(server: TestServer, overrides: Partial<Venue> = {}): Promise<Venue> {
  return insertVenue(server.database, {
    name: 'Campo dei Portici',
    address: 'Via del Pallone 5',
    cityName: 'Bologna',
    ...BOLOGNA_CENTER,
    timeZone: 'Europe/Rome',
    source: 'list',
    ...overrides,
  });
}

/** Creates a fictional listed venue at `offset` from `origin`, and returns its id. */
export async function createTestVenueAt(
  server: TestServer,
  offset: Partial<PlanarOffset>,
  origin = BOLOGNA_CENTER,
): Promise<string> {
  return (await createTestVenue(server, addPlanarOffset(origin, { eastKm: 0, northKm: 0, ...offset }))).id;
}

/** Builds a valid body for `POST /venues`: a venue in Bologna without a pin. */
export function buildVenueRequest(overrides: Partial<CreateVenueRequest> = {}): CreateVenueRequest {
  return {
    idempotencyKey: randomUUID(),
    name: 'Campetto di casa',
    address: '',
    cityId: CITY_IDS.bologna,
    pin: null,
    ...overrides,
  };
}
