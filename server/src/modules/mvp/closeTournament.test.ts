import {
  buildResultRequest,
  createDrawnTournament,
  type DrawnTournament,
} from '@cinque/dev/testing/factories/competition';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function postClosure(
  { organizer, tournament }: Pick<DrawnTournament, 'organizer' | 'tournament'>,
  shouldVoidUnplayed?: boolean,
) {
  return organizer.api.post(`/tournaments/${tournament.id}/closure`, { shouldVoidUnplayed });
}

describe('POST /tournaments/:id/closure', () => {
  it('names the winner of the final as champion', async () => {
    const drawn = await createDrawnTournament(server, { format: 'knockout', teamNames: ['A', 'B'] });
    await drawn.playFixture('B', 'A', [1, 1, 4, 3]);

    expect((await postClosure(drawn)).data).toMatchObject({
      status: 'finished',
      championId: drawn.getTeamId('B'),
    });
  });

  it('names the leader of a single table as champion, and publishes the table', async () => {
    const drawn = await createDrawnTournament(server, { teamNames: ['A', 'B'] });
    await drawn.playFixture('B', 'A', [2, 0]);

    expect((await postClosure(drawn)).data).toMatchObject({
      championId: drawn.getTeamId('B'),
      areStandingsPublished: true,
    });
  });

  it.each([
    ['a void final', { format: 'knockout', namedTeamCount: 4 }, 2],
    ['parallel groups', { groupSize: 2, namedTeamCount: 4 }, 2],
    ['a table without a result', { namedTeamCount: 3 }, 0],
  ] as const)('names no champion after %s', async (_description, options, playedCount) => {
    const drawn = await createDrawnTournament(server, options);
    await drawn.playFixtures(playedCount);

    expect((await postClosure(drawn, true)).data).toMatchObject({ status: 'finished', championId: null });
  });

  it('refuses while fixtures are unplayed', async () => {
    const drawn = await createDrawnTournament(server, { namedTeamCount: 3 });
    await drawn.playFixtures(1);

    expect((await postClosure(drawn)).data).toMatchObject({
      code: 'UNPLAYED_FIXTURES',
      details: { unplayedCount: 2 },
    });
  });

  it('voids the unplayed fixtures on request', async () => {
    const drawn = await createDrawnTournament(server, { namedTeamCount: 3 });
    await drawn.playFixtures(1);

    await postClosure(drawn, true);

    expect((await drawn.listFixtures()).map(({ status }) => status)).toEqual(['played', 'void', 'void']);
  });

  it('refuses a player', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, { registeredTeamCount: 2 });

    const response = await postClosure({ tournament, organizer: registeredTeams[0].captain }, true);

    expect(response.data.code).toBe('NOT_ORGANIZER');
  });

  it('refuses before the draw', async () => {
    expect((await postClosure(await createTestTournament(server))).data.code).toBe('TOURNAMENT_NOT_STARTED');
  });

  it('does not restart the vote when it is repeated', async () => {
    const finished = await createFinishedTournament(server);
    server.clock.advanceBy({ hours: 1 });

    expect((await postClosure(finished)).data.finishedAt).toBe(finished.tournament.finishedAt);
    expect(await listNotificationsOfType(server, finished.players[0], 'mvp_voting_opened')).toHaveLength(1);
  });

  it('makes the results final', async () => {
    const drawn = await createDrawnTournament(server, { namedTeamCount: 2 });
    await postClosure(drawn, true);
    const [fixture] = await drawn.listFixtures();

    const response = await drawn.organizer.api.put(
      `/fixtures/${fixture.id}/result`,
      buildResultRequest(fixture, [1, 0]),
    );

    expect(response.data.code).toBe('EVENT_CLOSED');
  });

  it('closes the invite code', async () => {
    const { tournament, organizer } = await createFinishedTournament(server);

    const response = await organizer.api.post('/invite-redemptions', { code: tournament.invite.code });

    expect(response.data.code).toBe('EVENT_CLOSED');
  });
});
