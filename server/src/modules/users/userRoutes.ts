import { languageRequestSchema, profileSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getAccount, saveLanguage, saveProfile } from './userService';

export function addUserSessionRoutes(router: Router, context: ServiceContext): void {
  router.get('/me', async (_request, response) => {
    response.json(await getAccount(context, response.locals.userId));
  });

  router.put('/me/profile', async (request, response) => {
    const body = profileSchema.parse(request.body);
    response.json(await saveProfile(context, { ...body, userId: response.locals.userId }));
  });

  router.put('/me/language', async (request, response) => {
    const body = languageRequestSchema.parse(request.body);
    response.json(await saveLanguage(context, { ...body, userId: response.locals.userId }));
  });
}
