import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { logError, type Logger } from '../logger';
import { enablePreparedStatements } from './preparedStatements';
import type { DatabaseTables } from './tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<DatabaseTables>;

const QUERY_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

// pg parses DATE as local midnight, which shifts the day in JSON, and returns count() as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A LISTEN connection sends nothing, so only TCP keep-alive detects that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. A checked-out client emits it on itself only.
  pool.on('connect', (client) =>
    client.on('error', (error) => logError(logger, 'database connection lost', error)),
  );
  pool.on('error', () => logger.warn('idle database connection removed from the pool'));
  return pool;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return new Kysely<DatabaseTables>({
    dialect: new PostgresDialect({
      pool: enablePreparedStatements(createPool(databaseUrl, QUERY_POOL_SIZE, logger)),
    }),
    // The option maps teamAId to team_a_id.
    plugins: [new CamelCasePlugin({ underscoreBetweenUppercaseLetters: true })],
  });
}
