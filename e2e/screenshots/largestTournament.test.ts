import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestTournament, getTestTeamName } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton, pressRow } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LARGEST_TOURNAMENT = {
  name: 'Memorial Internazionale Città di Bologna',
  format: 'mixed',
  teamNames: Array.from({ length: 64 }, (_, index) => `Polisportiva Amatori ${getTestTeamName(index)}`),
} as const;

test('organizing 64 teams on a small phone, before the draw', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    ...LARGEST_TOURNAMENT,
    coOrganizers: [await createTestUser(server, { displayName: 'Massimiliano Bentivoglio Dalla Valle III' })],
  });
  const path = `/tournaments/${tournament.id}/console`;
  const { page } = await openPhone({ user: organizer, path, isSmallItalian: true });
  await getText(page, '64 squadre iscritte').waitFor();
  await captureScreen(page, 'largestTournament/console');
  await pressButton(page, 'Fai il sorteggio');
  await getText(page, 'La formula').waitFor();
  await captureScreen(page, 'largestTournament/plan');
  await pressButton(page, 'Indietro');
  await pressRow(page, 'Co-organizzatori');
  await getText(page, '2 organizzatori').waitFor();
  await captureScreen(page, 'largestTournament/organizers');
});

test('organizing 64 teams on a small phone, on the day', async ({ server, openPhone }) => {
  const { tournament, organizer, fixtures } = await createScheduledTournament(server, {
    ...LARGEST_TOURNAMENT,
    isPublished: true,
  });
  const path = `/tournaments/${tournament.id}/console`;
  const { page } = await openPhone({ user: organizer, path, isSmallItalian: true });
  await pressButton(page, 'Inserisci il prossimo risultato');
  await captureScreen(page, 'largestTournament/result');
  await pressButton(page, 'Chiudi');
  await pressRow(page, 'In ritardo');
  await captureScreen(page, 'largestTournament/delay');
  await pressButton(page, 'Chiudi');

  await pressRow(page, 'Orari');
  await getText(page, 'Settimanale').waitFor();
  await captureScreen(page, 'largestTournament/timetable');
  await getText(page, 'Settimanale').click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'largestTournament/match-days');
  await pressButton(page, 'Indietro');

  await pressRow(page, 'Sorteggio e partite');
  await page.getByRole('heading', { name: 'Girone A' }).waitFor();
  await captureScreen(page, 'largestTournament/groups');
  await pressRow(page, LARGEST_TOURNAMENT.teamNames[0]);
  await pressButton(page, 'Ritira la squadra');
  await captureScreen(page, 'largestTournament/withdraw');

  await page.goto(`/fixtures/${fixtures[0].id}`);
  await pressButton(page, 'Sposta');
  await getField(page, 'Durata (min)').fill('180');
  await captureScreen(page, 'largestTournament/move');
});
