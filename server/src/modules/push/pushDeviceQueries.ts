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

/** Makes `device` the only one of `sessionId`, and takes its token from any other session. */
export async function upsertDevice(database: Database, sessionId: string, device: PushDevice): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The row lock serializes this with a sign-out and with a concurrent token rotation.
    const session = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (session === undefined) {
      return;
    }
    await transaction
      .deleteFrom('pushDevices')
      .where('sessionId', '=', sessionId)
      .where('token', '<>', device.token)
      .execute();
    await transaction
      .insertInto('pushDevices')
      .values({ sessionId, ...device })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, gateway: device.gateway }))
      .execute();
  });
}
