import type { Standings, TournamentDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { runInTransaction } from '../../database/transaction';
import type { Topic } from '../../realtime/topic';
import { notifyUsers } from '../notifications/notifyUsers';
import {
  assertCanViewTournament,
  assertTournamentStatus,
  canViewTournament,
  isTournamentOrganizer,
  lockTournamentAsOrganizer,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from '../tournaments/tournamentDetail';
import { listTournamentMemberIds, updateTournamentRow } from '../tournaments/tournamentQueries';

export async function getStandings(context: ServiceContext, action: TournamentAction): Promise<Standings> {
  await assertCanViewStandings(context.database, action);
  return loadStandings(context, action.tournamentId);
}

const fetchStandingsRows = precompileQuery((database, bindValue: BindValue<{ tournamentId: string }>) =>
  database
    .selectFrom('competitions')
    .select(['version', 'groupStandings', 'unconfirmedQualifiers', 'updatedAt'])
    .where('tournamentId', '=', bindValue('tournamentId')),
);

/** Returns the tables whether or not they are published. The caller checks access. */
export async function loadStandings(context: ServiceContext, tournamentId: string): Promise<Standings> {
  const [row] = await fetchStandingsRows(context.database, { tournamentId });
  return {
    id: tournamentId,
    version: row?.version ?? 0,
    groups: row?.groupStandings ?? [],
    unconfirmedQualifiers: row?.unconfirmedQualifiers ?? [],
    updatedAt: row?.updatedAt.toISOString() ?? null,
  };
}

export function publishStandings(
  context: ServiceContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  const { userId, tournamentId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const tournament = await lockTournamentAsOrganizer(database, action);
    if (tournament.areStandingsPublished) {
      return getTournamentDetail(transaction, tournamentId);
    }

    assertTournamentStatus(tournament, ['running', 'finished']);
    await updateTournamentRow(database, tournamentId, { areStandingsPublished: true });
    const userIds = await listTournamentMemberIds(database, tournamentId);
    await notifyUsers(transaction, { type: 'standings_published', tournament, userIds, actorId: userId });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

const fetchViewableStandings = precompileQuery((database, bindValue: BindValue<TournamentAction>) => {
  const userId = bindValue('userId');
  const tournamentId = bindValue('tournamentId');
  return database
    .selectFrom('tournaments')
    .select('id')
    .where('id', '=', tournamentId)
    .where(canViewTournament(userId))
    .where((builder) =>
      builder.or([builder.ref('areStandingsPublished'), isTournamentOrganizer(tournamentId, userId)]),
    );
});

async function assertCanViewStandings(database: Database, action: TournamentAction): Promise<void> {
  const { userId, tournamentId } = action;
  const [row] = await fetchViewableStandings(database, { userId, tournamentId });
  if (row === undefined) {
    await assertCanViewTournament(database, action);
    throw new ApiError(
      403,
      'STANDINGS_NOT_PUBLISHED',
      `standings of tournament ${tournamentId} are not published`,
    );
  }
}

export const standingTopic: Topic<'standing'> = {
  assertAccess: (context, userId, tournamentId) =>
    assertCanViewStandings(context.database, { userId, tournamentId }),
  getRecord: loadStandings,
};
