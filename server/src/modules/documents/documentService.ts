import type { IdentityDocuments, SaveDocumentsRequest } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/database';
import { runInTransaction } from '../../database/transaction';
import { buildAssociatedData, decryptBytes, encryptBytes, type EncryptedFieldName } from '../../encryption';
import { attachMedia, deleteMedia } from '../media/mediaAttachment';
import { updateDocumentConsent } from '../tournaments/squadQueries';
import type { TournamentAction } from '../tournaments/tournamentAccess';
import { publishTournamentUpdate } from '../tournaments/tournamentDetail';
import { authorizeDocumentRead } from './documentAccess';
import { selectOfficialEntries } from './documentQueries';

/** Returns the decrypted documents of `ownerId`, or null if none are on file. The caller checks access. */
export async function findDocuments(
  { database, config }: ServiceContext,
  ownerId: string,
): Promise<IdentityDocuments | null> {
  const row = await database
    .selectFrom('identityDocuments')
    .selectAll()
    .where('userId', '=', ownerId)
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }

  const decryptField = (name: EncryptedFieldName, value: Buffer): string =>
    decryptBytes(config.ENCRYPTION_KEY, value, buildAssociatedData(ownerId, name)).toString();
  return {
    documentType: row.documentType,
    documentNumber: decryptField('documentNumber', row.encryptedDocumentNumber),
    taxCode: decryptField('taxCode', row.encryptedTaxCode),
    imageKey: row.imageKey,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function readPlayerDocuments(
  context: ServiceContext,
  { userId, tournamentId, playerId }: TournamentAction & { playerId: string },
): Promise<IdentityDocuments | null> {
  await authorizeDocumentRead(context, { userId, tournamentId, ownerId: playerId, part: 'details' });
  return findDocuments(context, playerId);
}

export function saveDocuments(
  context: ServiceContext,
  input: SaveDocumentsRequest & { userId: string },
): Promise<void> {
  const { userId, documentType, documentNumber, taxCode, imageKey } = input;
  const encryptField = (name: EncryptedFieldName, value: string): Buffer =>
    encryptBytes(context.config.ENCRYPTION_KEY, Buffer.from(value), buildAssociatedData(userId, name));
  const columns = {
    documentType,
    encryptedDocumentNumber: encryptField('documentNumber', documentNumber),
    encryptedTaxCode: encryptField('taxCode', taxCode),
    imageKey,
    updatedAt: context.clock.now(),
  };

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { previousImageKey, tournamentIds } = await lockDocuments(database, userId);

    if (imageKey !== previousImageKey) {
      await attachMedia(transaction, { key: imageKey, userId, purpose: 'document', ownerId: userId });
    }
    await database
      .insertInto('identityDocuments')
      .values({ ...columns, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
    // Deleting an image cascades to the row that refers to it, so this follows the upsert.
    if (previousImageKey !== undefined && previousImageKey !== imageKey) {
      await deleteMedia(transaction, [previousImageKey]);
    }

    for (const tournamentId of tournamentIds) {
      if (tournamentId === input.shareWithTournamentId) {
        await updateDocumentConsent(database, { tournamentId, userId }, true);
      }
      await publishTournamentUpdate(transaction, tournamentId);
    }
  });
}

/** Erases the details and the image, and withdraws every consent. */
export function deleteDocuments(context: ServiceContext, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { previousImageKey, tournamentIds } = await lockDocuments(database, userId);
    if (previousImageKey === undefined) {
      return;
    }

    await database.deleteFrom('identityDocuments').where('userId', '=', userId).execute();
    await deleteMedia(transaction, [previousImageKey]);
    for (const tournamentId of tournamentIds) {
      await updateDocumentConsent(database, { tournamentId, userId }, false);
      await publishTournamentUpdate(transaction, tournamentId);
    }
  });
}

/** Serializes writes to the documents of `userId`, and locks the tournaments that show their status. */
async function lockDocuments(
  database: Database,
  userId: string,
): Promise<{ previousImageKey?: string; tournamentIds: string[] }> {
  // The first save has no row to lock.
  await acquireAdvisoryLock(database, `documents:${userId}`);
  const tournaments = await selectOfficialEntries(database, userId)
    .select('tournaments.id')
    .orderBy('tournaments.id')
    .forNoKeyUpdate('tournaments')
    .execute();
  const row = await database
    .selectFrom('identityDocuments')
    .select('imageKey')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { previousImageKey: row?.imageKey, tournamentIds: tournaments.map(({ id }) => id) };
}
