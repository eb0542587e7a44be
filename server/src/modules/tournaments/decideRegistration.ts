import { PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import {
  assertBelowMaxTeams,
  assertRegistrationActive,
  getRegistrationRow,
  type RegistrationAction,
} from './registrationAccess';
import { type RegistrationRow, updateRegistrationRow } from './registrationQueries';
import { assertDocumentsOnFile, assertSquadSize } from './squadChecks';
import { listSquadPlayerIds, replaceSquad } from './squadQueries';
import { assertTournamentStatus, lockTournamentAsOrganizer } from './tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from './tournamentDetail';
import type { TournamentRow } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

/** A pending registration can be approved after the deadline, until the draw. */
export function approveRegistration(
  context: ServiceContext,
  action: RegistrationAction,
): Promise<TournamentDetail> {
  const { userId, tournamentId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    // The row lock serializes concurrent approvals, so the approved count cannot exceed maxTeams.
    const tournament = await lockTournamentAsOrganizer(database, action);
    const registration = await getRegistrationRow(database, action);
    if (registration.status === 'approved') {
      return getTournamentDetail(transaction, tournamentId);
    }

    assertTournamentStatus(tournament, PRE_DRAW_STATUSES);
    assertRegistrationActive(registration);
    await assertBelowMaxTeams(database, tournament);
    await admitRegistration(transaction, { tournament, registration, actorId: userId });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

interface Admission {
  tournament: TournamentRow;
  registration: RegistrationRow & { captainId: string | null };
  actorId: string;
}

/** Checks the squad of a pending registration, approves it and tells its players. `tournament` must be locked. */
export async function admitRegistration(
  transaction: TransactionContext,
  { tournament, registration, actorId }: Admission,
): Promise<void> {
  const { database } = transaction;
  const playerIds = await listSquadPlayerIds(database, registration.id);
  assertSquadSize(tournament, playerIds.length);
  if (tournament.isOfficial) {
    await assertDocumentsOnFile(database, playerIds, 'SQUAD_DOCUMENTS_MISSING');
  }

  await updateRegistrationRow(database, registration.id, { status: 'approved' });
  const teamName = registration.name;
  const userIds = [...playerIds, registration.captainId].filter((id) => id !== null);
  await notifyUsers(transaction, {
    type: 'registration_approved',
    userIds,
    actorId,
    tournament,
    teamName,
  });
  await postSystemMessage(transaction, {
    threadId: tournament.id,
    event: { type: 'teamEntered', teamName },
  });
}

/** Refuses a pending or approved team before the draw. Emptying the squad ends access to its documents. */
export function refuseRegistration(
  context: ServiceContext,
  input: RegistrationAction & { reason: string },
): Promise<TournamentDetail> {
  const { userId, tournamentId, registrationId, reason } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const tournament = await lockTournamentAsOrganizer(database, input);
    const registration = await getRegistrationRow(database, input);
    if (registration.status === 'refused') {
      return getTournamentDetail(transaction, tournamentId);
    }

    // A request that was still pending at the draw can be answered afterwards.
    assertTournamentStatus(
      tournament,
      registration.status === 'pending' ? ['registration', 'running'] : PRE_DRAW_STATUSES,
    );
    await updateRegistrationRow(database, registrationId, { status: 'refused', refusalReason: reason });
    const playerIds = await listSquadPlayerIds(database, registrationId);
    await replaceSquad(database, input, []);

    const { captainId, teamId: ownTeamId, name: teamName } = registration;
    const event = { type: 'registration_refused', actorId: userId, tournament, teamName, reason } as const;
    await notifyUsers(transaction, { ...event, userIds: captainId === null ? [] : [captainId] });
    await notifyUsers(transaction, {
      ...event,
      userIds: playerIds.filter((id) => id !== captainId),
      ownTeamId,
    });
    resetTournamentRooms(transaction, tournamentId);
    return publishTournamentUpdate(transaction, tournamentId);
  });
}
