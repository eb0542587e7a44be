import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE timetables (
      tournament_id uuid PRIMARY KEY REFERENCES tournaments ON DELETE CASCADE,
      settings jsonb NOT NULL
    );
  `.execute(database);
}
