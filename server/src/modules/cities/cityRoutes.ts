import { citySearchQuerySchema, coordinatesQuerySchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { findEnclosingCity, searchCities } from './cityService';

/** Needs no profile, because Profile setup asks for the home city. */
export function createCitySessionRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/cities', async (request, response) => {
    response.json(await searchCities(context, citySearchQuerySchema.parse(request.query)));
  });

  router.get('/cities/enclosing', async (request, response) => {
    response.json(await findEnclosingCity(context, coordinatesQuerySchema.parse(request.query)));
  });

  return router;
}
