import { randomUUID } from 'node:crypto';

import {
  assignTeamsToSeeds,
  hasKnockoutStarted,
  isEliminated,
  selectNamedTeamColors,
  type TeamReplacementRequest,
  type TeamWithdrawalRequest,
  type TournamentDetail,
  type Withdrawal,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { admitRegistration } from '../tournaments/decideRegistration';
import { assertNamedTeamsAllowed, assertTeamNameAvailable } from '../tournaments/namedTeams';
import { getRegistrationRow, type RegistrationAction } from '../tournaments/registrationAccess';
import {
  deleteRegistration,
  insertRegistrations,
  updateRegistrationRow,
} from '../tournaments/registrationQueries';
import { listSquadPlayerIds } from '../tournaments/squadQueries';
import type { TournamentAction } from '../tournaments/tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from '../tournaments/tournamentDetail';
import type { TournamentRow } from '../tournaments/tournamentQueries';
import { resetTournamentRooms } from '../tournaments/tournamentRooms';
import { listSquads, saveSeeds } from './competitionQueries';
import {
  lockCompetition,
  type LockedCompetition,
  resolveWithConsent,
  saveCompetition,
} from './competitionWrites';
import { notifySquads } from './fixtureNotifications';

/** Withdraws a team without a new draw. It keeps its seed, and its name stays in the results. */
export function withdrawDrawnTeam(
  context: ServiceContext,
  input: TournamentAction & TeamWithdrawalRequest,
): Promise<TournamentDetail> {
  const { userId: actorId, tournamentId, teamId } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const locked = await lockCompetitionWithTeam(database, input);
    const { tournament, competition } = locked;
    const { name: teamName, status } = await getRegistrationRow(database, {
      ...input,
      registrationId: teamId,
    });
    // A retried request finds the team withdrawn and succeeds without a write.
    if (status === 'withdrawn') {
      return getTournamentDetail(transaction, tournamentId);
    }
    const { fixtures } = competition;
    if (isEliminated(fixtures, teamId)) {
      throw new ApiError(409, 'TEAM_ALREADY_ELIMINATED', `team ${teamId} has no pending knockout fixture`);
    }

    const withdrawal: Withdrawal = { teamId, mode: hasKnockoutStarted(fixtures) ? 'knockout' : input.mode };
    const edited = { ...competition, withdrawals: [...competition.withdrawals, withdrawal] };
    const { changes } = await saveCompetition(
      transaction,
      locked,
      resolveWithConsent(edited, input.clearedFixtureIds),
    );
    await updateRegistrationRow(database, teamId, { status: 'withdrawn' });

    const affectedTeamIds = changes.fixtures.flatMap((fixture) => [fixture.teamAId, fixture.teamBId]);
    const userIds = (await listSquads(database, [teamId, ...affectedTeamIds])).flatMap(
      (squad) => squad.playerIds,
    );
    await notifyUsers(transaction, {
      type: 'registration_withdrawn',
      tournament,
      teamName,
      userIds,
      actorId,
    });
    await notifySquads(transaction, { ...locked, changedFixtures: changes.fixtures, actorId });
    await postSystemMessage(transaction, {
      threadId: tournamentId,
      event: { type: 'teamWithdrew', teamName },
    });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

/** Gives the seed, fixtures and results of `teamId` to another team. Fixtures that its withdrawal settled reopen. */
export function replaceDrawnTeam(
  context: ServiceContext,
  input: TournamentAction & TeamReplacementRequest,
): Promise<TournamentDetail> {
  const { tournamentId, teamId, replacement } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const locked = await lockCompetitionWithTeam(database, input);
    const { tournament, competition } = locked;
    const newTeamId =
      'name' in replacement
        ? await insertNamedReplacement(transaction, locked, { teamId, name: replacement.name })
        : await approveReplacement(transaction, tournament, { ...input, ...replacement });

    const teamIds = competition.teamIds.map((seededId) => (seededId === teamId ? newTeamId : seededId));
    const resolved = resolveWithConsent(assignTeamsToSeeds(competition, teamIds), input.clearedFixtureIds);
    await saveCompetition(transaction, locked, resolved);
    await removeReplacedTeam(transaction, tournament, { ...input, registrationId: teamId });
    await saveSeeds(database, tournamentId, resolved);
    resetTournamentRooms(transaction, tournamentId);
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

async function lockCompetitionWithTeam(
  database: Database,
  action: TournamentAction & { teamId: string },
): Promise<LockedCompetition> {
  const { teamId, tournamentId } = action;
  const locked = await lockCompetition(database, action);
  if (!locked.competition.teamIds.includes(teamId)) {
    throw new ApiError(404, 'TEAM_NOT_IN_DRAW', `team ${teamId} has no seed in tournament ${tournamentId}`);
  }
  return locked;
}

async function insertNamedReplacement(
  { database, clock }: TransactionContext,
  { tournament, competition }: LockedCompetition,
  { teamId, name }: { teamId: string; name: string },
): Promise<string> {
  assertNamedTeamsAllowed(tournament);
  await assertTeamNameAvailable(database, { tournamentId: tournament.id, registrationId: teamId, name });
  const id = randomUUID();
  const colors = selectNamedTeamColors(competition.teamIds.indexOf(teamId));
  await insertRegistrations(database, [
    { ...colors, id, tournamentId: tournament.id, name, status: 'approved', submittedAt: clock.now() },
  ]);
  return id;
}

async function approveReplacement(
  transaction: TransactionContext,
  tournament: TournamentRow,
  action: RegistrationAction,
): Promise<string> {
  const registration = await getRegistrationRow(transaction.database, action);
  if (registration.status !== 'pending') {
    throw new ApiError(
      409,
      'TEAM_LIST_OUTDATED',
      `registration ${registration.id} is ${registration.status}; expected pending`,
    );
  }
  await admitRegistration(transaction, { tournament, registration, actorId: action.userId });
  return registration.id;
}

async function removeReplacedTeam(
  transaction: TransactionContext,
  tournament: TournamentRow,
  action: RegistrationAction,
): Promise<void> {
  const { database } = transaction;
  const { registrationId, userId: actorId } = action;
  const { name: teamName, teamId: ownTeamId, status } = await getRegistrationRow(database, action);
  // The squad of a withdrawn team was notified at the withdrawal.
  const userIds = status === 'withdrawn' ? [] : await listSquadPlayerIds(database, registrationId);
  await notifyUsers(transaction, {
    type: 'registration_withdrawn',
    tournament,
    teamName,
    ownTeamId,
    userIds,
    actorId,
  });
  await deleteRegistration(database, registrationId);
}
