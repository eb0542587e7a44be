import { delayFixturesSchema, moveFixtureSchema, timetableSettingsSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseFixtureAction } from '../competition/competitionRoutes';
import { parseTournamentAction } from '../tournaments/tournamentParams';
import { moveFixture } from './moveFixture';
import { delayFixtures, getSavedTimetable, saveTimetable } from './timetableService';

export function addTimetableRoutes(router: Router, context: ServiceContext): void {
  router.get('/tournaments/:id/timetable', async (request, response) => {
    response.json(await getSavedTimetable(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id/timetable', async (request, response) => {
    const settings = timetableSettingsSchema.parse(request.body);
    response.json(await saveTimetable(context, { settings, ...parseTournamentAction(request, response) }));
  });

  router.post('/tournaments/:id/delays', async (request, response) => {
    const body = delayFixturesSchema.parse(request.body);
    response.json(await delayFixtures(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.put('/fixtures/:id/booking', async (request, response) => {
    const body = moveFixtureSchema.parse(request.body);
    response.json(await moveFixture(context, { ...body, ...parseFixtureAction(request, response) }));
  });
}
