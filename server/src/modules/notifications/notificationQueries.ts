import type { NotificationEvent } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';

export async function insertNotifications(
  database: Database,
  values: { userIds: string[]; actorId: string | null; event: NotificationEvent; createdAt: Date },
): Promise<void> {
  const { userIds, actorId, event, createdAt } = values;
  await sql`
    INSERT INTO notifications (user_id, actor_id, event, created_at)
    SELECT unnest(${userIds}::uuid[]), ${actorId}, ${JSON.stringify(event)}, ${createdAt}
  `.execute(database);
}
