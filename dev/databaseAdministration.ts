import pg from 'pg';

import { devSettings } from './environment';

/** Returns the URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devSettings.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runStatement(
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(databaseName)}`,
  );
  if (rowCount === 0) {
    await runStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

/** PostgreSQL waits up to 5 s for connections that are still closing, as they are just after a pool ends. */
export async function dropDatabase(databaseName: string): Promise<void> {
  await runStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** An empty `comment` removes the current one. */
export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await runStatement(
    `COMMENT ON DATABASE ${pg.escapeIdentifier(databaseName)} IS ${pg.escapeLiteral(comment)}`,
  );
}

export async function hasDatabaseComment(databaseName: string, comment: string): Promise<boolean> {
  const { rowCount } = await runStatement(`
    SELECT FROM pg_database
    WHERE datname = ${pg.escapeLiteral(databaseName)}
      AND shobj_description(oid, 'pg_database') = ${pg.escapeLiteral(comment)}`);
  return rowCount === 1;
}

async function runStatement(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { username, host } = new URL(devSettings.DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username} (${String(error)}). Start it, or set DATABASE_URL in .env.`,
      { cause: error },
    );
  }
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}
