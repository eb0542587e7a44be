import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import type { Fixture } from '@cinque/core';

import { buildResultRequest, type DrawnTournament } from '../factories/competition';
import { buildRatingsRequest } from '../factories/ratings';
import { buildLeagueSettings, buildOneDaySettings, createScheduledTournament } from '../factories/timetables';
import type { TestUser } from '../factories/users';
import type { TestServer } from '../testServer';
import { defineRows, type Scenario } from './accessRows';
import { buildPhotoInput, defineSubscriptionRow, THREAD_ROWS } from './sharedRows';

interface CompetitionScenario extends Scenario, DrawnTournament {
  teammate: TestUser;
  fixture: Fixture;
  teamIds: string[];
}

/** The owner is the organizer, and the member is the captain of the first team. */
async function createCompetition(
  server: TestServer,
  options: Parameters<typeof createScheduledTournament>[1] = {},
): Promise<CompetitionScenario> {
  const drawn = await createScheduledTournament(server, {
    visibility: 'private',
    registeredTeamCount: 1,
    namedTeamCount: 1,
    ...options,
  });
  const [registration] = drawn.registeredTeams;
  const [fixture] = drawn.fixtures;
  const teammate = registration?.members[0];
  assert(registration && fixture && teammate, 'tournament lacks a registered squad or a fixture');
  return {
    ...drawn,
    member: registration.captain,
    owner: drawn.organizer,
    teammate,
    fixture,
    teamIds: drawn.tournament.teams.map((team) => team.id),
    params: { id: drawn.tournament.id },
  };
}

async function createFixture(server: TestServer): Promise<CompetitionScenario> {
  const scenario = await createCompetition(server);
  return { ...scenario, params: { id: scenario.fixture.id } };
}

async function createTiedGroup(server: TestServer): Promise<CompetitionScenario> {
  const scenario = await createCompetition(server, { format: 'mixed', namedTeamCount: 2 });
  for (const fixture of scenario.fixtures.filter(({ teamAId }) => teamAId !== null)) {
    await scenario.owner.api.put(`/fixtures/${fixture.id}/result`, buildResultRequest(fixture, [1, 1]));
  }
  return scenario;
}

async function createClosedCompetition(server: TestServer): Promise<CompetitionScenario> {
  const scenario = await createCompetition(server);
  await scenario.playFixtures();
  await scenario.owner.api.post(`/tournaments/${scenario.tournament.id}/closure`);
  return scenario;
}

