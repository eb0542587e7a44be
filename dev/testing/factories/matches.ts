import { randomUUID } from 'node:crypto';

import {
  type CreateMatchRequest,
  DEFAULT_SPORT,
  getMatchEnd,
  type MatchDetail,
  type MatchScoreRequest,
  type MessagePage,
  type SystemEvent,
} from '@cinque/core';
import { redeemInviteCode } from '@cinque/server/modules/invites/inviteService';
import { joinWaitlist } from '@cinque/server/modules/matches/joinMatch';
import { getMatchDetail } from '@cinque/server/modules/matches/matchDetail';
import { createMatch } from '@cinque/server/modules/matches/matchService';
import { saveMatchScore } from '@cinque/server/modules/matches/saveMatchScore';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

import type { TestServer } from '../testServer';
import { createTestUser, createTestUsers, type TestUser } from './users';
import { createTestVenue } from './venues';

interface TestMatchOptions extends Partial<CreateMatchRequest> {
  host?: TestUser;
  /** Includes the host. Users beyond the capacity wait. */
  participantCount?: number;
  /** Users who join after the host, instead of new ones. Those beyond the capacity wait. */
  players?: TestUser[];
}

interface TestMatch {
  match: MatchDetail;
  host: TestUser;
  /** The users other than the host, in join order. */
  players: TestUser[];
}

/** Builds a valid body for `POST /matches`: a public match tomorrow. */
export async function buildMatchRequest(
  server: TestServer,
  overrides: Partial<CreateMatchRequest> = {},
): Promise<CreateMatchRequest> {
  return {
    idempotencyKey: randomUUID(),
    title: '',
    sport: DEFAULT_SPORT,
    startsAt: startOfHour(addDays(server.clock.now(), 1)).toISOString(),
    durationMinutes: 60,
    venueId: overrides.venueId ?? (await createTestVenue(server)).id,
    capacity: 10,
    level: 3,
    visibility: 'public',
    ...overrides,
  };
}

export async function createTestMatch(
  server: TestServer,
  options: TestMatchOptions = {},
): Promise<TestMatch> {
  const {
    host = await createTestUser(server),
    participantCount = 1,
    players = await createTestUsers(server, participantCount - 1),
    ...overrides
  } = options;
  let match = await createMatch(server.context, {
    ...(await buildMatchRequest(server, overrides)),
    userId: host.id,
  });

  for (const player of players) {
    await redeemInviteCode(server.context, { userId: player.id, code: match.invite.code });
    match = await joinWaitlist(server.context, { userId: player.id, matchId: match.id });
  }
  return { match, host, players };
}

/** Moves the server's clock to the scheduled end of `match`, and enters its score as the host. */
export function finishTestMatch(
  server: TestServer,
  match: MatchDetail,
  overrides: Partial<MatchScoreRequest> = {},
): Promise<MatchDetail> {
  server.clock.setTime(getMatchEnd(match));
  return saveMatchScore(server.context, {
    userId: match.host.id,
    matchId: match.id,
    scoreA: 6,
    scoreB: 4,
    noShowIds: [],
    ...overrides,
  });
}

/** Reads the current state of `match`, without an access check. */
export function reloadMatch(server: TestServer, match: { id: string }): Promise<MatchDetail> {
  return getMatchDetail(server.context, match.id);
}

/** Lists the system lines in the chat of `match`, oldest first. */
export async function listSystemEvents(reader: TestUser, match: MatchDetail): Promise<SystemEvent[]> {
  const response = await reader.api.get<MessagePage>(`/threads/${match.id}/messages`);
  return response.data.messages.flatMap((message) => message.event ?? []).reverse();
}
