import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { lockTeamRoster, type SquadKey, type TeamWithRoster } from './squadQueries';
import type { TournamentRow } from './tournamentQueries';

interface SquadProposal {
  tournament: TournamentRow;
  registrationId: string;
  playerIds: string[];
  rosterIds: string[];
  /** The players that an official tournament does not let the captain leave out. */
  requiredPlayerIds: string[];
}

export async function lockRosterAsCaptain(
  database: Database,
  { userId, teamId }: { userId: string; teamId: string },
): Promise<TeamWithRoster> {
  const team = await lockTeamRoster(database, teamId);
  if (team?.captainId !== userId || team.deletedAt !== null) {
    throw new ApiError(403, 'NOT_TEAM_CAPTAIN', `user ${userId} is not the captain of team ${teamId}`);
  }
  return team;
}

/** The checks that a registration and every later change to its squad pass. */
export async function assertSquadAllowed(database: Database, proposal: SquadProposal): Promise<void> {
  const { tournament, registrationId, playerIds, rosterIds, requiredPlayerIds } = proposal;

  const nonMemberId = playerIds.find((playerId) => !rosterIds.includes(playerId));
  if (nonMemberId !== undefined) {
    throw new ApiError(409, 'SQUAD_PLAYER_NOT_ON_ROSTER', `user ${nonMemberId} is not an active team member`);
  }
  const omittedId = requiredPlayerIds.find((playerId) => !playerIds.includes(playerId));
  if (tournament.isOfficial && omittedId !== undefined) {
    throw new ApiError(
      409,
      'SQUAD_TRIM_NOT_ALLOWED',
      `playerIds omits user ${omittedId} in an official tournament`,
    );
  }
  assertSquadSize(tournament, playerIds.length);
  await assertNotInOtherSquad(database, { tournamentId: tournament.id, registrationId }, playerIds);
}

export function assertSquadSize({ teamSize }: TournamentRow, playerCount: number): void {
  if (playerCount < teamSize) {
    throw new ApiError(409, 'SQUAD_TOO_SMALL', `playerCount ${playerCount} is below teamSize ${teamSize}`, {
      playerCount,
      teamSize,
    });
  }
}

/** Throws `errorCode` with the names of the players who have no documents on file. */
export async function assertDocumentsOnFile(
  database: Database,
  playerIds: string[],
  errorCode: 'SQUAD_DOCUMENTS_MISSING' | 'ADDED_PLAYER_DOCUMENTS_MISSING',
): Promise<void> {
  const players = await database
    .selectFrom('users')
    .leftJoin('identityDocuments', 'identityDocuments.userId', 'users.id')
    .select(['users.id', 'users.displayName'])
    .where((builder) => builder('users.id', '=', builder.fn.any(builder.val(playerIds))))
    .where('identityDocuments.userId', 'is', null)
    .orderBy('users.displayName')
    .execute();
  if (players.length > 0) {
    throw new ApiError(
      409,
      errorCode,
      `no documents on file for users ${players.map(({ id }) => id).join(', ')}`,
      {
        playerNames: players.map((player) => player.displayName).join(', '),
      },
    );
  }
}

async function assertNotInOtherSquad(
  database: Database,
  squadKey: SquadKey,
  playerIds: string[],
): Promise<void> {
  const conflict = await database
    .selectFrom('squadMembers')
    .innerJoin('users', 'users.id', 'squadMembers.userId')
    .innerJoin('registrations', 'registrations.id', 'squadMembers.registrationId')
    .select(['userId', 'registrationId', 'users.displayName', 'registrations.name'])
    .where('squadMembers.tournamentId', '=', squadKey.tournamentId)
    .where('registrationId', '!=', squadKey.registrationId)
    .where('userId', 'in', playerIds)
    .executeTakeFirst();
  if (conflict !== undefined) {
    throw new ApiError(
      409,
      'PLAYER_IN_OTHER_SQUAD',
      `user ${conflict.userId} is in the squad of registration ${conflict.registrationId}`,
      { playerName: conflict.displayName, teamName: conflict.name },
    );
  }
}
