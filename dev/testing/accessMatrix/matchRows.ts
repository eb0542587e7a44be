import { randomUUID } from 'node:crypto';

import type { MatchDetail } from '@cinque/core';

import { sendTestMessage } from '../factories/chat';
import { createTestPhoto } from '../factories/galleries';
import { buildMatchRequest, createTestMatch, finishTestMatch } from '../factories/matches';
import { createTestInvitations } from '../factories/notifications';
import { buildRatingsRequest } from '../factories/ratings';
import { createTestTeam } from '../factories/teams';
import { createTestUser, type TestUser } from '../factories/users';
import type { TestServer } from '../testServer';
import { defineRows, type Scenario } from './accessRows';
import { buildPhotoInput, defineSubscriptionRow, THREAD_ROWS } from './sharedRows';

interface MatchScenario extends Scenario {
  match: MatchDetail;
  otherPlayer: TestUser;
}

/** The owner is the host. Path parameters refer to a third player, who waits if `capacity` is 2. */
async function createMatch(
  server: TestServer,
  options: Parameters<typeof createTestMatch>[1] = {},
): Promise<MatchScenario> {
  const member = await createTestUser(server);
  const otherPlayer = await createTestUser(server);
  const { match, host } = await createTestMatch(server, {
    visibility: 'private',
    costCents: 6000,
    players: [member, otherPlayer],
    ...options,
  });
  const params = { id: match.id, userId: otherPlayer.id, participantId: match.participants[2]?.id };
  return { member, owner: host, otherPlayer, match, params };
}

async function createMatchWithPhoto(server: TestServer): Promise<Scenario> {
  const scenario = await createMatch(server);
  const key = await createTestPhoto(server, scenario.otherPlayer, {
    ownerType: 'match',
    ownerId: scenario.match.id,
  });
  return { ...scenario, params: { key } };
}

async function createPlayedMatch(server: TestServer): Promise<MatchScenario> {
  server.clock.advanceBy({ days: -2 });
  const scenario = await createMatch(server);
  await finishTestMatch(server, scenario.match);
  server.clock.resetTime();
  return scenario;
}

