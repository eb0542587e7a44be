import { citySearchQuerySchema, coordinatesQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { findEnclosingCity, searchCities } from './cityService';

/** Needs no profile, because Profile setup asks for the home city. */
export function addCitySessionRoutes(router: Router, context: ServiceContext): void {
  router.get('/cities', async (request, response) => {
    response.json(await searchCities(context, citySearchQuerySchema.parse(request.query)));
  });

  router.get('/cities/enclosing', async (request, response) => {
    response.json(await findEnclosingCity(context, coordinatesQuerySchema.parse(request.query)));
  });
}
