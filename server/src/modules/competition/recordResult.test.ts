import { isTeamFixture } from '@cinque/core';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function putResult(user, fixture, result, overrides = {}) {
  return user.api.put(`/fixtures/${fixture.id}/result`, {
    ...buildResultRequest(fixture, result),
    ...overrides,
  });
}

async function getTableRows(user, tournament) {
  return (await user.api.get(`/tournaments/${tournament.id}/standings`)).data.groups[0].rows;
}

describe('a group result', () => {
  it.each([
    { result: [2, 1], expectedRow: { played: 1, goalsFor: 2, points: 3 } },
    {
      result: { status: 'forfeit', forfeitedBy: 'B' },
      expectedRow: { goalsFor: 3, goalsAgainst: 0, points: 3 },
    },
    { result: { status: 'double_forfeit' }, expectedRow: { lost: 1, goalsFor: 0, points: 0 } },
    { result: { status: 'void' }, expectedRow: { played: 0, points: 0 } },
  ])('$result gives the leader $expectedRow', async ({ result, expectedRow }) => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });

    await putResult(organizer, fixtures[0], result);

    const { groups } = (await organizer.api.get(`/tournaments/${tournament.id}/standings`)).data;
    expect(groups).toMatchObject([{ settledCount: 1, rows: [expectedRow, {}] }]);
  });

  it('leaves the table when it is removed', async () => {
    const { tournament, organizer, getFixture, playFixture } = await createDrawnTournament(server, {
      teamNames: [...'AB'],
    });
    await playFixture('A', 'B', [2, 1]);

    await putResult(organizer, await getFixture('A', 'B'), { status: 'pending' });

    expect(await getTableRows(organizer, tournament)).toMatchObject([{ played: 0 }, { played: 0 }]);
  });

  it('keeps its position in the form when it is corrected', async () => {
    const { tournament, organizer, getTeamId, playFixtures, listFixtures } = await createDrawnTournament(
      server,
      { teamNames: [...'ABCD'] },
    );
    const teamId = getTeamId('A');
    await playFixtures();
    const fixture = (await listFixtures()).find((other) => other.round === 2 && isTeamFixture(other, teamId));

    await putResult(organizer, fixture, [1, 1]);

    expect((await getTableRows(organizer, tournament))[0]).toMatchObject({
      teamId,
      form: ['won', 'drawn', 'won'],
    });
  });

  it('is accepted while an earlier round is unplayed', async () => {
    const { organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 4 });

    const response = await putResult(organizer, fixtures.at(-1), [1, 0]);

    expect(response.data.changes.fixtures).toMatchObject([{ round: 3, status: 'played' }]);
  });

  it.each([-1, 1.5, 200, '2', null])('is refused with the score %j', async (scoreA) => {
    const { organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });

    const response = await putResult(organizer, fixtures[0], [0, 0], {
      result: { status: 'played', scoreA, scoreB: 0 },
    });

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'result.scoreA' } } });
  });

  it('emits only the fixture that changed', async () => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 8 });
    const { socket, reply } = await subscribeToRoom(server, await createTestUser(server), {
      topic: 'schedule',
      id: tournament.id,
    });
    const events = collectEvents(socket, 'fixtures.changed');

    await putResult(organizer, fixtures[5], [1, 0]);

    await expect
      .poll(() => events.at(-1))
      .toMatchObject({ version: reply.data.version + 1, fixtures: [{ id: fixtures[5].id }] });
  });

  it('keeps firstResultAt through a correction', async () => {
    const { fixtures, playFixture } = await createDrawnTournament(server, { teamNames: [...'AB'] });
    const query = server.database
      .selectFrom('fixtures')
      .select('firstResultAt')
      .where('id', '=', fixtures[0].id);
    await playFixture('A', 'B', [2, 1]);
    const { firstResultAt } = await query.executeTakeFirstOrThrow();
    server.clock.setTime(addDays(firstResultAt, 3));

    await playFixture('A', 'B', [3, 1]);

    expect((await query.executeTakeFirstOrThrow()).firstResultAt.getTime()).toBe(firstResultAt.getTime());
  });
});

