import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The layout that rate-limiter-flexible requires. Counters skip the WAL, so a PostgreSQL crash resets them.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    -- The layout that @socket.io/postgres-adapter requires. Rows live for seconds, so they skip the WAL.
    CREATE UNLOGGED TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz NOT NULL DEFAULT now(),
      payload bytea NOT NULL
    );
  `.execute(database);
}
