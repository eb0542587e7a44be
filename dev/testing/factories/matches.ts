import { randomUUID } from 'node:crypto';

import { type CreateMatchRequest, DEFAULT_SPORT, type MatchDetail } from '@cinque/core';
import { redeemInviteCode } from '@cinque/server/modules/invites/inviteService';
import { joinMatch } from '@cinque/server/modules/matches/joinMatch';
import { createMatch } from '@cinque/server/modules/matches/matchService';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

import type { TestServer } from '../testServer';
import { createTestUser, createTestUsers, type TestUser } from './users';
import { createTestVenue } from './venues';

interface TestMatchOptions extends Partial<CreateMatchRequest> {
  host?: TestUser;
  /** Includes the host. */
  participantCount?: number;
}

interface TestMatch {
  match: MatchDetail;
  host: TestUser;
  /** The participants other than the host, in join order. */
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
  const { host = await createTestUser(server), participantCount = 1, ...overrides } = options;
  let match = await createMatch(server.context, {
    ...(await buildMatchRequest(server, overrides)),
    userId: host.id,
  });

  const players = await createTestUsers(server, participantCount - 1);
  for (const player of players) {
    await redeemInviteCode(server.context, { userId: player.id, code: match.invite.code });
    match = await joinMatch(server.context, { userId: player.id, matchId: match.id });
  }
  return { match, host, players };
}
