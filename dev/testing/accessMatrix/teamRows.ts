import type { TeamDetail } from '@cinque/core';

import { buildTeamRequest, createTestRequester, createTestTeam } from '../factories/teams';
import { createTestUser } from '../factories/users';
import type { TestServer } from '../testServer';
import { defineRows, type Scenario } from './accessRows';
import { defineSubscriptionRow, THREAD_ROWS } from './sharedRows';

const MEMBER_SETTINGS = { role: 'forward', shirtNumber: 10 };

/** The owner is the captain, and `memberId` refers to a third member. */
async function createTeam(server: TestServer): Promise<Scenario & { team: TeamDetail }> {
  const member = await createTestUser(server);
  const otherMember = await createTestUser(server);
  const { team, captain } = await createTestTeam(server, { members: [member, otherMember] });
  return { member, owner: captain, team, params: { id: team.id, memberId: otherMember.id } };
}

async function createJoinRequest(server: TestServer): Promise<Scenario> {
  const scenario = await createTeam(server);
  const requester = await createTestRequester(server, scenario.team);
  return { ...scenario, params: { id: scenario.team.id, memberId: requester.id } };
}

export const TEAM_ROWS = [
  ...defineRows('a team', createTeam, [
    ['GET /teams/:id', [401, 200, 200, 200]],
    ['GET /teams/:id/history', [401, 200, 200, 200]],
    ['GET /teams/:id/invite', [401, 403, 200, 200]],
    ['GET /teams/:id/join-requests', [401, 200, 200, 200]],
    [
      'GET /invitation-candidates',
      [401, 403, 200, 200],
      ({ team }) => ({ query: { targetType: 'team', targetId: team.id } }),
    ],
    defineSubscriptionRow('team', [401, 200, 200, 200]),
    ...THREAD_ROWS,
    ['PUT /teams/:id', [401, 403, 403, 200], () => ({ body: buildTeamRequest() })],
    ['POST /teams/:id/invite-code', [401, 403, 403, 200]],
    ['POST /teams/:id/join-requests', [401, 200, 200, 200]],
    [
      'DELETE /teams/:id/join-requests/me',
      [401, 200, 404, 404],
      async ({ caller, team }) => {
        await caller.api.post(`/teams/${team.id}/join-requests`);
        return {};
      },
    ],
    ['PUT /teams/:id/members/:memberId', [401, 403, 403, 200], () => ({ body: MEMBER_SETTINGS })],
    ['DELETE /teams/:id/members/:memberId', [401, 403, 403, 200]],
    // The captain must first transfer the captaincy.
    ['DELETE /teams/:id/members/me', [401, 404, 200, 409]],
    [
      'PUT /teams/:id/captain',
      [401, 403, 403, 200],
      ({ params }) => ({ body: { memberId: params.memberId } }),
    ],
  ]),

  ...defineRows('a join request', createJoinRequest, [
    [
      'POST /teams/:id/join-requests/:memberId/acceptance',
      [401, 403, 403, 200],
      () => ({ body: MEMBER_SETTINGS }),
    ],
    ['POST /teams/:id/join-requests/:memberId/refusal', [401, 403, 403, 200]],
  ]),
];
