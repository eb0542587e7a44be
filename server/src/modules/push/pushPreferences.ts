import { PUSH_KINDS, type PushPreferences } from '@cinque/core';

import type { Database } from '../../database/database';

export async function getPushPreferences(database: Database, userId: string): Promise<PushPreferences> {
  const rows = await database
    .selectFrom('pushPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const preferences = { invite: true, tournament: true, message: true };
  for (const { kind, isEnabled } of rows) {
    preferences[kind] = isEnabled;
  }
  return preferences;
}

export async function savePushPreferences(
  database: Database,
  userId: string,
  changes: Partial<PushPreferences>,
): Promise<PushPreferences> {
  const rows = PUSH_KINDS.flatMap((kind) => {
    const isEnabled = changes[kind];
    return isEnabled === undefined ? [] : [{ userId, kind, isEnabled }];
  });
  if (rows.length > 0) {
    await database
      .insertInto('pushPreferences')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'kind'])
          .doUpdateSet((builder) => ({ isEnabled: builder.ref('excluded.isEnabled') })),
      )
      .execute();
  }
  return getPushPreferences(database, userId);
}
