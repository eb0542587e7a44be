import { ACTIVE_TOURNAMENT_STATUSES, PRE_DRAW_STATUSES } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import type { RegistrationRow } from './registrationQueries';
import { listSquadPlayerIds, lockTeamRoster, replaceSquad, type TeamWithRoster } from './squadQueries';
import { publishTournamentUpdate } from './tournamentDetail';
import type { TournamentRow } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';
import { removeRegistration } from './withdrawRegistration';

interface TeamEntry {
  team: TeamWithRoster;
  tournament: TournamentRow;
  registration: RegistrationRow;
}

/**
 * Applies a write to the locked team `teamId` to its tournaments, in the same transaction, so that leaving
 * the team ends squad membership at once. A finished or cancelled tournament keeps its names and squads.
 */
export async function syncTeamRegistrations(transaction: TransactionContext, teamId: string): Promise<void> {
  const { database } = transaction;
  const team = await lockTeamRoster(database, teamId);
  if (team === undefined) {
    throw new Error(`team ${teamId} does not exist`);
  }

  // Locking in id order prevents a deadlock between two teams that share tournaments.
  const tournaments = await database
    .selectFrom('tournaments')
    .selectAll()
    .where(
      'id',
      'in',
      database.selectFrom('registrations').select('tournamentId').where('teamId', '=', teamId),
    )
    .where('status', 'in', ACTIVE_TOURNAMENT_STATUSES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const tournament of tournaments) {
    const { name, primaryColor, secondaryColor } = team;
    const registration = await database
      .updateTable('registrations')
      .set({ name, primaryColor, secondaryColor })
      .where('tournamentId', '=', tournament.id)
      .where('teamId', '=', teamId)
      .returningAll()
      .executeTakeFirst();
    if (registration !== undefined) {
      await syncEntry(transaction, { team, tournament, registration });
      if (tournament.visibility === 'private') {
        resetTournamentRooms(transaction, tournament.id);
      }
      await publishTournamentUpdate(transaction, tournament.id);
    }
  }
}

async function syncEntry(
  transaction: TransactionContext,
  { team, tournament, registration }: TeamEntry,
): Promise<void> {
  const { database } = transaction;
  const isPending = registration.status === 'pending';
  if (team.deletedAt !== null && (isPending || PRE_DRAW_STATUSES.includes(tournament.status))) {
    await removeRegistration(transaction, { tournament, registration, actorId: team.captainId });
    return;
  }

  const previousIds = await listSquadPlayerIds(database, registration.id);
  // Approval checks the documents of every rostered member, so a pending official squad follows the roster.
  const playerIds =
    tournament.isOfficial && isPending
      ? team.rosterIds
      : previousIds.filter((id) => team.rosterIds.includes(id));
  await replaceSquad(database, { tournamentId: tournament.id, registrationId: registration.id }, playerIds);

  const addedIds = (await listSquadPlayerIds(database, registration.id)).filter(
    (id) => !previousIds.includes(id),
  );
  await notifyUsers(transaction, { type: 'documents_requested', userIds: addedIds, tournament });
}
