import { getMatchEnd } from '@cinque/core';
import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('the matches of GET /home', () => {
  it('summarizes a match in which the user plays', async () => {
    const { match, players } = await createTestMatch(server, { participantCount: 6 });

    const { upcomingMatches } = (await players[0].api.get('/home')).data;

    expect(upcomingMatches).toMatchObject([
      { id: match.id, participantCount: 6, ownSide: 'B', waitlistPosition: null },
    ]);
  });

  it('gives the position of a waiting user', async () => {
    const { players } = await createTestMatch(server, { capacity: 2, participantCount: 4 });

    const { upcomingMatches } = (await players[2].api.get('/home')).data;

    expect(upcomingMatches).toMatchObject([{ status: 'full', ownSide: null, waitlistPosition: 2 }]);
  });

  it('lists a match whose host stepped out', async () => {
    const { match, host } = await createTestMatch(server);
    await host.api.delete(`/matches/${match.id}/participants/me`);

    const { upcomingMatches } = (await host.api.get('/home')).data;

    expect(upcomingMatches).toMatchObject([{ id: match.id, participantCount: 0 }]);
  });

  it('moves a finished match to the past matches', async () => {
    const { match, host } = await createTestMatch(server);
    await finishTestMatch(server, match, { scoreA: 3, scoreB: 2 });

    const home = (await host.api.get('/home')).data;

    expect(home).toMatchObject({
      upcomingMatches: [],
      matchesAwaitingScore: [],
      pastMatches: [{ scoreA: 3, scoreB: 2 }],
    });
  });

  it('omits a past match for which the user only waited', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });
    await finishTestMatch(server, match);

    const home = (await players[1].api.get('/home')).data;

    expect(home).toMatchObject({ upcomingMatches: [], pastMatches: [] });
  });

  it('asks only the host for the score of an ended match', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    server.clock.setTime(getMatchEnd(match));

    expect((await host.api.get('/home')).data.matchesAwaitingScore).toMatchObject([{ id: match.id }]);
    expect((await players[0].api.get('/home')).data.matchesAwaitingScore).toEqual([]);
  });
});

describe('GET /me/matches', () => {
  it.each([
    { period: 'upcoming', elapsedDays: 0, expectedTitles: ['day 1', 'day 2', 'day 2', 'day 3'] },
    { period: 'past', elapsedDays: 5, expectedTitles: ['day 3', 'day 2', 'day 2', 'day 1'] },
  ])(
    'pages the $period matches across equal start times',
    async ({ period, elapsedDays, expectedTitles }) => {
      const host = await createTestUser(server);
      const now = server.clock.now();
      for (const dayOffset of [2, 3, 1, 2]) {
        await createTestMatch(server, {
          host,
          title: `day ${dayOffset}`,
          startsAt: addDays(now, dayOffset).toISOString(),
        });
      }
      server.clock.advanceBy({ days: elapsedDays });

      const getPage = async (cursor?: string) =>
        (await host.api.get('/me/matches', { params: { period, limit: 2, cursor } })).data;
      const firstPage = await getPage();
      const secondPage = await getPage(firstPage.nextCursor);

      expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(expectedTitles);
      expect(secondPage.nextCursor).toBeNull();
    },
  );

  it('rejects a malformed cursor', async () => {
    const user = await createTestUser(server);

    const response = await user.api.get('/me/matches?period=past&cursor=AAAA');

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'cursor' } } });
  });
});
