import type { Database } from '@cinque/server/database/database';
import { sql } from 'kysely';

/** Lists the tables, of every schema, that hold `text` in any column, as text, JSON or bytes. */
export async function listTablesContaining(database: Database, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
  `.execute(database);

  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS scanned_row
      WHERE strpos(lower(scanned_row::text), lower(${text})) > 0
        OR strpos(scanned_row::text, ${Buffer.from(text).toString('hex')}) > 0
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

/** For each column with a foreign key to `users`, named `table.column`, counts the rows that hold `userId`. */
export async function countUserReferences(
  database: Database,
  userId: string,
): Promise<Record<string, number>> {
  const { rows: columns } = await sql<{ tableName: string; columnName: string }>`
    SELECT conrelid::regclass::text AS table_name, attname AS column_name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'users'::regclass
  `.execute(database);

  const rowCounts: Record<string, number> = {};
  for (const { tableName, columnName } of columns) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(tableName)} WHERE ${sql.ref(columnName)} = ${userId}
    `.execute(database);
    rowCounts[`${tableName}.${columnName}`] = rows.length;
  }
  return rowCounts;
}
