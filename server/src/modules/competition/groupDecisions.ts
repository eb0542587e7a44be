import {
  type Competition,
  type CompetitionUpdate,
  isGroupFinished,
  isSameTeamSet,
  listDecidableTies,
  listTiedNextPlacedIds,
  resolveCompetition,
  type TeamOrderRequest,
  type TieDecisionRequest,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { TournamentAction } from '../tournaments/tournamentAccess';
import { lockCompetition, resolveWithConsent, saveCompetition } from './competitionWrites';
import { notifySquads } from './fixtureNotifications';

/** Records the order of teams that no tie-break separates, in a finished group or for the last qualifying slot. */
export function decideTie(
  context: ServiceContext,
  input: TournamentAction & TieDecisionRequest,
): Promise<CompetitionUpdate> {
  const { teamIds } = input;

  return runInTransaction(context, async (transaction) => {
    const locked = await lockCompetition(transaction.database, input);
    const { competition } = locked;
    if (!listTiedTeamSets(competition).some((tiedIds) => isSameTeamSet(tiedIds, teamIds))) {
      throw new ApiError(409, 'TEAM_LIST_OUTDATED', 'teamIds is not an unbroken tie in finished groups');
    }

    const otherDecisions = competition.tieDecisions.filter((decision) => !isSameTeamSet(decision, teamIds));
    const edited = { ...competition, tieDecisions: [teamIds, ...otherDecisions] };
    return saveCompetition(transaction, locked, resolveWithConsent(edited, input.clearedFixtureIds));
  });
}

/** Fills the bracket from the final tables. `teamIds` lists the qualifiers that the organizer saw. */
export function confirmQualifiers(
  context: ServiceContext,
  input: TournamentAction & TeamOrderRequest,
): Promise<CompetitionUpdate> {
  const { userId, tournamentId, teamIds } = input;

  return runInTransaction(context, async (transaction) => {
    const locked = await lockCompetition(transaction.database, input);
    const current = resolveCompetition(locked.competition);
    // A retried request, or that of a second organizer, changes no fixture.
    if (current.qualifierSeeds !== null) {
      return saveCompetition(transaction, locked, current);
    }

    const qualifierIds = current.unconfirmedQualifiers.map((qualifier) => qualifier.teamId);
    if (qualifierIds.length === 0) {
      throw new ApiError(409, 'GROUP_STAGE_UNFINISHED', `tournament ${tournamentId} has no qualifiers yet`);
    }
    if (!isSameTeamSet(qualifierIds, teamIds)) {
      throw new ApiError(409, 'TEAM_LIST_OUTDATED', 'teamIds differs from the current qualifiers');
    }

    const resolved = resolveCompetition({ ...current, qualifierSeeds: current.unconfirmedQualifiers });
    const update = await saveCompetition(transaction, locked, resolved);
    await notifySquads(transaction, { ...locked, changedFixtures: update.changes.fixtures, actorId: userId });
    return update;
  });
}

function listTiedTeamSets(competition: Competition): string[][] {
  const { plan, groups, withdrawals } = resolveCompetition(competition);
  const teamSets = groups.flatMap(listDecidableTies).map((tie) => tie.teamIds);
  const withdrawnTeamIds = withdrawals.map(({ teamId }) => teamId);
  const nextPlacedIds = listTiedNextPlacedIds(plan, groups, withdrawnTeamIds);
  return groups.every(isGroupFinished) && nextPlacedIds.length > 0 ? [...teamSets, nextPlacedIds] : teamSets;
}