describe('concurrent and repeated writes', () => {
  it('puts two simultaneous results in the table', async () => {
    const coOrganizer = await createTestUser(server);
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, {
      namedTeamCount: 4,
      coOrganizers: [coOrganizer],
    });

    await Promise.all([
      putResult(organizer, fixtures[0], [2, 0]),
      putResult(coOrganizer, fixtures[1], [1, 1]),
    ]);

    expect((await getTableRows(organizer, tournament)).map((row) => row.points)).toEqual([3, 1, 1, 0]);
  });

  it('accepts one of two simultaneous results for one fixture', async () => {
    const { organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });

    const responses = await Promise.all([
      putResult(organizer, fixtures[0], [2, 0]),
      putResult(organizer, fixtures[0], [1, 1]),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('answers a stale write with the stored result', async () => {
    const { organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
    await putResult(organizer, fixtures[0], [2, 0]);

    const response = await putResult(organizer, fixtures[0], [1, 1]);

    expect(response.data).toMatchObject({
      code: 'RESULT_CONFLICT',
      details: { fixture: { scoreA: 2, scoreB: 0 } },
    });
  });

  it('accepts a stale write of the same result', async () => {
    const { organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
    await putResult(organizer, fixtures[0], [2, 0]);

    const response = await putResult(organizer, fixtures[0], [2, 0]);

    expect(response).toMatchObject({ status: 200, data: { changes: { fixtures: [] } } });
  });

  it('does not apply a retried request over a later correction', async () => {
    const { organizer, fixtures, listFixtures, playFixture } = await createDrawnTournament(server, {
      teamNames: [...'AB'],
    });
    const request = buildResultRequest(fixtures[0], [2, 0]);
    await putResult(organizer, fixtures[0], [2, 0], request);
    await playFixture('A', 'B', [5, 5]);

    const response = await putResult(organizer, fixtures[0], [2, 0], request);

    expect(response.status).toBe(200);
    expect(await listFixtures()).toMatchObject([{ scoreA: 5, scoreB: 5 }]);
  });

  it('accepts the retry of a saved result after the tournament has closed', async () => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
    const request = buildResultRequest(fixtures[0], [2, 0]);
    await putResult(organizer, fixtures[0], [2, 0], request);
    const closure = await organizer.api.post(`/tournaments/${tournament.id}/closure`, {
      shouldVoidUnplayed: false,
    });

    const retry = await putResult(organizer, fixtures[0], [2, 0], request);

    expect(closure.data.status).toBe('finished');
    expect(retry).toMatchObject({ status: 200, data: { changes: { fixtures: [{ scoreA: 2 }] } } });
  });

  it('accepts a write that replaces one whose reply was lost', async () => {
    const { organizer, fixtures, listFixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
    const lostRequest = buildResultRequest(fixtures[0], [2, 0]);
    await putResult(organizer, fixtures[0], [2, 0], lostRequest);

    await putResult(organizer, fixtures[0], [3, 0], { replacedKeys: [lostRequest.idempotencyKey] });

    expect(await listFixtures()).toMatchObject([{ scoreA: 3 }]);
  });

  it('reports a conflict when a correction changed the teams of the fixture', async () => {
    const { organizer, getFixture, playFixture } = await createDrawnTournament(server, {
      format: 'knockout',
      teamNames: [...'ABC'],
    });
    await playFixture('B', 'C', [1, 0]);
    const final = await getFixture('A', 'B');
    await playFixture('B', 'C', [0, 1]);

    const response = await putResult(organizer, final, [2, 0]);

    expect(response.data.code).toBe('RESULT_CONFLICT');
  });
});

describe('a knockout result', () => {
  /** Plays eight teams to the end. A beats H, D and B; D beats E. */
  async function createFinishedKnockout() {
    const drawn = await createDrawnTournament(server, { format: 'knockout', teamNames: [...'ABCDEFGH'] });
    await drawn.playFixtures();
    const dependentIds = [(await drawn.getFixture('A', 'D')).id, (await drawn.getFixture('A', 'B')).id];
    return { ...drawn, quarterFinal: await drawn.getFixture('A', 'H'), dependentIds };
  }

  it.each([
    { format: 'knockout', score: [2, 2], code: 'PENALTY_WINNER_REQUIRED' },
    { format: 'knockout', score: [2, 2, 4, 4], code: 'PENALTY_WINNER_REQUIRED' },
    { format: 'knockout', score: [3, 2, 4, 5], code: 'PENALTIES_NOT_ALLOWED' },
    { format: 'groups', score: [2, 2, 4, 5], code: 'PENALTIES_NOT_ALLOWED' },
  ])('$score in the $format format is refused with $code', async ({ format, score, code }) => {
    const { organizer, fixtures } = await createDrawnTournament(server, { format, namedTeamCount: 2 });

    expect(await putResult(organizer, fixtures[0], score)).toMatchObject({ status: 400, data: { code } });
  });

  it('advances the winner of the shoot-out', async () => {
    const { getTeamId, listFixtures, playFixture } = await createDrawnTournament(server, {
      format: 'knockout',
      teamNames: [...'ABC'],
    });

    await playFixture('B', 'C', [2, 2, 3, 4]);

    expect((await listFixtures()).at(-1).teamBId).toBe(getTeamId('C'));
  });

  it('is refused before both teams are known', async () => {
    const { organizer, fixtures } = await createDrawnTournament(server, {
      format: 'knockout',
      namedTeamCount: 3,
    });

    expect((await putResult(organizer, fixtures.at(-1), [1, 0])).data.code).toBe('FIXTURE_TEAMS_UNKNOWN');
  });

  it('lists the dependent results and changes nothing when a quarter-final gets another winner', async () => {
    const { organizer, quarterFinal, dependentIds, listFixtures } = await createFinishedKnockout();
    const fixturesBefore = await listFixtures();

    const response = await putResult(organizer, quarterFinal, [0, 1]);

    expect(response.data).toMatchObject({
      code: 'RESULTS_WOULD_BE_CLEARED',
      details: { fixtureIds: dependentIds },
    });
    expect(await listFixtures()).toEqual(fixturesBefore);
  });

  it('clears only the dependent results after consent', async () => {
    const { organizer, quarterFinal, dependentIds, listFixtures } = await createFinishedKnockout();

    await putResult(organizer, quarterFinal, [0, 1], { clearedFixtureIds: dependentIds });

    const pendingFixtures = (await listFixtures()).filter(({ status }) => status === 'pending');
    expect(pendingFixtures.map(({ id }) => id)).toEqual(dependentIds);
  });

  it('asks again when the consent omits a dependent result', async () => {
    const { organizer, quarterFinal, dependentIds } = await createFinishedKnockout();

    const response = await putResult(organizer, quarterFinal, [0, 1], {
      clearedFixtureIds: dependentIds.slice(0, 1),
    });

    expect(response.data.code).toBe('RESULTS_WOULD_BE_CLEARED');
  });

  it('changes no other fixture when a correction keeps the winner', async () => {
    const { organizer, quarterFinal } = await createFinishedKnockout();

    const response = await putResult(organizer, quarterFinal, [9, 0]);

    expect(response.data.changes.fixtures).toMatchObject([{ id: quarterFinal.id, scoreA: 9 }]);
  });
});
