import { randomUUID } from 'node:crypto';

import {
  type CreateTeamRequest,
  DEFAULT_SPORT,
  type Invite,
  type Sport,
  SPORT_DEFINITIONS,
  TEAM_COLORS,
  type TeamDetail,
  type TeamRole,
} from '@cinque/core';
import { requestToJoin } from '@cinque/server/modules/teams/joinRequests';
import { upsertMember } from '@cinque/server/modules/teams/memberQueries';
import { createTeam, getTeam, getTeamInvite } from '@cinque/server/modules/teams/teamService';

import type { TestServer } from '../testServer';
import { createTestUser, createTestUsers, type TestUser } from './users';

interface TestTeamOptions extends Partial<CreateTeamRequest> {
  captain?: TestUser;
  /** Includes the captain. Ignored if `members` is given. */
  memberCount?: number;
  members?: TestUser[];
}

export interface TestTeam {
  team: TeamDetail;
  invite: Invite;
  captain: TestUser;
  /** The active members other than the captain, in join order, with shirt numbers from 2. */
  members: TestUser[];
}

/** Builds a valid body for `POST /teams`, whose captain wears number 1. */
export function buildTeamRequest(overrides: Partial<CreateTeamRequest> = {}): CreateTeamRequest {
  const sport = overrides.sport ?? DEFAULT_SPORT;
  return {
    idempotencyKey: randomUUID(),
    name: 'Real Pratello',
    sport,
    primaryColor: TEAM_COLORS.red,
    secondaryColor: TEAM_COLORS.yellow,
    crestKey: null,
    role: getPlayingRole(sport, 0),
    shirtNumber: 1,
    ...overrides,
  };
}

export async function createTestTeam(server: TestServer, options: TestTeamOptions = {}): Promise<TestTeam> {
  const {
    captain = await createTestUser(server),
    memberCount = 1,
    members = await createTestUsers(server, memberCount - 1),
    ...overrides
  } = options;
  const { id: teamId, sport } = await createTeam(server.context, {
    ...buildTeamRequest(overrides),
    userId: captain.id,
  });

  for (const [index, member] of members.entries()) {
    await upsertMember(server.database, {
      teamId,
      userId: member.id,
      status: 'active',
      role: getPlayingRole(sport, index + 1),
      shirtNumber: index + 2,
      statusChangedAt: server.clock.now(),
    });
  }
  return {
    team: await getTeam(server.context, teamId),
    invite: await getTeamInvite(server.context, { userId: captain.id, teamId }),
    captain,
    members,
  };
}

function getPlayingRole(sport: Sport, memberIndex: number): TeamRole {
  const roles = SPORT_DEFINITIONS[sport].roles.filter((role) => role !== 'coach');
  return roles[memberIndex % roles.length] ?? 'coach';
}

/** Creates a user whose request to join `team` is pending. */
export async function createTestRequester(
  server: TestServer,
  team: TeamDetail,
  displayName?: string,
): Promise<TestUser> {
  const requester = await createTestUser(server, { displayName });
  await requestToJoin(server.context, { userId: requester.id, teamId: team.id });
  return requester;
}
