import type { Standings, TournamentDetail } from '@cinque/core';
import type { Nullable } from 'kysely';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { runInTransaction } from '../../database/transaction';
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

const STANDINGS_COLUMNS = [
  'competitions.version',
  'groupStandings',
  'unconfirmedQualifiers',
  'competitions.updatedAt',
] as const;

interface StandingsRow {
  version: number;
  groupStandings: Standings['groups'];
  unconfirmedQualifiers: Standings['unconfirmedQualifiers'];
  updatedAt: Date;
}

/** Checks access and reads the tables in one statement, because every viewer's subscription runs it. */
const fetchViewableStandings = precompileQuery((database, bindValue: BindValue<TournamentAction>) => {
  const userId = bindValue('userId');
  const tournamentId = bindValue('tournamentId');
  return database
    .selectFrom('tournaments')
    .leftJoin('competitions', 'competitions.tournamentId', 'tournaments.id')
    .select(STANDINGS_COLUMNS)
    .where('tournaments.id', '=', tournamentId)
    .where(canViewTournament(userId))
    .where((builder) =>
      builder.or([builder.ref('areStandingsPublished'), isTournamentOrganizer(tournamentId, userId)]),
    );
});

export async function getStandings(
  { database }: ServiceContext,
  action: TournamentAction,
): Promise<Standings> {
  const { tournamentId } = action;
  const [row] = await fetchViewableStandings(database, action);
  if (row === undefined) {
    await assertCanViewTournament(database, action);
    throw new ApiError(
      403,
      'STANDINGS_NOT_PUBLISHED',
      `standings of tournament ${tournamentId} are not published`,
    );
  }
  return toStandings(tournamentId, row);
}

/** Returns the tables whether or not they are published. The caller checks access. */
export async function loadStandings({ database }: ServiceContext, tournamentId: string): Promise<Standings> {
  const row = await database
    .selectFrom('competitions')
    .select(STANDINGS_COLUMNS)
    .where('tournamentId', '=', tournamentId)
    .executeTakeFirst();
  return toStandings(tournamentId, row);
}

/** A tournament has no row in `competitions` before its draw. */
function toStandings(tournamentId: string, row: Nullable<StandingsRow> | undefined): Standings {
  return {
    id: tournamentId,
    version: row?.version ?? 0,
    groups: row?.groupStandings ?? [],
    unconfirmedQualifiers: row?.unconfirmedQualifiers ?? [],
    updatedAt: row?.updatedAt?.toISOString() ?? null,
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
