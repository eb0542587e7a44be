import { randomUUID } from 'node:crypto';

import { DEFAULT_SPORT, TEAM_COLORS } from '@cinque/core';

import { createSession, generateEmail } from './renderApp';

/** Creates a signed-in user who captains a new team, whose thread is empty. */
export async function createTeamThread() {
  const { session, api } = await createSession(generateEmail());
  await api.put('/me/profile', { displayName: 'Anna Verdi', sports: [DEFAULT_SPORT], level: 3 });
  const team = await api.post('/teams', {
    idempotencyKey: randomUUID(),
    name: 'Olimpia Saffi',
    sport: DEFAULT_SPORT,
    primaryColor: TEAM_COLORS.red,
    secondaryColor: TEAM_COLORS.yellow,
    crestKey: null,
    role: 'forward',
    shirtNumber: 9,
  });
  return { threadId: team.id, api, session: { ...session, hasProfile: true } };
}
