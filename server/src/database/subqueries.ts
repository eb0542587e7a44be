import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from './database';

/** The user and the time for which a list is selected. They are expressions in a precompiled query. */
export interface ListScope {
  userId: Expression<string> | string;
  now: Expression<Date> | Date;
}

/** Returns `column` in the format of `Date.toISOString`. */
export function selectIsoInstant<Text extends string | null = string>(column: string): RawBuilder<Text> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Executes a scalar `subquery` as a statement of its own. */
export async function executeSubquery<Value>(
  database: Database,
  subquery: RawBuilder<Value>,
): Promise<Value> {
  const { value } = await database
    .selectNoFrom(subquery.as('value'))
    .$castTo<{ value: Value }>()
    .executeTakeFirstOrThrow();
  return value;
}
