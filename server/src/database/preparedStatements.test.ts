import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { type RawBuilder, sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { getHome } from '../modules/home/homeService';
import { MAX_PREPARED_PARAMETER_COUNT, UNPREPARED } from './preparedStatements';

const server = await setUpTestServer();

/** Executes `query` twice on one connection, and counts the prepared statements with its text. */
function countPreparedStatements(query: RawBuilder<unknown>): Promise<number> {
  return server.context.database.connection().execute(async (connection) => {
    await query.execute(connection);
    await query.execute(connection);
    const { rows } = await sql`
      SELECT name FROM pg_prepared_statements WHERE statement = ${query.compile(connection).sql}
    `.execute(connection);
    return rows.length;
  });
}

describe('enablePreparedStatements', () => {
  it('prepares a parameterized statement once per connection', async () => {
    expect(await countPreparedStatements(sql`SELECT ${1}::integer`)).toBe(1);
  });

  it('prepares the statement of Home, which has the most parameters of any frequent read', async () => {
    const { rows } = await server.context.database.connection().execute(async (database) => {
      await getHome({ ...server.context, database }, randomUUID());
      return sql`SELECT name FROM pg_prepared_statements WHERE statement LIKE '%last_hosted_match%'`.execute(
        database,
      );
    });

    expect(rows).toHaveLength(1);
  });

  it('discards a connection whose statement a new column invalidated', async () => {
    const { database } = server.context;
    const query = sql`SELECT * FROM widened_table LIMIT ${1}`;
    await database.connection().execute(async (connection) => {
      await sql`CREATE TABLE widened_table AS SELECT 1 AS first`.execute(connection);
      await query.execute(connection);
      await sql`ALTER TABLE widened_table ADD second integer DEFAULT 2`.execute(connection);
      await expect(query.execute(connection)).rejects.toMatchObject({ code: '0A000' });
    });

    const { rows } = await query.execute(database);

    expect(rows).toEqual([{ first: 1, second: 2 }]);
  });

  it('does not prepare a statement that ends with UNPREPARED', async () => {
    expect(await countPreparedStatements(sql`SELECT ${1}::integer ${UNPREPARED}`)).toBe(0);
  });

  it('does not prepare a statement with a long list of values', async () => {
    const values = Array.from({ length: MAX_PREPARED_PARAMETER_COUNT + 1 }, (_, index) => index);

    expect(await countPreparedStatements(sql`SELECT 1 IN (${sql.join(values)})`)).toBe(0);
  });
});
