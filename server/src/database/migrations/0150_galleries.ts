import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE photos (
      key uuid PRIMARY KEY REFERENCES media_files ON DELETE CASCADE,
      owner_type text NOT NULL CHECK (owner_type IN ('match', 'tournament')),
      owner_id uuid NOT NULL,
      sequence bigint GENERATED ALWAYS AS IDENTITY
    );
    CREATE INDEX ON photos (owner_id, sequence);
  `.execute(database);
}
