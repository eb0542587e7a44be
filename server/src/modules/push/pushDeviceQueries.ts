import type { Language, PushDevice, PushGatewayName, PushKind } from '@cinque/core';

import type { Database } from '../../database/database';

export function findDevice(database: Database, sessionId: string): Promise<PushDevice | undefined> {
  return database
    .selectFrom('pushDevices')
    .select(['gateway', 'token'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
}

export async function deleteDeviceByToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushDevices').where('token', '=', token).execute();
}

/** Lists the devices of those `userIds` who have not turned `kind` off. */
export function listRecipientDevices(
  database: Database,
  userIds: string[],
  kind: PushKind,
): Promise<{ sessionId: string; gateway: PushGatewayName; language: Language }[]> {
  return database
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('pushPreferences', (join) =>
      join.onRef('pushPreferences.userId', '=', 'users.id').on('pushPreferences.kind', '=', kind),
    )
    .select(['pushDevices.sessionId', 'pushDevices.gateway', 'users.language'])
    .where((builder) => builder('sessions.userId', '=', builder.fn.any(builder.val(userIds))))
    .where('pushPreferences.isEnabled', 'is not', false)
    .execute();
}
