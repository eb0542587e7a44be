import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    -- A deleted team keeps its row, so that past results keep its name.
    CREATE TABLE teams (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      search_name text NOT NULL,
      sport sport NOT NULL,
      captain_id uuid NOT NULL REFERENCES users,
      primary_color text NOT NULL,
      secondary_color text NOT NULL,
      crest_key uuid UNIQUE REFERENCES media_files ON DELETE SET NULL,
      invite_code text NOT NULL REFERENCES invite_codes,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      deleted_at timestamptz
    );
    CREATE INDEX ON teams (captain_id);
    CREATE INDEX ON teams USING gin (search_name gin_trgm_ops) WHERE deleted_at IS NULL;
    -- In the order of search results, so that a search for a common word stops after one page.
    CREATE INDEX ON teams (length(name), name, id) WHERE deleted_at IS NULL;

    CREATE TABLE team_members (
      team_id uuid NOT NULL REFERENCES teams,
      user_id uuid NOT NULL REFERENCES users,
      status text NOT NULL CHECK (status IN ('requested', 'active', 'refused', 'removed')),
      role text CHECK (role IN ('goalkeeper', 'defender', 'midfielder', 'forward', 'player', 'coach')),
      shirt_number smallint CHECK (shirt_number BETWEEN 1 AND 99),
      status_changed_at timestamptz NOT NULL,
      PRIMARY KEY (team_id, user_id),
      CHECK (status <> 'active' OR role IS NOT NULL)
    );
    CREATE UNIQUE INDEX ON team_members (team_id, shirt_number) WHERE status = 'active';
    CREATE INDEX ON team_members (user_id);
  `.execute(database);
}
