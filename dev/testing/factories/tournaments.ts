import { randomUUID } from 'node:crypto';

import {
  type CreateTournamentRequest,
  DEFAULT_SPORT,
  selectNamedTeamColors,
  type TournamentDetail,
} from '@cinque/core';
import { redeemInviteCode } from '@cinque/server/modules/invites/inviteService';
import { createTournament } from '@cinque/server/modules/tournaments/createTournament';
import { approveRegistration } from '@cinque/server/modules/tournaments/decideRegistration';
import { addNamedTeams } from '@cinque/server/modules/tournaments/namedTeams';
import { registerTeam } from '@cinque/server/modules/tournaments/registerTeam';
import { getTournamentDetail } from '@cinque/server/modules/tournaments/tournamentDetail';
import {
  openRegistration,
  setReplacementRegistration,
} from '@cinque/server/modules/tournaments/tournamentLifecycle';
import { insertOrganizer } from '@cinque/server/modules/tournaments/tournamentQueries';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { formatInTimeZone } from 'date-fns-tz';

import type { TestServer } from '../testServer';
import { createTestDocuments } from './documents';
import { createTestTeam, type TestTeam } from './teams';
import { createTestUser, type TestUser } from './users';
import { createTestVenue } from './venues';

const CLUB_PREFIXES = ['Real', 'Atletico', 'Dinamo', 'Sporting', 'Virtus', 'Olimpia', 'Inter', 'Racing'];
const DISTRICTS = ['Pratello', 'Navile', 'Barca', 'Murri', 'Reno', 'Savena', 'Cirenaica', 'Borgo', 'Saffi'];

export interface TestTournamentOptions extends Partial<CreateTournamentRequest> {
  organizer?: TestUser;
  coOrganizers?: TestUser[];
  /** Leaves registration unopened. */
  isDraft?: boolean;
  /** Approved teams of `teamSize` players, with shared documents if official. They enter before the named teams. */
  registeredTeamCount?: number;
  teamNames?: string[];
  /** Generates `teamNames`. */
  namedTeamCount?: number;
}

export interface TestRegistration extends TestTeam {
  registrationId: string;
}

export interface TestTournament {
  tournament: TournamentDetail;
  organizer: TestUser;
  registeredTeams: TestRegistration[];
}

/** Returns a fictional team name. The list lengths are coprime, so the first 72 indexes give distinct names. */
export function getTestTeamName(index: number): string {
  return `${CLUB_PREFIXES[index % CLUB_PREFIXES.length]} ${DISTRICTS[index % DISTRICTS.length]}`;
}

/** Builds a valid body for `POST /tournaments`: a public one-table tournament that starts in a week. */
export async function buildTournamentRequest(
  server: TestServer,
  overrides: Partial<CreateTournamentRequest> = {},
): Promise<CreateTournamentRequest> {
  const now = server.clock.now();
  const startDate = overrides.startDate ?? formatInTimeZone(addDays(now, 7), 'UTC', 'yyyy-MM-dd');
  return {
    idempotencyKey: randomUUID(),
    name: 'Coppa dei Portici',
    sport: DEFAULT_SPORT,
    format: 'groups',
    legCount: 1,
    groupSize: overrides.format === 'mixed' ? 4 : null,
    advancePerGroup: overrides.format === 'mixed' ? 2 : null,
    bestNextPlacedCount: 0,
    hasThirdPlaceMatch: false,
    maxTeams: 8,
    teamSize: 2,
    isOfficial: false,
    level: null,
    visibility: 'public',
    registrationDeadline: startOfHour(addDays(now, 2)).toISOString(),
    startDate,
    endDate: startDate,
    venueId: overrides.venueId ?? (await createTestVenue(server)).id,
    ...overrides,
  };
}

/** Creates a tournament that is open for registration, with the requested teams approved. */
export async function createTestTournament(
  server: TestServer,
  options: TestTournamentOptions = {},
): Promise<TestTournament> {
  const {
    organizer = await createTestUser(server),
    coOrganizers = [],
    isDraft = false,
    registeredTeamCount = 0,
    namedTeamCount = 0,
    teamNames = Array.from({ length: namedTeamCount }, (_, index) =>
      getTestTeamName(registeredTeamCount + index),
    ),
    ...overrides
  } = options;
  const { context } = server;
  const maxTeams = Math.max(8, registeredTeamCount + teamNames.length);
  const request = await buildTournamentRequest(server, { maxTeams, ...overrides });
  const tournament = await createTournament(context, { ...request, userId: organizer.id });
  const action = { userId: organizer.id, tournamentId: tournament.id };

  for (const coOrganizer of coOrganizers) {
    await insertOrganizer(server.database, { ...action, userId: coOrganizer.id });
  }
  if (!isDraft) {
    await openRegistration(context, action);
  }

  const registeredTeams: TestRegistration[] = [];
  for (let index = 0; index < registeredTeamCount; index++) {
    const registration = await createTestRegistration(server, tournament, {
      ...selectNamedTeamColors(index),
      name: getTestTeamName(index),
    });
    for (const player of tournament.isOfficial ? [registration.captain, ...registration.members] : []) {
      await createTestDocuments(server, player, { shareWithTournamentId: tournament.id });
    }
    await approveRegistration(context, { ...action, registrationId: registration.registrationId });
    registeredTeams.push(registration);
  }
  if (teamNames.length > 0) {
    await addNamedTeams(context, { ...action, names: teamNames });
  }
  return { tournament: await getTournamentDetail(context, tournament.id), organizer, registeredTeams };
}

/** Creates a team of `teamSize` players and leaves its registration pending. */
export async function createTestRegistration(
  server: TestServer,
  tournament: TournamentDetail,
  teamOptions: Parameters<typeof createTestTeam>[1] = {},
): Promise<TestRegistration> {
  const testTeam = await createTestTeam(server, {
    sport: tournament.sport,
    memberCount: tournament.teamSize,
    ...teamOptions,
  });
  const userId = testTeam.captain.id;
  await redeemInviteCode(server.context, { userId, code: tournament.invite.code });
  const { registrationId } = await registerTeam(server.context, {
    userId,
    tournamentId: tournament.id,
    teamId: testTeam.team.id,
  });
  return { ...testTeam, registrationId };
}

/** Reopens registration of a drawn tournament for replacements, and leaves a new team's registration pending. */
export async function createReplacementRegistration(
  server: TestServer,
  { tournament, organizer }: Pick<TestTournament, 'tournament' | 'organizer'>,
  teamOptions?: Parameters<typeof createTestTeam>[1],
): Promise<TestRegistration> {
  await setReplacementRegistration(server.context, {
    userId: organizer.id,
    tournamentId: tournament.id,
    isOpen: true,
  });
  return createTestRegistration(server, tournament, teamOptions);
}
