import type { Venue } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { findVenue } from './venueQueries';

export async function getVenue(context: ServiceContext, venueId: string): Promise<Venue> {
  const venue = await findVenue(context.database, venueId);
  if (venue === undefined) {
    throw new ApiError(404, 'VENUE_NOT_FOUND', `venue ${venueId} does not exist`, { field: 'venueId' });
  }
  return venue;
}
