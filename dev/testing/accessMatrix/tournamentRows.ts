import type { TournamentDetail } from '@cinque/core';

import { createTestDocuments } from '../factories/documents';
import { createTestMedia } from '../factories/media';
import { createTestTeam } from '../factories/teams';
import {
  buildTournamentRequest,
  createTestRegistration,
  createTestTournament,
  type TestTournamentOptions,
} from '../factories/tournaments';
import { createTestUser, type TestUser } from '../factories/users';
import type { TestServer } from '../testServer';
import { defineRows, type Scenario } from './accessRows';
import { defineSubscriptionRow } from './sharedRows';

/** The owner is an organizer, and the member plays in the team of the pending registration. */
async function createRegistration(
  server: TestServer,
  options: TestTournamentOptions = {},
): Promise<Scenario & { captain: TestUser; tournament: TournamentDetail }> {
  const member = await createTestUser(server);
  const { tournament, organizer } = await createTestTournament(server, { visibility: 'private', ...options });
  const { captain, registrationId } = await createTestRegistration(server, tournament, { members: [member] });
  return { member, owner: organizer, captain, tournament, params: { id: tournament.id, registrationId } };
}

async function createCaptainRegistration(server: TestServer): Promise<Scenario> {
  const scenario = await createRegistration(server);
  return { ...scenario, owner: scenario.captain };
}

async function createSharedDocuments(server: TestServer): Promise<Scenario> {
  const scenario = await createRegistration(server, { visibility: 'public', isOfficial: true });
  const { imageKey } = await createTestDocuments(server, scenario.captain, {
    shareWithTournamentId: scenario.tournament.id,
  });
  return { ...scenario, params: { ...scenario.params, playerId: scenario.captain.id, key: imageKey } };
}

/** The owner is one of two organizers, and the member has entered the invite code. */
async function createDraft(server: TestServer): Promise<Scenario> {
  const member = await createTestUser(server);
  const coOrganizer = await createTestUser(server);
  const { tournament, organizer } = await createTestTournament(server, {
    isDraft: true,
    namedTeamCount: 2,
    coOrganizers: [coOrganizer],
  });
  await member.api.post('/invite-redemptions', { code: tournament.invite.code });
  const params = { id: tournament.id, organizerId: coOrganizer.id, registrationId: tournament.teams[0]?.id };
  return { member, owner: organizer, params };
}

export const TOURNAMENT_ROWS = [
  ...defineRows('the draft of a public tournament', createDraft, [
    ['GET /tournaments/:id', [401, 404, 200, 200]],
    ['GET /tournaments/:id/organizer-candidates', [401, 404, 403, 200]],
    ['GET /live/:id', [404, 404, 404, 404]],
    ['POST /tournaments/:id/registration-opening', [401, 404, 403, 200]],
    ['POST /tournaments/:id/invite-code', [401, 404, 403, 200]],
    [
      'PUT /tournaments/:id/rulebook',
      [401, 404, 403, 200],
      async ({ server, caller }) => ({
        body: { key: await createTestMedia(server, caller, 'rulebook'), fileName: 'rules.pdf' },
      }),
    ],
    ['DELETE /tournaments/:id/rulebook', [401, 404, 403, 200]],
    [
      'PUT /tournaments/:id/organizers/:organizerId',
      [401, 404, 403, 200],
      ({ member }) => ({ params: { organizerId: member.id } }),
    ],
    ['DELETE /tournaments/:id/organizers/:organizerId', [401, 404, 403, 200]],
    [
      'POST /tournaments/:id/named-teams',
      [401, 404, 403, 200],
      () => ({ body: { names: ['Reno'], canRaiseMaxTeams: true } }),
    ],
    [
      'PUT /tournaments/:id/registrations/:registrationId/name',
      [401, 404, 403, 200],
      () => ({ body: { name: 'Reno' } }),
    ],
    ['DELETE /tournaments/:id/registrations/:registrationId', [401, 404, 403, 204]],
    ['POST /tournaments/:id/draw', [401, 404, 403, 200]],
  ]),

  ...defineRows('a private tournament that is open for registration', createRegistration, [
    ['GET /tournaments/:id', [401, 404, 200, 200]],
    ['GET /tournaments/:id/registrations', [401, 404, 200, 200]],
    ['GET /tournaments/:id/following', [401, 404, 200, 200]],
    ['PUT /tournaments/:id/following', [401, 404, 200, 200], () => ({ body: { isFollowing: true } })],
    defineSubscriptionRow('tournament', [401, 404, 200, 200]),
    // Only approved squads read the chat.
    ['GET /threads/:id/messages', [401, 404, 404, 200]],
    [
      'PUT /tournaments/:id',
      [401, 404, 403, 200],
      async ({ server }) => ({ body: await buildTournamentRequest(server, { format: 'mixed' }) }),
    ],
    ['POST /tournaments/:id/cancellation', [401, 404, 403, 200]],
    ['POST /tournaments/:id/registrations/:registrationId/approval', [401, 404, 403, 200]],
    [
      'POST /tournaments/:id/registrations/:registrationId/refusal',
      [401, 404, 403, 200],
      () => ({ body: { reason: 'Too late' } }),
    ],
    [
      'POST /tournaments/:id/registrations',
      [401, 404, 403, 201],
      async ({ server, owner }) => {
        const { team, members } = await createTestTeam(server, { captain: owner, memberCount: 2 });
        return { body: { teamId: team.id, playerIds: [owner, ...members].map(({ id }) => id) } };
      },
    ],
  ]),

  ...defineRows("the registration of the owner's team", createCaptainRegistration, [
    ['POST /tournaments/:id/registrations/:registrationId/approval', [401, 404, 403, 403]],
    [
      'PUT /tournaments/:id/registrations/:registrationId/squad',
      [401, 404, 403, 200],
      ({ owner, member }) => ({ body: { playerIds: [owner.id, member.id] } }),
    ],
    ['DELETE /tournaments/:id/registrations/:registrationId', [401, 404, 403, 204]],
  ]),

  ...defineRows(
    "documents that the member's captain shared with a public tournament",
    createSharedDocuments,
    [
      ['GET /tournaments/:id/players/:playerId/documents', [401, 403, 403, 200]],
      ['GET /media/:key/link', [401, 403, 403, 200]],
      // A document image is served only through a short-lived link.
      ['GET /media/:key', [401, 404, 404, 404]],
      ['POST /tournaments/:id/registrations/:registrationId/document-reminders', [401, 403, 403, 200]],
      // The tournament requests documents from squad members only.
      [
        'PUT /tournaments/:id/document-consent',
        [401, 409, 204, 409],
        async ({ server, caller }) => {
          await createTestDocuments(server, caller);
          return {};
        },
      ],
      ['DELETE /tournaments/:id/document-consent', [401, 409, 204, 409]],
    ],
  ),
];
