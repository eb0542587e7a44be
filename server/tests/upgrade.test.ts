import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { dropDatabase, getDatabaseUrl } from '@cinque/dev/databaseAdministration';
import { createTestDatabase, startServerOnDatabase } from '@cinque/dev/testing/testServer';
import { Migrator, sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';

import { createDatabase } from '../src/database/database';
import { migrations } from '../src/database/migrations';
import { createLogger } from '../src/logger';
import { getThreadStatus } from '../src/modules/chat/threadStatusQueries';
import { getOwnRank } from '../src/modules/leaderboard/leaderboardService';
import { listNotifications } from '../src/modules/notifications/notificationService';

/** The later migrations alter tables that already hold rows. */
const BASELINE_MIGRATION = '0200_social';

const userId = randomUUID();
const threadId = randomUUID();
const databaseName = await createBaselineDatabase();
const server = await startServerOnDatabase(databaseName);
afterAll(async () => {
  await server.close();
  await dropDatabase(databaseName);
});

/** Inserts the rows with SQL, because the services require the latest schema. */
async function createBaselineDatabase(): Promise<string> {
  const name = await createTestDatabase('template0');
  const database = createDatabase(getDatabaseUrl(name), createLogger());
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateTo(BASELINE_MIGRATION);
  assert.ifError(error);

  await sql`
    INSERT INTO users (id, display_name, language, star_sum, rating_count, created_at)
    VALUES
      (${userId}, 'Ranked second', 'en', 40, 10, now()),
      (DEFAULT, 'Ranked first', 'en', 50, 10, now()),
      (DEFAULT, 'Unranked', 'en', 20, 4, now())
  `.execute(database);
  const event = { type: 'standings_published', tournament: { id: randomUUID(), name: 'Coppa Navile' } };
  await sql`
    INSERT INTO notifications (user_id, event, is_read, created_at)
    VALUES (${userId}, ${JSON.stringify(event)}, true, now())
  `.execute(database);
  await sql`INSERT INTO chat_threads (id, version, last_message_at) VALUES (${threadId}, 1, now())`.execute(
    database,
  );
  await sql`
    INSERT INTO messages (thread_id, sequence, version, sender_id, client_id, text, created_at)
    SELECT ${threadId}, 1, 1, id, ${randomUUID()}, 'Who brings the bibs?', now()
    FROM users WHERE display_name = 'Unranked'
  `.execute(database);

  await database.destroy();
  return name;
}

describe('migrating a database that holds rows', () => {
  it('counts the existing ranked players in a rank', async () => {
    const { rank } = await getOwnRank(server.context, { userId });

    expect(rank).toBe(2);
  });

  it('counts an existing message as unread', async () => {
    const { unreadCount } = await getThreadStatus(server.database, { userId, threadId });

    expect(unreadCount).toBe(1);
  });

  it('keeps a notification and its read state', async () => {
    const { items } = await listNotifications(server.context, { userId, language: 'en', limit: 10 });

    expect(items).toMatchObject([{ id: 1, type: 'standings_published', isRead: true }]);
  });
});
