import { randomUUID } from 'node:crypto';

import type { CreateVenueRequest, Venue } from '@cinque/core';
import { insertVenue } from '@cinque/server/modules/venues/venueQueries';

import { CITY_IDS } from '../../seed/demoCities';
import type { TestServer } from '../testServer';

/** Creates a fictional listed venue, by default in the centre of Bologna. */
export function createTestVenue(server: TestServer, overrides: Partial<Venue> = {}): Promise<Venue> {
  return insertVenue(server.database, {
    name: 'Campo dei Portici',
    address: 'Via del Pallone 5',
    cityName: 'Bologna',
    latitude: 44.4938,
    longitude: 11.3387,
    timeZone: 'Europe/Rome',
    source: 'list',
    ...overrides,
  });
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
