import { listDecidableTies } from '@cinque/core';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** One group of A to D whose top two play the final. A, B and C finish level on every count. */
async function createTiedGroup() {
  const drawn = await createDrawnTournament(server, { format: 'mixed', teamNames: [...'ABCD'] });
  const { tournament, organizer, getTeamId } = drawn;
  for (const [winner, loser] of ['AB', 'BC', 'CA', 'AD', 'BD', 'CD']) {
    await drawn.playFixture(winner, loser, [loser === 'D' ? 2 : 1, 0]);
  }
  return {
    ...drawn,
    decideTie: (order: string) =>
      organizer.api.post(`/tournaments/${tournament.id}/tie-decisions`, {
        teamIds: [...order].map(getTeamId),
      }),
    confirmQualifiers: (names: string) =>
      organizer.api.put(`/tournaments/${tournament.id}/qualifiers`, { teamIds: [...names].map(getTeamId) }),
  };
}

describe('an unbroken tie', () => {
  it('is offered to the organizer in seed order', async () => {
    const { tournament, organizer, getTeamId } = await createTiedGroup();

    const { groups } = (await organizer.api.get(`/tournaments/${tournament.id}/standings`)).data;

    expect(listDecidableTies(groups[0])).toEqual([{ rule: 'seed', teamIds: [...'ABC'].map(getTeamId) }]);
  });

  it('takes the order of the latest decision', async () => {
    const { decideTie, getTeamId } = await createTiedGroup();
    await decideTie('BAC');

    const response = await decideTie('CAB');

    expect(response.data.standings.groups[0].rows.map((row) => row.teamId)).toEqual(
      [...'CABD'].map(getTeamId),
    );
  });

  it.each(['AB', 'DAB', 'AAB'])('refuses a decision about %s', async (order) => {
    const { decideTie } = await createTiedGroup();

    expect((await decideTie(order)).data.code).toBe('TEAM_LIST_OUTDATED');
  });

  it('asks before a decision clears a knockout result', async () => {
    const { decideTie, confirmQualifiers, playFixtures } = await createTiedGroup();
    await confirmQualifiers('AB');
    await playFixtures();

    expect((await decideTie('CAB')).data.code).toBe('RESULTS_WOULD_BE_CLEARED');
  });
});

describe('a tie between runners-up for the last qualifying slot', () => {
  /** Plays two groups of two, in which D loses 1-0 and C by `score`, then ranks C above D. */
  async function decideRunnersUp(score: [number, number]) {
    const { tournament, organizer, playFixture, getTeamId } = await createDrawnTournament(server, {
      format: 'mixed',
      teamNames: [...'ABCD'],
      groupSize: 2,
      advancePerGroup: 1,
      bestNextPlacedCount: 1,
    });
    await playFixture('A', 'D', [1, 0]);
    await playFixture('B', 'C', score);
    const response = await organizer.api.post(`/tournaments/${tournament.id}/tie-decisions`, {
      teamIds: [...'CD'].map(getTeamId),
    });
    return { response, getTeamId };
  }

  it("is settled by the organizer's decision", async () => {
    const { response, getTeamId } = await decideRunnersUp([1, 0]);

    expect(response.data.standings.unconfirmedQualifiers.at(-1).teamId).toBe(getTeamId('C'));
  });

  it('takes no decision when the records differ', async () => {
    const { response } = await decideRunnersUp([2, 0]);

    expect(response.data.code).toBe('TEAM_LIST_OUTDATED');
  });
});

describe('PUT /tournaments/:id/qualifiers', () => {
  it('fills the bracket', async () => {
    const { confirmQualifiers, getTeamId } = await createTiedGroup();

    const response = await confirmQualifiers('AB');

    expect(response.data.changes.fixtures).toMatchObject([
      { stage: 'knockout', teamAId: getTeamId('A'), teamBId: getTeamId('B') },
    ]);
  });

  it('refuses qualifiers that the tables no longer give', async () => {
    const { confirmQualifiers, decideTie } = await createTiedGroup();
    await decideTie('CAB');

    expect((await confirmQualifiers('AB')).data.code).toBe('TEAM_LIST_OUTDATED');
  });

  it('is refused while a group fixture is pending', async () => {
    const { tournament, organizer } = await createDrawnTournament(server, {
      format: 'mixed',
      namedTeamCount: 4,
    });

    const response = await organizer.api.put(`/tournaments/${tournament.id}/qualifiers`, { teamIds: [] });

    expect(response.data.code).toBe('GROUP_STAGE_UNFINISHED');
  });

  it('is revoked when a group result is removed', async () => {
    const { organizer, confirmQualifiers, getFixture, listFixtures } = await createTiedGroup();
    await confirmQualifiers('AB');
    const fixture = await getFixture('C', 'D');

    await organizer.api.put(
      `/fixtures/${fixture.id}/result`,
      buildResultRequest(fixture, { status: 'pending' }),
    );

    expect((await listFixtures()).at(-1)).toMatchObject({ teamAId: null, teamBId: null });
  });
});
