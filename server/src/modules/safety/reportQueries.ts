import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../database/database';
import type { SafetyTables } from './safetyTables';

export type ReportRow = Selectable<SafetyTables['contentReports']>;

/** Returns no row if the reporter already has an open report on this target. */
export function insertReport(
  database: Database,
  report: Insertable<SafetyTables['contentReports']>,
): Promise<{ reportId: string }[]> {
  return database
    .insertInto('contentReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id as reportId')
    .execute();
}

export function findReport(database: Database, reportId: string): Promise<ReportRow | undefined> {
  return database.selectFrom('contentReports').selectAll().where('id', '=', reportId).executeTakeFirst();
}

export async function isMediaReported(database: Database, mediaKey: string): Promise<boolean> {
  const row = await database
    .selectFrom('contentReports')
    .select('id')
    .where('mediaKey', '=', mediaKey)
    .executeTakeFirst();
  return row !== undefined;
}

/** Oldest first. */
export function listOpenReports(database: Database): Promise<ReportRow[]> {
  return database
    .selectFrom('contentReports')
    .selectAll()
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Returns the number of open reports that matched `filter`. */
export async function resolveReports(
  database: Database,
  filter: { id: string } | { targetId: string },
  resolvedAt: Date,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('contentReports')
    .set({ resolvedAt })
    .where((builder) => builder.and(filter))
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
