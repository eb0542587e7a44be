import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every write recomputes group_standings and unconfirmed_qualifiers, so that a read needs one row.
    CREATE TABLE competitions (
      tournament_id uuid PRIMARY KEY REFERENCES tournaments ON DELETE CASCADE,
      withdrawals jsonb NOT NULL,
      tie_decisions jsonb NOT NULL,
      qualifier_seeds jsonb NOT NULL,
      group_standings jsonb NOT NULL,
      unconfirmed_qualifiers jsonb NOT NULL,
      version integer NOT NULL DEFAULT 1,
      updated_at timestamptz NOT NULL
    );

    CREATE TABLE fixtures (
      id uuid PRIMARY KEY,
      tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
      version integer NOT NULL,
      sequence smallint NOT NULL,
      stage text NOT NULL CHECK (stage IN ('group', 'knockout', 'third_place')),
      round smallint NOT NULL,
      group_label text,
      round_team_count smallint,
      bracket_position smallint,
      team_a_id uuid REFERENCES registrations,
      team_b_id uuid REFERENCES registrations CHECK (team_b_id <> team_a_id),
      seed_a smallint,
      seed_b smallint,
      feeder_a_id uuid REFERENCES fixtures,
      feeder_b_id uuid REFERENCES fixtures,
      status text NOT NULL CHECK (status IN ('pending', 'played', 'forfeit', 'double_forfeit', 'void', 'bye')),
      score_a smallint CHECK (score_a >= 0),
      score_b smallint CHECK (score_b >= 0),
      penalties_a smallint CHECK (penalties_a >= 0),
      penalties_b smallint CHECK (penalties_b >= 0 AND penalties_b <> penalties_a),
      is_automatic boolean NOT NULL,
      result_key uuid,
      first_result_at timestamptz,
      starts_at timestamptz,
      pitch_number smallint CHECK (pitch_number >= 1),
      duration_minutes smallint CHECK (duration_minutes >= 1),
      UNIQUE (tournament_id, sequence),
      CHECK ((status IN ('played', 'forfeit')) = (num_nonnulls(score_a, score_b, team_a_id, team_b_id) = 4)),
      CHECK (
        (status = 'played' AND stage <> 'group' AND score_a = score_b) = (num_nonnulls(penalties_a, penalties_b) = 2)
      )
    );
    CREATE INDEX ON fixtures (team_a_id);
    CREATE INDEX ON fixtures (team_b_id);
    CREATE INDEX ON fixtures (feeder_a_id) WHERE feeder_a_id IS NOT NULL;
    CREATE INDEX ON fixtures (feeder_b_id) WHERE feeder_b_id IS NOT NULL;
  `.execute(database);
}
