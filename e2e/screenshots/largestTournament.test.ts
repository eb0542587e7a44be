import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, openTab, pressButton, pressRow } from '../support/actions';
import { LONG_PLAYER_NAME, LONG_TEAM_NAMES, LONG_TOURNAMENT_NAME } from '../support/competition';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LARGEST_TOURNAMENT = {
  name: LONG_TOURNAMENT_NAME,
  format: 'mixed',
  teamNames: LONG_TEAM_NAMES,
} as const;

test('organizing 64 teams on a small phone, before the draw', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    ...LARGEST_TOURNAMENT,
    coOrganizers: [await createTestUser(server, { displayName: LONG_PLAYER_NAME })],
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

  await page.goto('/tournaments/new');
  await openTab(page, 'Formula');
  await getField(page, 'Squadre').fill('64');
  await getField(page, 'Squadre').blur();
  await captureScreen(page, 'largestTournament/format');
  await openTab(page, 'Iscrizioni');
  await captureScreen(page, 'largestTournament/registration');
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
  await pressRow(page, LONG_TEAM_NAMES[0]);
  await pressButton(page, 'Ritira la squadra');
  await captureScreen(page, 'largestTournament/withdraw');

  await page.goto(`/fixtures/${fixtures[0].id}`);
  await pressButton(page, 'Sposta');
  await getField(page, 'Durata (min)').fill('180');
  await getField(page, 'Durata (min)').blur();
  await captureScreen(page, 'largestTournament/move');
});

test('entering the scorers of 30-player squads on a small phone', async ({ server, openPhone }) => {
  const { tournament, organizer, registeredTeams } = await createScheduledTournament(server, {
    registeredTeamCount: 2,
    teamSize: 30,
  });
  const [{ team, captain }] = registeredTeams;
  await captain.api.put('/me/profile', { ...captain, displayName: LONG_PLAYER_NAME });
  const path = `/tournaments/${tournament.id}/console`;
  const { page } = await openPhone({ user: organizer, path, isSmallItalian: true });
  await pressButton(page, 'Inserisci il prossimo risultato');
  await getField(page, team.name).fill('12');
  await pressButton(page, 'Aggiungi i marcatori');
  await pressButton(page, new RegExp(`^Aumenta .*${LONG_PLAYER_NAME}`));
  await captureScreen(page, 'largestTournament/scorers');
});
