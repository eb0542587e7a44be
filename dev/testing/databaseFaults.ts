import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';

import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 50;

/** Ends every connection to the database of `server`, as a PostgreSQL restart does. Other databases keep theirs. */
export async function dropDatabaseConnections(server: TestServer): Promise<void> {
  const client = await connectClient(server);
  await terminateOtherBackends(client);
  await client.end();
}

interface DatabaseLock {
  waitForBlockedQuery: () => Promise<void>;
  /** Ends only the connections that wait for a lock. */
  dropBlockedConnections: () => Promise<unknown>;
  /** Like `dropDatabaseConnections`, but the lock stays held. */
  dropOtherConnections: () => Promise<void>;
  release: () => Promise<void>;
}

/** Runs `statement` in a transaction that stays open, which pauses every query that needs its locks. */
export async function acquireDatabaseLock(server: TestServer, statement: string): Promise<DatabaseLock> {
  const client = await connectClient(server);
  await client.query(`BEGIN; ${statement}`);
  const blockedQueries = sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  return {
    waitForBlockedQuery: async () => {
      while ((await blockedQueries.execute(server.database)).rows.length === 0) {
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    dropBlockedConnections: () =>
      sql`SELECT pg_terminate_backend(pid) FROM (${blockedQueries}) AS blocked`.execute(server.database),
    dropOtherConnections: () => terminateOtherBackends(client),
    release: () => client.end(),
  };
}

async function connectClient(server: TestServer): Promise<pg.Client> {
  const client = new pg.Client(server.config.DATABASE_URL);
  await client.connect();
  return client;
}

async function terminateOtherBackends(client: pg.Client): Promise<void> {
  await client.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
  `);
}
