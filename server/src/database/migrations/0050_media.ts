import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE media_files (
      key uuid PRIMARY KEY,
      uploader_id uuid NOT NULL REFERENCES users,
      purpose text NOT NULL CHECK (purpose IN (
        'profile_photo', 'crest', 'gallery_photo', 'chat_image', 'rulebook', 'document'
      )),
      content_type text NOT NULL,
      byte_count integer NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      has_thumbnail boolean NOT NULL,
      owner_id uuid,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON media_files (uploader_id);
    CREATE INDEX ON media_files (owner_id, created_at);

    ALTER TABLE users ADD FOREIGN KEY (photo_key) REFERENCES media_files ON DELETE SET NULL;
    CREATE INDEX ON users (photo_key) WHERE photo_key IS NOT NULL;
  `.execute(database);
}
