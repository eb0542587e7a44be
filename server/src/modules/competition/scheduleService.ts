import type { FixtureChanges, FixtureReference, Schedule } from '@cinque/core';
import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import type { TransactionContext } from '../../database/transaction';
import {
  assertCanViewTournament,
  canViewTournament,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { listFixtures } from './fixtureQueries';

/** The caller and the fixture that a service acts on. */
export interface FixtureAction {
  userId: string;
  fixtureId: string;
}

export async function getSchedule(context: ServiceContext, action: TournamentAction): Promise<Schedule> {
  await assertCanViewTournament(context.database, action);
  return loadSchedule(context, action.tournamentId);
}

/** Reads `version` first, so the event of a concurrent write always supersedes the record. The caller checks access. */
export async function loadSchedule(context: ServiceContext, tournamentId: string): Promise<Schedule> {
  const row = await context.database
    .selectFrom('competitions')
    .select('version')
    .where('tournamentId', '=', tournamentId)
    .executeTakeFirst();
  const fixtures = await listFixtures(context.database, tournamentId);
  return { id: tournamentId, version: row?.version ?? 0, fixtures };
}

const fetchViewableFixture = precompileQuery((database, bindValue: BindValue<FixtureAction>) =>
  database
    .selectFrom('fixtures')
    .innerJoin('tournaments', 'tournaments.id', 'fixtures.tournamentId')
    .select(['fixtures.id', 'fixtures.tournamentId'])
    .where('fixtures.id', '=', bindValue('fixtureId'))
    .where(canViewTournament(bindValue('userId'))),
);

/** A fixture of a tournament that `userId` may not view is reported as missing. */
export async function getFixtureReference(
  database: Database,
  action: FixtureAction,
): Promise<FixtureReference> {
  const [reference] = await fetchViewableFixture(database, action);
  if (reference === undefined) {
    throw createFixtureNotFoundError(action.fixtureId);
  }
  return reference;
}

export function createFixtureNotFoundError(fixtureId: string): ApiError {
  return new ApiError(404, 'FIXTURE_NOT_FOUND', `fixture ${fixtureId} does not exist or is not visible`);
}

/** Ends a write to the timetable columns of `fixtureIds`. The tournament must be locked and drawn. */
export async function publishFixtureChanges(
  transaction: TransactionContext,
  tournamentId: string,
  fixtureIds: string[],
): Promise<FixtureChanges> {
  const { version } = await transaction.database
    .updateTable('competitions')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('tournamentId', '=', tournamentId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const fixtures = await listFixtures(transaction.database, tournamentId, sql`id = ANY(${fixtureIds})`);
  const changes = { id: tournamentId, version, fixtures };
  emitFixtureChanges(transaction, changes);
  return changes;
}

export function emitFixtureChanges(transaction: TransactionContext, changes: FixtureChanges): void {
  transaction.runAfterCommit(() =>
    transaction.realtime.emitToRoom({ topic: 'schedule', id: changes.id }, 'fixtures.changed', changes),
  );
}
