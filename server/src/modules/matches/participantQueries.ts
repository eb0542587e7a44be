import type { MatchPayments } from '@cinque/core';
import type { Insertable, Updateable } from 'kysely';

import type { Database } from '../../database/database';
import type { MatchAction } from './matchAccess';
import type { MatchTables } from './matchTables';

export async function insertParticipant(
  database: Database,
  participant: Insertable<MatchTables['matchParticipants']>,
): Promise<void> {
  await database.insertInto('matchParticipants').values(participant).execute();
}

export async function updateParticipants(
  database: Database,
  participantIds: string[],
  changes: Updateable<MatchTables['matchParticipants']>,
): Promise<void> {
  if (participantIds.length > 0) {
    await database.updateTable('matchParticipants').set(changes).where('id', 'in', participantIds).execute();
  }
}

export async function deleteParticipant(database: Database, participantId: string): Promise<void> {
  await database.deleteFrom('matchParticipants').where('id', '=', participantId).execute();
}

export async function loadPayments(database: Database, matchId: string): Promise<MatchPayments> {
  const rows = await database
    .selectFrom('matchParticipants')
    .select(['id', 'paidCents'])
    .where('matchId', '=', matchId)
    .where('paidCents', '>', 0)
    .execute();
  return { paidCentsById: Object.fromEntries(rows.map(({ id, paidCents }) => [id, paidCents])) };
}

export async function insertWaitlistEntry(
  database: Database,
  { matchId, userId }: MatchAction,
): Promise<void> {
  await database.insertInto('matchWaitlistEntries').values({ matchId, userId }).execute();
}

export async function deleteWaitlistEntry(
  database: Database,
  { matchId, userId }: MatchAction,
): Promise<void> {
  await database
    .deleteFrom('matchWaitlistEntries')
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .execute();
}
