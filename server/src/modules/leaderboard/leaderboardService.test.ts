import { computeReputation, roundReputation } from '@cinque/core';
import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { clearLeaderboard, createRatedUser } from '@cinque/dev/testing/factories/ratings';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { beforeEach, describe, expect, it } from 'vitest';

import { getUserRow, updateUserRow } from '../users/userQueries';
import { compactReputationCounts } from './reputationCounts';

const server = await setUpTestServer();

beforeEach(() => clearLeaderboard(server));

async function getPage(user, params = {}) {
  return (await user.api.get('/leaderboard', { params })).data;
}

async function listRankedIds(user, params = {}) {
  return (await getPage(user, params)).items.map((entry) => entry.user.id);
}

async function getRank(user, params = {}) {
  return (await user.api.get('/me/rank', { params })).data.rank;
}

it.each([
  { starSum: 487, ratingCount: 112 },
  { starSum: 18, ratingCount: 3 },
  { starSum: 788, ratingCount: 195 },
])('rounds the reputation of %j as roundReputation does', async (totals) => {
  const user = await createRatedUser(server, totals);

  expect((await getUserRow(server.database, user.id)).roundedReputation).toBe(
    roundReputation(computeReputation(totals.starSum, totals.ratingCount)),
  );
});

describe('GET /leaderboard', () => {
  it('orders by reputation, not by the plain mean', async () => {
    const newcomer = await createRatedUser(server, { starSum: 25, ratingCount: 5 });
    const regular = await createRatedUser(server, { starSum: 90, ratingCount: 20 });

    expect(await listRankedIds(regular)).toEqual([regular.id, newcomer.id]);
  });

  it('orders equal reputations by rating count', async () => {
    const newcomer = await createRatedUser(server, { starSum: 25, ratingCount: 5 });
    const regular = await createRatedUser(server, { starSum: 65, ratingCount: 15 });

    expect(await listRankedIds(regular)).toEqual([regular.id, newcomer.id]);
  });

  it('orders reputations that are equal to two decimals by rating count', async () => {
    const newcomer = await createRatedUser(server, { starSum: 30, ratingCount: 6 });
    const regular = await createRatedUser(server, { starSum: 169, ratingCount: 40 });

    expect(await listRankedIds(regular)).toEqual([regular.id, newcomer.id]);
    expect(await getRank(newcomer)).toBe(2);
  });

  it.each([
    ['a player with 4 ratings', { starSum: 20, ratingCount: 4 }],
    ['a deleted account', { displayName: '' }],
    ['a suspended account', { suspendedAt: new Date() }],
  ])('omits %s', async (_description, changes) => {
    const viewer = await createRatedUser(server);
    await updateUserRow(server.database, (await createRatedUser(server)).id, changes);

    expect(await listRankedIds(viewer)).toEqual([viewer.id]);
  });

  it('selects the players of a sport', async () => {
    await createRatedUser(server, { sports: ['football'] });
    const player = await createRatedUser(server, { sports: ['football', 'basketball'] });

    expect(await listRankedIds(player, { sport: 'basketball' })).toEqual([player.id]);
  });

  it.each([
    [1, 1],
    [25, 2],
    [50, 3],
  ])('within %i km of Bologna finds %i of the players', async (radiusKm, expectedCount) => {
    const { bologna, casalecchio, modena, rome } = CITY_IDS;
    const users = await Promise.all(
      [bologna, casalecchio, modena, rome, null].map((homeCityId, index) =>
        createRatedUser(server, { homeCityId, starSum: 45 - index }),
      ),
    );

    const rankedIds = await listRankedIds(users[0], { cityId: bologna, radiusKm });

    expect(rankedIds).toEqual(users.slice(0, expectedCount).map(({ id }) => id));
  });

  it('continues the ranks on the next page within a tie', async () => {
    const users = await Promise.all(Array.from({ length: 3 }, () => createRatedUser(server)));

    const firstPage = await getPage(users[0], { limit: 2 });
    const secondPage = await getPage(users[0], { limit: 2, cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ items: [{ rank: 3 }], nextCursor: null });
    expect([...firstPage.items, ...secondPage.items]).toEqual((await getPage(users[0])).items);
  });

  it.each([
    [{ cursor: 'abc' }, 'VALIDATION_FAILED'],
    [{ sport: 'chess' }, 'VALIDATION_FAILED'],
    [{ cityId: 2 ** 31 }, 'VALIDATION_FAILED'],
    [{ cityId: 1 }, 'CITY_NOT_FOUND'],
  ])('answers %j with %s', async (params, expectedCode) => {
    expect((await getPage(await createRatedUser(server), params)).code).toBe(expectedCode);
  });
});

describe('GET /me/rank', () => {
  it('agrees with the list, also within a tie', async () => {
    const users = await Promise.all([45, 40, 40, 30].map((starSum) => createRatedUser(server, { starSum })));
    const rankedIds = await listRankedIds(users[0]);

    const ranks = await Promise.all(users.map((user) => getRank(user)));

    expect(ranks).toEqual(users.map(({ id }) => rankedIds.indexOf(id) + 1));
  });

  it('counts only the players who pass the filter', async () => {
    await createRatedUser(server, { starSum: 50, homeCityId: CITY_IDS.rome });
    const user = await createRatedUser(server, { homeCityId: CITY_IDS.bologna });

    expect(await getRank(user, { cityId: CITY_IDS.bologna })).toBe(1);
  });

  it('counts only the players of the sport', async () => {
    await createRatedUser(server, { starSum: 50, sports: ['football'] });
    await createRatedUser(server, { starSum: 50, sports: ['football', 'basketball'] });
    const user = await createRatedUser(server, { starSum: 40, sports: ['basketball'] });

    expect(await getRank(user, { sport: 'basketball' })).toBe(2);
  });

  it('counts a player with a home city and one without once each', async () => {
    await createRatedUser(server, { starSum: 50, homeCityId: CITY_IDS.rome });
    await createRatedUser(server, { starSum: 50, homeCityId: null });

    expect(await getRank(await createRatedUser(server, { starSum: 40 }))).toBe(3);
  });

  it.each([
    ['drops below the caller', { starSum: 30 }],
    ['moves away', { homeCityId: CITY_IDS.rome }],
    ['is deleted', { displayName: '' }],
    ['is suspended', { suspendedAt: new Date() }],
  ])('improves when the player above %s', async (_description, changes) => {
    const leader = await createRatedUser(server, { starSum: 50, homeCityId: CITY_IDS.bologna });
    const user = await createRatedUser(server, { starSum: 40, homeCityId: CITY_IDS.bologna });
    expect(await getRank(user, { cityId: CITY_IDS.bologna })).toBe(2);

    await updateUserRow(server.database, leader.id, changes);

    expect(await getRank(user, { cityId: CITY_IDS.bologna })).toBe(1);
  });

  it('stays the same when the counts are compacted to one row per reputation', async () => {
    const users = await Promise.all(
      [50, 50, 40].map((starSum) => createRatedUser(server, { starSum, homeCityId: null })),
    );

    await compactReputationCounts(server.database);

    expect(await server.database.selectFrom('reputationCounts').selectAll().execute()).toHaveLength(2);
    expect(await getRank(users[2])).toBe(3);
  });

  it('is null below 5 ratings', async () => {
    expect(await getRank(await createRatedUser(server, { starSum: 20, ratingCount: 4 }))).toBeNull();
  });

  it('is null if the filter excludes the caller', async () => {
    expect(await getRank(await createRatedUser(server), { cityId: CITY_IDS.rome })).toBeNull();
  });
});
