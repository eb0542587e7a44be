import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { buildRatingsRequest, createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function getAccount(user) {
  return (await user.api.get('/me')).data;
}

describe('POST /matches/:id/ratings', () => {
  it('adds a rating to the reputation', async () => {
    const { match, host, players } = await createFinishedMatch(server);

    await ratePlayers(host, match, [players[0]], { stars: 5 });

    expect(await getAccount(players[0])).toMatchObject({ reputation: 20 / 6, ratingCount: 1 });
  });

  it('refuses a second rating of the same player, and names them', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await ratePlayers(host, match, [players[0]]);

    const response = await ratePlayers(host, match, [players[0]]);

    expect(response).toMatchObject({
      status: 409,
      data: { code: 'ALREADY_RATED', details: { name: players[0].displayName } },
    });
  });

  it('saves nothing of a refused request', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await ratePlayers(host, match, [players[2]]);

    await ratePlayers(host, match, players);

    expect(await getAccount(players[0])).toMatchObject({ ratingCount: 0 });
  });

  it('accepts a skipped player later', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await ratePlayers(host, match, [players[0]]);

    expect(await ratePlayers(host, match, [players[1]])).toMatchObject({ status: 201 });
  });

  it('counts a retried request once', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    const request = buildRatingsRequest(players);
    await host.api.post(`/matches/${match.id}/ratings`, request);

    const response = await host.api.post(`/matches/${match.id}/ratings`, request);

    expect(response.status).toBe(201);
    expect(await getAccount(players[0])).toMatchObject({ ratingCount: 1 });
  });

  it('refuses a rating of oneself', async () => {
    const { match, host } = await createFinishedMatch(server);

    expect(await ratePlayers(host, match, [host])).toMatchObject({
      status: 409,
      data: { code: 'SELF_RATING' },
    });
  });

  it('accepts a rating in the last minute of the window', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    server.clock.advanceBy({ hours: 167, minutes: 59 });

    expect(await ratePlayers(host, match, players)).toMatchObject({ status: 201 });
  });

  it('refuses a rating after the window', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    server.clock.advanceBy({ hours: 168 });

    expect(await ratePlayers(host, match, players)).toMatchObject({
      status: 409,
      data: { code: 'RATING_CLOSED' },
    });
  });

  it.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['a fraction of a star', { stars: 3.5 }],
    ['a comment of 281 characters', { comment: 'a'.repeat(281) }],
  ])('rejects %s', async (_description, rating) => {
    const { match, host, players } = await createFinishedMatch(server, { participantCount: 2 });

    expect(await ratePlayers(host, match, players, rating)).toMatchObject({ status: 400 });
  });

  it('rejects a request that lists a player twice', async () => {
    const { match, host, players } = await createFinishedMatch(server);

    expect(await ratePlayers(host, match, [players[0], players[0]])).toMatchObject({ status: 400 });
  });
});

describe('concurrent ratings', () => {
  it('accepts one of several ratings of a player by the same rater', async () => {
    const { match, host, players } = await createFinishedMatch(server);

    const responses = await Promise.all(
      [1, 2, 3].map((stars) => ratePlayers(host, match, players, { stars })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('keeps every reputation exact when all players of two matches rate at once', async () => {
    const { match: secondMatch, host, players } = await createTestMatch(server, { participantCount: 8 });
    const { match: firstMatch } = await createFinishedMatch(server, { host, players });
    await finishTestMatch(server, secondMatch);
    const users = [host, ...players];

    await Promise.all(
      users.flatMap((rater) => {
        const ratees = users.filter((user) => user !== rater);
        return [
          ratePlayers(rater, firstMatch, ratees, { stars: 5 }),
          ratePlayers(rater, secondMatch, ratees.toReversed(), { stars: 2 }),
        ];
      }),
    );

    for (const user of users) {
      expect(await getAccount(user)).toMatchObject({
        ratingCount: 14,
        reputation: (7 * 5 + 7 * 2 + 15) / 19,
      });
    }
  });
});

describe('GET /matches/:id/ratings', () => {
  it('lists the other players, those of the same side first', async () => {
    const { match, host } = await createFinishedMatch(server);
    const hostSide = match.participants[0].side;

    const { data } = await host.api.get(`/matches/${match.id}/ratings`);

    expect(data.ratees.map(({ side }) => side === hostSide)).toEqual([true, false, false]);
  });

  it('returns the rating that the caller gave', async () => {
    const { match, host, players } = await createFinishedMatch(server, { participantCount: 2 });
    await ratePlayers(host, match, players, { stars: 2, comment: '  <b>Late</b> again ' });

    const { data } = await host.api.get(`/matches/${match.id}/ratings`);

    expect(data.ratees[0].ownRating).toEqual({ stars: 2, comment: '<b>Late</b> again' });
  });

  it('returns no rating by another player', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await ratePlayers(host, match, players);

    const { data } = await players[0].api.get(`/matches/${match.id}/ratings`);

    expect(data.ratees.map(({ ownRating }) => ownRating)).toEqual([null, null, null]);
  });
});
