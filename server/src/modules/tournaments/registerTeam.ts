import type { RegisterTeamRequest, TournamentDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import { ACTIVE_REGISTRATION_STATUSES, assertBelowMaxTeams } from './registrationAccess';
import { listRegistrationRows } from './registrationQueries';
import { assertSquadAllowed, lockRosterAsCaptain } from './squadChecks';
import { replaceSquad, type TeamWithRoster, updateDocumentConsent } from './squadQueries';
import {
  acceptsReplacements,
  assertCanViewTournament,
  assertTournamentStatus,
  type TournamentAction,
} from './tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from './tournamentDetail';
import { listOrganizerIds, lockTournament, type TournamentRow } from './tournamentQueries';

export function registerTeam(
  context: ServiceContext,
  input: TournamentAction & RegisterTeamRequest,
): Promise<{ registrationId: string; tournament: TournamentDetail }> {
  const { userId, tournamentId, teamId } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await assertCanViewTournament(database, input);
    const team = await lockRosterAsCaptain(database, { userId, teamId });
    const tournament = await lockTournament(database, tournamentId);

    const activeRegistrations = await listRegistrationRows(
      database,
      tournamentId,
      ACTIVE_REGISTRATION_STATUSES,
    );
    const existingRegistration = activeRegistrations.find((registration) => registration.teamId === teamId);
    // A retried request finds the team registered and succeeds without a write.
    if (existingRegistration !== undefined) {
      return {
        registrationId: existingRegistration.id,
        tournament: await getTournamentDetail(transaction, tournamentId),
      };
    }

    await assertRegistrationOpen(transaction, tournament);
    if (team.sport !== tournament.sport) {
      throw new ApiError(409, 'TEAM_SPORT_MISMATCH', `team sport ${team.sport} is not ${tournament.sport}`);
    }
    const registrationId = await upsertPendingRegistration(transaction, tournamentId, team);
    const { rosterIds } = team;
    const playerIds = input.playerIds ?? rosterIds;
    await assertSquadAllowed(database, {
      tournament,
      registrationId,
      playerIds,
      rosterIds,
      requiredPlayerIds: rosterIds,
    });
    await replaceSquad(database, { tournamentId, registrationId }, playerIds);

    await notifyUsers(transaction, {
      type: 'registration_submitted',
      userIds: await listOrganizerIds(database, tournamentId),
      actorId: userId,
      tournament,
      teamName: team.name,
    });
    if (tournament.isOfficial) {
      // Registering implies the captain's own consent, and no one else's.
      await updateDocumentConsent(database, input, true);
      await notifyUsers(transaction, {
        type: 'documents_requested',
        userIds: playerIds,
        actorId: userId,
        tournament,
      });
    }
    return { registrationId, tournament: await publishTournamentUpdate(transaction, tournamentId) };
  });
}

async function assertRegistrationOpen(
  transaction: TransactionContext,
  tournament: TournamentRow,
): Promise<void> {
  // A replacement takes over a seed, so it never raises the team count.
  if (acceptsReplacements(tournament)) {
    return;
  }
  assertTournamentStatus(tournament, ['registration']);
  if (transaction.clock.now() >= tournament.registrationDeadline) {
    throw new ApiError(
      409,
      'REGISTRATION_DEADLINE_PASSED',
      `registrationDeadline ${tournament.registrationDeadline.toISOString()} has passed`,
    );
  }
  await assertBelowMaxTeams(transaction.database, tournament);
}

/** A refused team that registers again reuses its row. A withdrawn one cannot, because fixtures refer to it. */
async function upsertPendingRegistration(
  { database, clock }: TransactionContext,
  tournamentId: string,
  { id: teamId, name, primaryColor, secondaryColor }: TeamWithRoster,
): Promise<string> {
  const submission = { status: 'pending', refusalReason: null, submittedAt: clock.now() } as const;
  const { id } = await database
    .insertInto('registrations')
    .values({ ...submission, tournamentId, teamId, name, primaryColor, secondaryColor })
    .onConflict((conflict) =>
      conflict
        .columns(['teamId', 'tournamentId'])
        .doUpdateSet(submission)
        .where('registrations.status', '=', 'refused'),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'REGISTRATION_NOT_ACTIVE', `team ${teamId} withdrew after the draw`),
    );
  return id;
}