export const COMPETITION_ROWS = [
  ...defineRows('a running private tournament with unpublished standings', createCompetition, [
    ['GET /tournaments/:id/schedule', [401, 404, 200, 200]],
    ['GET /tournaments/:id/standings', [401, 404, 403, 200]],
    ['GET /tournaments/:id/scorers', [401, 404, 200, 200]],
    ['GET /tournaments/:id/timetable', [401, 404, 403, 200]],
    ['GET /tournaments/:id/photos', [401, 404, 200, 200], () => ({ cursor: 9, query: { limit: 10 } })],
    ['GET /live/:id', [404, 404, 404, 404]],
    ['GET /live/:id/version', [404, 404, 404, 404]],
    defineSubscriptionRow('schedule', [401, 404, 200, 200]),
    defineSubscriptionRow('standing', [401, 404, 403, 200]),
    ['POST /tournaments/:id/standings/publication', [401, 404, 403, 200]],
    [
      'PUT /tournaments/:id/draw',
      [401, 404, 403, 200],
      ({ teamIds }) => ({ body: { teamIds: teamIds.toReversed() } }),
    ],
    ['DELETE /tournaments/:id/draw', [401, 404, 403, 200]],
    [
      'POST /tournaments/:id/withdrawals',
      [401, 404, 403, 200],
      ({ teamIds }) => ({ body: { teamId: teamIds[1], mode: 'forfeit', clearedFixtureIds: [] } }),
    ],
    [
      'POST /tournaments/:id/replacements',
      [401, 404, 403, 200],
      ({ teamIds }) => ({
        body: { teamId: teamIds[1], replacement: { name: 'Reno' }, clearedFixtureIds: [] },
      }),
    ],
    ['PUT /tournaments/:id/replacement-registration', [401, 404, 403, 200]],
    ['DELETE /tournaments/:id/replacement-registration', [401, 404, 403, 200]],
    [
      'PUT /tournaments/:id/timetable',
      [401, 404, 403, 200],
      ({ tournament }) => ({ body: buildOneDaySettings(tournament) }),
    ],
    [
      'POST /tournaments/:id/delays',
      [401, 404, 403, 200],
      () => ({ body: { idempotencyKey: randomUUID(), minutes: 15, scope: 'all' } }),
    ],
    ['POST /tournaments/:id/closure', [401, 404, 403, 200], () => ({ body: { shouldVoidUnplayed: true } })],
  ]),

  ...defineRows(
    'a running public tournament with published standings',
    (server) => createCompetition(server, { visibility: 'public', isPublished: true }),
    [
      ['GET /tournaments/:id/standings', [401, 200, 200, 200]],
      ['GET /live/:id', [200, 200, 200, 200]],
      ['GET /live/:id/version', [200, 200, 200, 200]],
      defineSubscriptionRow('standing', [401, 200, 200, 200]),
      ...THREAD_ROWS,
      [
        'PUT /tournaments/:id/timetable',
        [401, 403, 403, 200],
        ({ tournament }) => ({ body: buildLeagueSettings(tournament) }),
      ],
      ['POST /tournaments/:id/photos', [401, 403, 204, 204], buildPhotoInput],
    ],
  ),

  ...defineRows('a fixture of a private tournament', createFixture, [
    ['GET /fixtures/:id', [401, 404, 200, 200]],
    ['GET /fixtures/:id/scorers', [401, 404, 200, 200]],
    [
      'PUT /fixtures/:id/result',
      [401, 404, 403, 200],
      ({ fixture, member, teamIds }) => {
        const scorer = { userId: member.id, side: fixture.teamAId === teamIds[0] ? 'A' : 'B', goalCount: 1 };
        return { body: { ...buildResultRequest(fixture, [2, 1]), scorers: [scorer] } };
      },
    ],
    [
      'PUT /fixtures/:id/booking',
      [401, 404, 403, 200],
      ({ tournament }) => {
        const booking = {
          startsAt: `${tournament.startDate}T15:00:00Z`,
          pitchNumber: 1,
          durationMinutes: 25,
        };
        return { body: { booking, isClashAccepted: false } };
      },
    ],
  ]),

  ...defineRows('a tied group of a private tournament', createTiedGroup, [
    [
      'POST /tournaments/:id/tie-decisions',
      [401, 404, 403, 200],
      ({ teamIds }) => ({ body: { teamIds, clearedFixtureIds: [] } }),
    ],
    [
      'PUT /tournaments/:id/qualifiers',
      [401, 404, 403, 200],
      ({ teamIds }) => ({ body: { teamIds: teamIds.slice(0, 2) } }),
    ],
  ]),

  // The organizer is in no squad, and so can neither vote nor rate.
  ...defineRows('a finished private tournament', createClosedCompetition, [
    ['GET /tournaments/:id/mvp', [401, 404, 200, 200]],
    ['GET /fixtures/:id/ratings', [401, 404, 200, 403], ({ fixture }) => ({ params: { id: fixture.id } })],
    [
      'POST /tournaments/:id/mvp/votes',
      [401, 404, 201, 403],
      ({ teammate }) => ({ body: { candidateId: teammate.id } }),
    ],
    [
      'POST /fixtures/:id/ratings',
      [401, 404, 201, 403],
      ({ fixture, teammate }) => ({ params: { id: fixture.id }, body: buildRatingsRequest([teammate]) }),
    ],
  ]),
];
