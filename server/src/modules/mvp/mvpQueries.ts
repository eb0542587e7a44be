import type { MvpCandidate, OpenMvpPoll } from '@cinque/core';
import { expressionBuilder, type RawBuilder, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import { type ListScope, selectIsoInstant } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import type { MvpTables } from './mvpTables';

export type PollRow = Selectable<MvpTables['mvpPolls']> & { mvpUserId: string | null };

export interface Ballot extends MvpCandidate {
  candidateId: string | null;
  accountCreatedAt: Date;
  /** The votes that this voter received as a candidate. */
  voteCount: number;
}

export function findPoll(database: Database, tournamentId: string): Promise<PollRow | undefined> {
  return database
    .selectFrom('mvpPolls')
    .innerJoin('tournaments', 'tournaments.id', 'mvpPolls.tournamentId')
    .selectAll('mvpPolls')
    .select('mvpUserId')
    .where('tournamentId', '=', tournamentId)
    .executeTakeFirst();
}

export async function listBallots(database: Database, tournamentId: string): Promise<Ballot[]> {
  const rows = await database
    .selectFrom('mvpBallots')
    .innerJoin('users', 'users.id', 'mvpBallots.userId')
    .select([...USER_SUMMARY_COLUMNS, 'users.createdAt', 'registrationId', 'candidateId'])
    .where('tournamentId', '=', tournamentId)
    .orderBy('users.displayName')
    .orderBy('users.id')
    .execute();

  const voteCounts = new Map<string | null, number>();
  for (const { candidateId } of rows) {
    voteCounts.set(candidateId, (voteCounts.get(candidateId) ?? 0) + 1);
  }
  return rows.map((row) => ({
    user: toUserSummary(row),
    teamId: row.registrationId,
    candidateId: row.candidateId,
    accountCreatedAt: row.createdAt,
    voteCount: voteCounts.get(row.id) ?? 0,
  }));
}

/** Returns the polls that await a vote by `userId`, earliest deadline first. */
export function selectOpenMvpPolls({ userId, now }: ListScope): RawBuilder<OpenMvpPoll[]> {
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('mvpBallots')
      .innerJoin('mvpPolls', 'mvpPolls.tournamentId', 'mvpBallots.tournamentId')
      .innerJoin('tournaments', 'tournaments.id', 'mvpPolls.tournamentId')
      .select([
        'mvpPolls.tournamentId',
        'tournaments.name as tournamentName',
        selectIsoInstant('closesAt').as('closesAt'),
      ])
      .where('userId', '=', userId)
      .where('candidateId', 'is', null)
      .where('closesAt', '>', now)
      .orderBy('mvpPolls.closesAt'),
  );
}
