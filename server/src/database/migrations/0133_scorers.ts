import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE fixture_scorers (
      fixture_id uuid NOT NULL REFERENCES fixtures ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      registration_id uuid NOT NULL REFERENCES registrations ON DELETE CASCADE,
      goal_count smallint NOT NULL CHECK (goal_count >= 1),
      PRIMARY KEY (fixture_id, user_id)
    );
    CREATE INDEX ON fixture_scorers (user_id);
    CREATE INDEX ON fixture_scorers (registration_id);
  `.execute(database);
}
