import { createHash } from 'node:crypto';

import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/** A list of values yields a different statement for each length. This bounds how many a connection keeps. */
export const MAX_PREPARED_PARAMETER_COUNT = 100;

/** Wraps `pool` so that each connection parses a parameterized statement once, and can reuse its plan. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function runQuery<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function runQuery<Row>(cursor: PostgresCursor<Row>): never;
  function runQuery(
    text: string | PostgresCursor<unknown>,
    values: readonly unknown[] = [],
  ): Promise<unknown> {
    if (typeof text !== 'string') {
      throw new TypeError('text must be a string; cursors are not supported');
    }
    const isPrepared = values.length > 0 && values.length <= MAX_PREPARED_PARAMETER_COUNT;
    // pg prepares a statement if it has a name.
    const name = isPrepared ? createHash('sha256').update(text).digest('base64url') : undefined;
    return client.query({ name, text, values: [...values] });
  }

  return { query: runQuery, release: (shouldDestroy) => client.release(shouldDestroy) };
}
