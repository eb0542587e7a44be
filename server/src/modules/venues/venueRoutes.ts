import { createVenueSchema, venueSearchQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { createVenue } from './createVenue';
import { suggestVenues } from './venueSuggestions';

export function addVenueRoutes(router: Router, context: ServiceContext): void {
  router.get('/venues', async (request, response) => {
    const query = venueSearchQuerySchema.parse(request.query);
    response.json(await suggestVenues(context, { ...query, userId: response.locals.userId }));
  });

  router.post('/venues', async (request, response) => {
    const body = createVenueSchema.parse(request.body);
    response.status(201).json(await createVenue(context, { ...body, userId: response.locals.userId }));
  });
}
