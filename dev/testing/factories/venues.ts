import type { Venue } from '@cinque/core';
import { getVenue } from '@cinque/server/modules/venues/venueService';

import type { TestServer } from '../testServer';

/** Creates a fictional venue, by default in the centre of Bologna. */
export async function createTestVenue(server: TestServer, overrides: Partial<Venue> = {}): Promise<Venue> {
  const { id } = await server.database
    .insertInto('venues')
    .values({
      name: 'Campo dei Portici',
      address: 'Via del Pallone 5',
      cityName: 'Bologna',
      latitude: 44.4938,
      longitude: 11.3387,
      timeZone: 'Europe/Rome',
      ...overrides,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getVenue(server.context, id);
}
