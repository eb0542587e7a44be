import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE mvp_polls (
      tournament_id uuid PRIMARY KEY REFERENCES tournaments ON DELETE CASCADE,
      closes_at timestamptz NOT NULL,
      is_closed boolean NOT NULL DEFAULT false,
      decided_by text CHECK (decided_by IN ('votes', 'reputation', 'rating_count', 'account_age'))
    );
    CREATE INDEX ON mvp_polls (closes_at) WHERE NOT is_closed;

    -- A copy of the squads at closing. The single candidate_id of a row is that player's one vote.
    CREATE TABLE mvp_ballots (
      tournament_id uuid NOT NULL REFERENCES mvp_polls ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      registration_id uuid NOT NULL,
      candidate_id uuid CHECK (candidate_id <> user_id),
      PRIMARY KEY (tournament_id, user_id),
      FOREIGN KEY (tournament_id, registration_id) REFERENCES registrations (tournament_id, id),
      FOREIGN KEY (tournament_id, candidate_id) REFERENCES mvp_ballots ON DELETE SET NULL (candidate_id)
    );
    CREATE INDEX ON mvp_ballots (user_id);
  `.execute(database);
}
