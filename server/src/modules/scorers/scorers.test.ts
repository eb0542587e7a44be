import type { ScorerEntry } from '@cinque/core';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import type { TestTournamentOptions } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function setUpTournament(options: TestTournamentOptions = {}) {
  const drawn = await createDrawnTournament(server, { registeredTeamCount: 2, legCount: 2, ...options });
  const { api } = drawn.organizer;

  /** Enters `result`, and gives the captain of each side the goals in `captainGoals`. */
  async function enterResult(
    fixtureIndex: number,
    result: Parameters<typeof buildResultRequest>[1],
    captainGoals?: Partial<ScorerEntry>[],
  ) {
    const fixture = (await drawn.listFixtures())[fixtureIndex];
    const scorers = captainGoals?.map((entry) => ({
      userId: drawn.tournament.teams.find(({ id }) => id === fixture[`team${entry.side}Id`]).captainId,
      ...entry,
    }));
    return api.put(`/fixtures/${fixture.id}/result`, {
      ...buildResultRequest(fixture, result),
      scorers,
      clearedFixtureIds: drawn.fixtures.map(({ id }) => id),
    });
  }

  async function listScorers(fixtureIndex: number) {
    return (await api.get(`/fixtures/${drawn.fixtures[fixtureIndex].id}/scorers`)).data;
  }
  return { ...drawn, enterResult, listScorers };
}

describe('scorers in PUT /fixtures/:id/result', () => {
  it('accepts fewer goals than the score', async () => {
    const { enterResult, listScorers } = await setUpTournament();

    await enterResult(0, [3, 1], [{ side: 'A', goalCount: 2 }]);

    expect(await listScorers(0)).toMatchObject([{ side: 'A', goalCount: 2 }]);
  });

  it('refuses more goals than the score, and stores no result', async () => {
    const { enterResult, listFixtures } = await setUpTournament();

    const response = await enterResult(0, [3, 1], [{ side: 'B', goalCount: 2 }]);

    expect(response.data.code).toBe('SCORERS_EXCEED_SCORE');
    expect((await listFixtures())[0].status).toBe('pending');
  });

  it('refuses a scorer for the opposing side', async () => {
    const { enterResult, tournament, fixtures } = await setUpTournament();
    const userId = tournament.teams.find(({ id }) => id === fixtures[0].teamBId).captainId;

    const response = await enterResult(0, [1, 0], [{ userId, side: 'A', goalCount: 1 }]);

    expect(response.data.code).toBe('SCORER_NOT_IN_SQUAD');
  });

  it('refuses a scorer who is listed twice', async () => {
    const { enterResult } = await setUpTournament();
    const entry = { side: 'A', goalCount: 1 } as const;

    expect((await enterResult(0, [2, 0], [entry, entry])).data.code).toBe('VALIDATION_FAILED');
  });

  it('refuses scorers in a sport without goals', async () => {
    const { enterResult } = await setUpTournament({ sport: 'volleyball' });

    expect((await enterResult(0, [3, 0], [{ side: 'A', goalCount: 1 }])).data.code).toBe(
      'SCORERS_NOT_SUPPORTED',
    );
  });

  it('adds scorers to a result that is already stored', async () => {
    const { enterResult, listScorers } = await setUpTournament();
    await enterResult(0, [1, 0]);

    await enterResult(0, [1, 0], [{ side: 'A', goalCount: 1 }]);

    expect(await listScorers(0)).toHaveLength(1);
  });

  it('keeps only the scorers that a corrected score still covers', async () => {
    const { enterResult, listScorers } = await setUpTournament();
    await enterResult(
      0,
      [3, 1],
      [
        { side: 'A', goalCount: 3 },
        { side: 'B', goalCount: 1 },
      ],
    );

    await enterResult(0, [2, 1]);

    expect(await listScorers(0)).toMatchObject([{ side: 'B', goalCount: 1 }]);
  });

  it('deletes the scorers when the result becomes a forfeit', async () => {
    const { enterResult, listScorers } = await setUpTournament();
    await enterResult(0, [1, 0], [{ side: 'A', goalCount: 1 }]);

    await enterResult(0, { status: 'forfeit', forfeitedBy: 'B' });

    expect(await listScorers(0)).toEqual([]);
  });

  it('deletes the scorers of a final that a corrected semi-final clears', async () => {
    const { enterResult, listScorers, playFixtures } = await setUpTournament({
      format: 'knockout',
      legCount: 1,
      registeredTeamCount: 4,
    });
    await playFixtures(2);
    expect((await enterResult(2, [0, 1], [{ side: 'B', goalCount: 1 }])).status).toBe(200);

    await enterResult(0, [0, 5]);

    expect(await listScorers(2)).toEqual([]);
  });
});

describe('GET /tournaments/:id/scorers', () => {
  it('ranks players by their goals in all fixtures', async () => {
    const { enterResult, organizer, tournament, fixtures } = await setUpTournament();
    await enterResult(
      0,
      [2, 3],
      [
        { side: 'A', goalCount: 2 },
        { side: 'B', goalCount: 3 },
      ],
    );
    await enterResult(1, [0, 2], [{ side: 'B', goalCount: 2 }]);

    const response = await organizer.api.get(`/tournaments/${tournament.id}/scorers`);

    expect(response.data).toMatchObject([
      { teamId: fixtures[0].teamAId, goalCount: 4 },
      { teamId: fixtures[0].teamBId, goalCount: 3 },
    ]);
  });

  it('hides the scorers of a private tournament', async () => {
    const { tournament, fixtures } = await setUpTournament({ visibility: 'private' });
    const { api } = await createTestUser(server);

    expect((await api.get(`/tournaments/${tournament.id}/scorers`)).status).toBe(404);
    expect((await api.get(`/fixtures/${fixtures[0].id}/scorers`)).status).toBe(404);
  });
});