export const MATCH_ROWS = [
  ...defineRows('a private weekly match', (server) => createMatch(server, { repeatsWeekly: true }), [
    ['GET /matches/:id', [401, 404, 200, 200]],
    ['GET /matches/:id/payments', [401, 404, 403, 200]],
    ['GET /matches/:id/invitations', [401, 404, 200, 200]],
    ['GET /matches/:id/photos', [401, 404, 200, 200], () => ({ cursor: 9, query: { limit: 10 } })],
    [
      'GET /invitation-candidates',
      [401, 404, 200, 200],
      ({ match }) => ({ query: { targetType: 'match', targetId: match.id } }),
    ],
    ['GET /join/:code', [200, 200, 200, 200], ({ match }) => ({ params: { code: match.invite.code } })],
    [
      'GET /invite-previews/:code',
      [200, 200, 200, 200],
      ({ match }) => ({ params: { code: match.invite.code }, query: { language: 'it' } }),
    ],
    defineSubscriptionRow('match', [401, 404, 200, 200]),
    [
      'SOCKET room.unsubscribe',
      [401, 200, 200, 200],
      ({ match }) => ({ body: { topic: 'match', id: match.id } }),
    ],
    [
      'POST /invite-redemptions',
      [401, 200, 200, 200],
      ({ match }) => ({ body: { code: match.invite.code } }),
    ],
    [
      'PUT /matches/:id',
      [401, 404, 403, 200],
      async ({ server }) => ({ body: await buildMatchRequest(server) }),
    ],
    ['PUT /matches/:id/host', [401, 404, 403, 200], ({ member }) => ({ body: { userId: member.id } })],
    ['POST /matches/:id/invite-code', [401, 404, 403, 200]],
    ['PUT /matches/:id/cost', [401, 404, 403, 200], () => ({ body: { costCents: 7000 } })],
    ['PUT /matches/:id/repeat', [401, 404, 403, 200], () => ({ body: { repeatsWeekly: false } })],
    ['POST /matches/:id/skip', [401, 404, 403, 200]],
    ['POST /matches/:id/cancellation', [401, 404, 403, 200]],
    ['POST /matches/:id/participants', [401, 404, 200, 200], () => ({ body: { side: 'A' } })],
    ['POST /matches/:id/waitlist', [401, 404, 200, 200]],
    ['DELETE /matches/:id/participants/me', [401, 404, 200, 200]],
    ['DELETE /matches/:id/participants/:participantId', [401, 404, 403, 200]],
    [
      'POST /matches/:id/guests',
      [401, 404, 403, 200],
      () => ({ body: { name: 'Gigi', idempotencyKey: randomUUID() } }),
    ],
    [
      'PUT /matches/:id/sides',
      [401, 404, 403, 200],
      ({ params }) => ({ body: { assignments: [{ participantId: params.participantId, side: 'B' }] } }),
    ],
    ['POST /matches/:id/sides/balance', [401, 404, 403, 200]],
    ['PUT /matches/:id/payments/:participantId', [401, 404, 403, 200], () => ({ body: { hasPaid: true } })],
    [
      'POST /invitations',
      [401, 404, 204, 204],
      async ({ server, caller, match }) => {
        const { members } = await createTestTeam(server, { captain: caller, memberCount: 2 });
        return { body: { targetType: 'match', targetId: match.id, userIds: members.map(({ id }) => id) } };
      },
    ],
    ['POST /matches/:id/invitation-reminders', [401, 404, 403, 204]],
    [
      'DELETE /matches/:id/invitations/:userId',
      [401, 404, 403, 204],
      async ({ server, match }) => {
        const invitee = await createTestUser(server);
        await createTestInvitations(server, match, [invitee]);
        return { params: { userId: invitee.id } };
      },
    ],
    ['POST /matches/:id/photos', [401, 404, 204, 204], buildPhotoInput],
  ]),

  ...defineRows('a public match', (server) => createMatch(server, { visibility: 'public' }), [
    ['GET /matches/:id', [401, 200, 200, 200]],
    ['GET /matches/:id/payments', [401, 403, 403, 200]],
    defineSubscriptionRow('match', [401, 200, 200, 200]),
    ['POST /matches/:id/cancellation', [401, 403, 403, 200]],
    ['POST /matches/:id/photos', [401, 403, 204, 204], buildPhotoInput],
    ...THREAD_ROWS,
    ['PUT /threads/:id/read-position', [401, 404, 200, 200], () => ({ body: { sequence: 1 } })],
    ['PUT /threads/:id/mute', [401, 404, 200, 200], () => ({ body: { isMuted: true } })],
    [
      'DELETE /messages/:id',
      [401, 404, 403, 200],
      async ({ server, owner, match }) => ({
        params: { id: (await sendTestMessage(server, { threadId: match.id, sender: owner })).id },
      }),
    ],
  ]),

  ...defineRows('a full private match', (server) => createMatch(server, { capacity: 2 }), [
    ['DELETE /matches/:id/waitlist/:userId', [401, 404, 403, 200]],
  ]),

  ...defineRows("a third player's photo of a private match", createMatchWithPhoto, [
    ['GET /media/:key', [401, 404, 200, 200]],
    ['GET /media/:key/link', [401, 404, 200, 200]],
    [
      'POST /reports',
      [401, 404, 204, 204],
      ({ params }) => ({
        body: { targetType: 'photo', targetId: params.key, reason: 'spam', note: 'An advert' },
      }),
    ],
    ['DELETE /photos/:key', [401, 404, 403, 204]],
  ]),

  ...defineRows('a finished private match', createPlayedMatch, [
    ['GET /matches/:id/ratings', [401, 404, 200, 200]],
    [
      'POST /matches/:id/ratings',
      [401, 404, 201, 201],
      ({ otherPlayer }) => ({ body: buildRatingsRequest([otherPlayer]) }),
    ],
    [
      'PUT /matches/:id/score',
      [401, 404, 403, 200],
      ({ params }) => ({ body: { scoreA: 5, scoreB: 4, noShowIds: [params.participantId] } }),
    ],
    [
      'POST /matches',
      [401, 404, 201, 201],
      async ({ server, match }) => ({ body: await buildMatchRequest(server, { previousMatchId: match.id }) }),
    ],
  ]),
];
