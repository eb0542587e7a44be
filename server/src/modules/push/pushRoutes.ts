import { pushDeviceSchema, pushPreferenceChangesSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { upsertDevice } from './pushDeviceQueries';
import { getPushPreferences, savePushPreferences } from './pushPreferences';

export function addPushRoutes(router: Router, { database }: ServiceContext): void {
  router.put('/me/push-device', async (request, response) => {
    await upsertDevice(database, response.locals.sessionId, pushDeviceSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get('/me/push-preferences', async (_request, response) => {
    response.json(await getPushPreferences(database, response.locals.userId));
  });

  router.put('/me/push-preferences', async (request, response) => {
    const changes = pushPreferenceChangesSchema.parse(request.body);
    response.json(await savePushPreferences(database, response.locals.userId, changes));
  });
}
