import { idParamsSchema, registrationParamsSchema } from '@cinque/core';
import type { Request, Response } from 'express';

import type { RegistrationAction } from './registrationAccess';
import type { TournamentAction } from './tournamentAccess';

export function parseTournamentAction(request: Request, response: Response): TournamentAction {
  return { userId: response.locals.userId, tournamentId: idParamsSchema.parse(request.params).id };
}

export function parseRegistrationAction(request: Request, response: Response): RegistrationAction {
  const { id, registrationId } = registrationParamsSchema.parse(request.params);
  return { userId: response.locals.userId, tournamentId: id, registrationId };
}
