import { randomUUID } from 'node:crypto';

import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { buildRatingsRequest, createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { runInTransaction } from '../../database/transaction';
import { leaveTeam } from '../teams/rosterService';
import { replaceSquad } from '../tournaments/squadQueries';
import { updateUserRow } from '../users/userQueries';

const server = await setUpTestServer();

describe('a casual match', () => {
  async function createMatchWithNoShow() {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    await finishTestMatch(server, match, { noShowIds: [match.participants[1].id] });
    return { match, host, noShow: players[0] };
  }

  it('cannot be rated before it is finished', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    expect((await ratePlayers(host, match, players)).data.code).toBe('RATING_NOT_OPEN');
  });

  it.each([
    ['public', 'NOT_RATER'],
    ['private', 'MATCH_NOT_FOUND'],
  ])('that is %s refuses a non-participant with %s', async (visibility, expectedCode) => {
    const { match, players } = await createFinishedMatch(server, { visibility });

    expect((await ratePlayers(await createTestUser(server), match, players)).data.code).toBe(expectedCode);
  });

  it('refuses a rating of a non-participant', async () => {
    const { match, host } = await createFinishedMatch(server);

    expect((await ratePlayers(host, match, [await createTestUser(server)])).data.code).toBe('NOT_RATEE');
  });

  it('refuses a rating by a no-show', async () => {
    const { match, host, noShow } = await createMatchWithNoShow();

    expect((await ratePlayers(noShow, match, [host])).data.code).toBe('NOT_RATER');
  });

  it('refuses a rating of a no-show', async () => {
    const { match, host, noShow } = await createMatchWithNoShow();

    expect((await ratePlayers(host, match, [noShow])).data.code).toBe('NOT_RATEE');
  });

  it('refuses a rating of a deleted account', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await updateUserRow(server.database, players[0].id, { displayName: '' });

    expect((await ratePlayers(host, match, [players[0]])).data.code).toBe('NOT_RATEE');
  });

  it('does not list a guest', async () => {
    const { match, host } = await createTestMatch(server);
    await host.api.post(`/matches/${match.id}/guests`, { name: 'Fede', idempotencyKey: randomUUID() });
    const { participants } = await finishTestMatch(server, match);

    const { data } = await host.api.get(`/matches/${match.id}/ratings`);

    expect(participants).toHaveLength(2);
    expect(data.ratees).toEqual([]);
  });
});

describe('a fixture', () => {
  async function createLeague(options = {}) {
    const league = await createDrawnTournament(server, {
      format: 'groups',
      registeredTeamCount: 3,
      ...options,
    });
    const teamNames = league.registeredTeams.slice(0, 2).map(({ team }) => team.name);
    const fixture = await league.getFixture(...teamNames);
    return {
      fixture,
      league,
      organizer: league.organizer,
      captains: league.registeredTeams.map(({ captain }) => captain),
      enterScore: (score) => league.playFixture(...teamNames, score),
      ratePlayer: (rater, ratee) =>
        rater.api.post(`/fixtures/${fixture.id}/ratings`, buildRatingsRequest([ratee])),
    };
  }

  it('lets a player rate an opponent', async () => {
    const { captains, enterScore, ratePlayer } = await createLeague();
    await enterScore([2, 1]);

    await ratePlayer(captains[0], captains[1]);

    expect((await captains[1].api.get('/me')).data.ratingCount).toBe(1);
  });

  it('refuses a player of a third squad', async () => {
    const { captains, enterScore, ratePlayer } = await createLeague();
    await enterScore([2, 1]);

    expect((await ratePlayer(captains[2], captains[0])).data.code).toBe('NOT_RATER');
  });

  it('of a private tournament is missing for a non-participant', async () => {
    const { captains, enterScore, ratePlayer } = await createLeague({ visibility: 'private' });
    await enterScore([2, 1]);

    expect((await ratePlayer(await createTestUser(server), captains[0])).data.code).toBe('FIXTURE_NOT_FOUND');
  });

  it('cannot be rated after a forfeit', async () => {
    const { fixture, organizer, captains, ratePlayer } = await createLeague();
    const request = buildResultRequest(fixture, { status: 'forfeit', forfeitedBy: 'A' });

    const { status } = await organizer.api.put(`/fixtures/${fixture.id}/result`, request);

    expect(status).toBe(200);
    expect((await ratePlayer(captains[0], captains[1])).data.code).toBe('RATING_NOT_OPEN');
  });

  it('refuses a player who joined the squad after the result, also after a correction', async () => {
    const { league, captains, enterScore, ratePlayer } = await createLeague();
    const newcomer = await createTestUser(server);
    const registrationId = league.getTeamId(league.registeredTeams[0].team.name);
    await enterScore([2, 1]);

    await replaceSquad(server.database, { tournamentId: league.tournament.id, registrationId }, [
      captains[0].id,
      newcomer.id,
    ]);
    await enterScore([3, 1]);

    expect((await ratePlayer(newcomer, captains[1])).data.code).toBe('NOT_RATER');
  });

  it('accepts a player who has since left the team, also in a private tournament', async () => {
    const { league, captains, enterScore, ratePlayer } = await createLeague({ visibility: 'private' });
    const { team, members } = league.registeredTeams[0];
    await enterScore([2, 1]);

    await runInTransaction(server.context, (transaction) =>
      leaveTeam(transaction, { userId: members[0].id, teamId: team.id }),
    );

    expect((await ratePlayer(members[0], captains[1])).status).toBe(201);
  });

  it('starts its window at the real result, not at an earlier one that was removed', async () => {
    const { league, fixture, organizer, captains, enterScore, ratePlayer } = await createLeague();
    await enterScore([2, 1]);
    const playedFixture = (await league.listFixtures()).find(({ id }) => id === fixture.id);
    await organizer.api.put(
      `/fixtures/${fixture.id}/result`,
      buildResultRequest(playedFixture, { status: 'pending' }),
    );
    server.clock.advanceBy({ days: 14 });

    await enterScore([3, 1]);

    expect((await ratePlayer(captains[0], captains[1])).status).toBe(201);
  });

  it('keeps its window when the score is corrected', async () => {
    const { captains, enterScore, ratePlayer } = await createLeague();
    await enterScore([2, 1]);
    server.clock.advanceBy({ hours: 168 });

    await enterScore([3, 1]);

    expect((await ratePlayer(captains[0], captains[1])).data.code).toBe('RATING_CLOSED');
  });
});
