import { randomInt, randomUUID } from 'node:crypto';

import {
  assignTeamsToSeeds,
  type Competition,
  generateFixtures,
  isDrawLocked,
  isSameTeamSet,
  planFormat,
  PRE_DRAW_STATUSES,
  resolveCompetition,
  type TeamOrderRequest,
  type TournamentDetail,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { listRegistrationRows } from '../tournaments/registrationQueries';
import {
  assertTournamentStatus,
  lockTournamentAsOrganizer,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from '../tournaments/tournamentDetail';
import { updateTournamentRow } from '../tournaments/tournamentQueries';
import { saveSeeds } from './competitionQueries';
import { lockCompetition, replaceCompetition, saveCompetition } from './competitionWrites';

const EMPTY_STATE = {
  fixtures: [],
  groups: [],
  withdrawals: [],
  tieDecisions: [],
  qualifierSeeds: null,
  unconfirmedQualifiers: [],
};

/** Seeds the approved teams at random, generates every fixture and starts the tournament. */
export function drawTournament(context: ServiceContext, action: TournamentAction): Promise<TournamentDetail> {
  const { tournamentId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const tournament = await lockTournamentAsOrganizer(database, action);
    // A retried request, or that of a second organizer, keeps the existing draw.
    if (tournament.status === 'running') {
      return getTournamentDetail(transaction, tournamentId);
    }
    assertTournamentStatus(tournament, PRE_DRAW_STATUSES);

    const registrations = await listRegistrationRows(database, tournamentId, ['approved']);
    const teamIds = shuffleIds(registrations.map((registration) => registration.id));
    const planResult = planFormat(tournament, teamIds.length);
    if (!planResult.isValid) {
      throw new ApiError(
        409,
        planResult.errorCode,
        `${planResult.field} is invalid for ${teamIds.length} teams`,
      );
    }

    const { plan } = planResult;
    const fixtures = generateFixtures(plan, teamIds, randomUUID);
    await saveSeeds(database, tournamentId, { plan, teamIds });
    await replaceCompetition(
      transaction,
      tournamentId,
      resolveCompetition({ ...EMPTY_STATE, plan, teamIds, fixtures }),
    );
    await updateTournamentRow(database, tournamentId, { status: 'running' });
    await postSystemMessage(transaction, { threadId: tournamentId, event: { type: 'fixturesDrawn' } });
    return announceDraw(transaction, action, teamIds);
  });
}

/** Sets the seed order. The fixtures keep their ids and kick-off times, and get other teams. */
export function reorderDraw(
  context: ServiceContext,
  input: TournamentAction & TeamOrderRequest,
): Promise<TournamentDetail> {
  const { tournamentId, teamIds } = input;

  return runInTransaction(context, async (transaction) => {
    const locked = await lockCompetition(transaction.database, input);
    assertDrawUnlocked(locked.competition, tournamentId);
    if (!isSameTeamSet(locked.competition.teamIds, teamIds)) {
      throw new ApiError(
        409,
        'TEAM_LIST_OUTDATED',
        `teamIds must list each team of tournament ${tournamentId} once`,
      );
    }

    const reordered = resolveCompetition(assignTeamsToSeeds(locked.competition, teamIds));
    await saveSeeds(transaction.database, tournamentId, reordered);
    await saveCompetition(transaction, locked, reordered);
    const movedTeamIds = teamIds.filter((teamId, index) => teamId !== locked.competition.teamIds[index]);
    return announceDraw(transaction, input, movedTeamIds);
  });
}

/** Deletes the fixtures and returns to registration, so that teams and format can change again. */
export function undoDraw(context: ServiceContext, action: TournamentAction): Promise<TournamentDetail> {
  const { tournamentId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { competition } = await lockCompetition(database, action);
    assertDrawUnlocked(competition, tournamentId);

    await replaceCompetition(transaction, tournamentId, EMPTY_STATE);
    await saveSeeds(database, tournamentId, { plan: competition.plan, teamIds: [] });
    await updateTournamentRow(database, tournamentId, { status: 'registration', acceptsReplacements: false });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

function assertDrawUnlocked({ fixtures, withdrawals }: Competition, tournamentId: string): void {
  if (isDrawLocked(fixtures, withdrawals.length)) {
    throw new ApiError(409, 'DRAW_LOCKED', `tournament ${tournamentId} has a result or a withdrawal`);
  }
}

/** Ends the write, and notifies the squads of `teamIds`. */
async function announceDraw(
  transaction: TransactionContext,
  action: TournamentAction,
  teamIds: string[],
): Promise<TournamentDetail> {
  const tournament = await publishTournamentUpdate(transaction, action.tournamentId);
  const userIds = tournament.teams.filter(({ id }) => teamIds.includes(id)).flatMap((team) => team.playerIds);
  await notifyUsers(transaction, { type: 'fixtures_drawn', tournament, userIds, actorId: action.userId });
  return tournament;
}

function shuffleIds(ids: string[]): string[] {
  const shuffledIds: string[] = [];
  for (const id of ids) {
    shuffledIds.splice(randomInt(shuffledIds.length + 1), 0, id);
  }
  return shuffledIds;
}
