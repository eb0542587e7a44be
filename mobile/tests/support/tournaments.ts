import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';
import { randomUUID } from 'expo-crypto';

import { createSession } from './renderApp';

/** Draws a new group of four, whose top three reach the knockout stage, as the demo organizer. */
export async function createDrawnTournament() {
  const { session, api } = await createSession(getDemoEmail(DEMO_USER_INDEXES.organizer));
  const { tournaments } = await api.get('/home');
  const template = await api.get(
    `/tournaments/${tournaments.find(({ status }) => status === 'registration').id}`,
  );
  const tournament = await api.post('/tournaments', {
    ...template,
    idempotencyKey: randomUUID(),
    name: 'Coppa di Prova',
    venueId: template.venue.id,
    visibility: 'private',
    isOfficial: false,
    advancePerGroup: 3,
  });
  const path = `/tournaments/${tournament.id}`;
  await api.post(`${path}/named-teams`, { names: ['Pratello', 'Navile', 'Borgo', 'Savena'] });
  await api.post(`${path}/draw`);
  return { session, api, tournament, path };
}
