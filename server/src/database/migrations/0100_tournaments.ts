import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE tournaments (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      sport sport NOT NULL,
      format text NOT NULL CHECK (format IN ('groups', 'knockout', 'mixed')),
      leg_count smallint NOT NULL CHECK (leg_count IN (1, 2)),
      group_size smallint CHECK (group_size >= 2),
      advance_per_group smallint CHECK (advance_per_group >= 1),
      best_next_placed_count smallint NOT NULL CHECK (best_next_placed_count >= 0),
      has_third_place_match boolean NOT NULL,
      max_teams smallint NOT NULL CHECK (max_teams BETWEEN 2 AND 64),
      team_size smallint NOT NULL CHECK (team_size >= 1),
      is_official boolean NOT NULL,
      level skill_level,
      visibility visibility NOT NULL,
      registration_deadline timestamptz NOT NULL,
      start_date date NOT NULL,
      end_date date NOT NULL CHECK (end_date >= start_date),
      venue_id uuid NOT NULL REFERENCES venues,
      rulebook_key uuid UNIQUE REFERENCES media_files ON DELETE SET NULL,
      rulebook_file_name text,
      rulebook_page_count integer CHECK (rulebook_page_count >= 1),
      invite_code text NOT NULL REFERENCES invite_codes,
      status text NOT NULL DEFAULT 'draft'
        CHECK (status IN ('draft', 'registration', 'running', 'finished', 'cancelled')),
      accepts_replacements boolean NOT NULL DEFAULT false,
      are_standings_published boolean NOT NULL DEFAULT false,
      finished_at timestamptz,
      champion_id uuid,
      mvp_user_id uuid REFERENCES users,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      CHECK ((status = 'finished') = (finished_at IS NOT NULL))
    );
    CREATE INDEX ON tournaments (venue_id);
    CREATE INDEX ON tournaments (venue_id) WHERE visibility = 'public' AND status IN ('registration', 'running');
    CREATE INDEX ON tournaments (champion_id) WHERE champion_id IS NOT NULL;
    CREATE INDEX ON tournaments (mvp_user_id) WHERE mvp_user_id IS NOT NULL;

    CREATE TABLE tournament_organizers (
      tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      appointment_sequence bigint GENERATED ALWAYS AS IDENTITY,
      PRIMARY KEY (tournament_id, user_id)
    );
    CREATE INDEX ON tournament_organizers (user_id);

    -- The name and colours are copies, so that results keep them after the team is deleted.
    CREATE TABLE registrations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
      team_id uuid REFERENCES teams,
      name text NOT NULL,
      primary_color text NOT NULL,
      secondary_color text NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'approved', 'refused', 'withdrawn')),
      refusal_reason text,
      seed smallint CHECK (seed >= 1),
      group_label text,
      entry_sequence bigint GENERATED ALWAYS AS IDENTITY,
      submitted_at timestamptz NOT NULL,
      UNIQUE (tournament_id, id),
      UNIQUE (team_id, tournament_id),
      CHECK ((status = 'refused') = (refusal_reason IS NOT NULL))
    );
    ALTER TABLE tournaments ADD FOREIGN KEY (champion_id) REFERENCES registrations;

    -- The primary key keeps a player out of a second squad of the same tournament.
    CREATE TABLE squad_members (
      tournament_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      registration_id uuid NOT NULL,
      has_shared_documents boolean NOT NULL DEFAULT false,
      reminded_at timestamptz,
      PRIMARY KEY (tournament_id, user_id),
      FOREIGN KEY (tournament_id, registration_id) REFERENCES registrations (tournament_id, id) ON DELETE CASCADE
    );
    CREATE INDEX ON squad_members (registration_id);
    CREATE INDEX ON squad_members (user_id);
  `.execute(database);
}
