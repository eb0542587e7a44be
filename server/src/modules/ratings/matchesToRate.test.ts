import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function getMatchesToRate(user) {
  return (await user.api.get('/home')).data.matchesToRate;
}

it('lists a finished match on Home', async () => {
  const { match, host } = await createFinishedMatch(server);

  expect(await getMatchesToRate(host)).toMatchObject([{ matchType: 'match', matchId: match.id }]);
});

it('lists a played fixture on Home', async () => {
  const { fixtures, players } = await createFinishedTournament(server);

  expect(await getMatchesToRate(players[0])).toMatchObject([
    { matchType: 'fixture', matchId: fixtures[0].id },
  ]);
});

it('omits a match in which the user rated one player and skipped the rest', async () => {
  const { match, host, players } = await createFinishedMatch(server);

  await ratePlayers(host, match, [players[0]]);

  expect(await getMatchesToRate(host)).toEqual([]);
});

it('omits a match whose window has closed', async () => {
  const { host } = await createFinishedMatch(server);

  server.clock.advanceBy({ hours: 168 });

  expect(await getMatchesToRate(host)).toEqual([]);
});

it('omits a match with nobody to rate', async () => {
  const { host } = await createFinishedMatch(server, { participantCount: 1 });

  expect(await getMatchesToRate(host)).toEqual([]);
});

it('links the final-score notification to the rating screen', async () => {
  const { match, players } = await createFinishedMatch(server);

  const [notification] = await listNotificationsOfType(server, players[0], 'match_finished');

  expect(notification.route).toBe(`/matches/${match.id}/ratings`);
});
