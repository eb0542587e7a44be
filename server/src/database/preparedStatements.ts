import {
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  sql,
} from 'kysely';
import pg from 'pg';

/** A list of values yields a different statement for each length. This bounds how many a connection keeps. */
export const MAX_PREPARED_PARAMETER_COUNT = 100;

const UNPREPARED_COMMENT = '/* unprepared */';

/** Pass it to `modifyEnd` of a query whose best plan depends on its values, to have every execution planned. */
export const UNPREPARED = sql.raw(UNPREPARED_COMMENT);

/** The SQLSTATE of a prepared statement whose result columns were changed by a migration. */
const FEATURE_NOT_SUPPORTED = '0A000';

const statementNames = new Map<string, string>();

/** Wraps `pool` so that each connection parses a parameterized statement once, and can reuse its plan. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;

  function runQuery<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function runQuery<Row>(cursor: PostgresCursor<Row>): never;
  function runQuery(
    text: string | PostgresCursor<unknown>,
    values: readonly unknown[] = [],
  ): Promise<unknown> {
    if (typeof text !== 'string') {
      throw new TypeError('text must be a string; cursors are not supported');
    }
    const isPrepared =
      values.length > 0 &&
      values.length <= MAX_PREPARED_PARAMETER_COUNT &&
      !text.endsWith(UNPREPARED_COMMENT);
    // pg prepares a statement if it has a name.
    const name = isPrepared ? getStatementName(text) : undefined;
    return client.query({ name, text, values: [...values] }).catch((error: unknown) => {
      hasStaleStatement ||= error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED;
      throw error;
    });
  }

  return { query: runQuery, release: (shouldDestroy) => client.release(hasStaleStatement || shouldDestroy) };
}

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}
