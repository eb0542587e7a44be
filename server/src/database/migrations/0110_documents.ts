import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE identity_documents (
      user_id uuid PRIMARY KEY REFERENCES users,
      document_type text NOT NULL CHECK (document_type IN ('id_card', 'passport', 'licence')),
      encrypted_document_number bytea NOT NULL,
      encrypted_tax_code bytea NOT NULL,
      image_key uuid NOT NULL UNIQUE REFERENCES media_files ON DELETE CASCADE,
      updated_at timestamptz NOT NULL
    );

    CREATE TABLE document_views (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      owner_id uuid NOT NULL REFERENCES users,
      viewer_id uuid NOT NULL REFERENCES users,
      tournament_id uuid NOT NULL REFERENCES tournaments,
      part text NOT NULL CHECK (part IN ('details', 'image')),
      viewed_at timestamptz NOT NULL
    );
    CREATE INDEX ON document_views (owner_id, id);
    CREATE INDEX ON document_views (viewer_id);
  `.execute(database);
}
