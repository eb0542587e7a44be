import type { ServiceContext } from '../../context';
import { buildAssociatedData, decryptBytes, encryptBytes } from '../../encryption';
import { logError } from '../../logger';
import { appleTokenRevocationJob } from '../auth/socialIdentities';
import { getFileName } from '../media/mediaFiles';

type ReencryptBytes = (encrypted: Buffer, associatedData: string) => Buffer;

interface EncryptedRecord {
  description: string;
  rewriteRecord: (reencryptBytes: ReencryptBytes) => Promise<unknown>;
}

/**
 * Re-encrypts every secret from `config.ENCRYPTION_KEY` to `newKey`. No server may be running.
 * It can be repeated after an interruption. A record that fails is logged and left unchanged.
 */
export async function rotateEncryptionKey(
  context: ServiceContext,
  newKey: string,
): Promise<{ recordCount: number; failureCount: number }> {
  const { config, jobQueue, logger } = context;
  const revocationCount = await jobQueue.getQueueSize(appleTokenRevocationJob.name, { before: 'completed' });
  if (revocationCount > 0) {
    throw new Error(
      `${revocationCount} ${appleTokenRevocationJob.name} jobs still need ENCRYPTION_KEY; run the server until they finish`,
    );
  }

  const reencryptBytes: ReencryptBytes = (encrypted, associatedData) =>
    canDecrypt(newKey, encrypted, associatedData)
      ? encrypted
      : encryptBytes(newKey, decryptBytes(config.ENCRYPTION_KEY, encrypted, associatedData), associatedData);

  const records = [
    ...(await listDocumentDetails(context)),
    ...(await listDocumentImages(context)),
    ...(await listRefreshTokens(context)),
  ];
  let failureCount = 0;
  for (const { description, rewriteRecord } of records) {
    try {
      await rewriteRecord(reencryptBytes);
    } catch (error) {
      logError(logger, `re-encrypting the ${description} failed`, error);
      failureCount += 1;
    }
  }
  return { recordCount: records.length, failureCount };
}

function canDecrypt(hexKey: string, encrypted: Buffer, associatedData: string): boolean {
  try {
    decryptBytes(hexKey, encrypted, associatedData);
    return true;
  } catch {
    return false;
  }
}

async function listDocumentDetails({ database }: ServiceContext): Promise<EncryptedRecord[]> {
  const rows = await database.selectFrom('identityDocuments').selectAll().execute();
  return rows.map(({ userId, encryptedDocumentNumber, encryptedTaxCode }) => ({
    description: `document details of user ${userId}`,
    rewriteRecord: (reencryptBytes) =>
      database
        .updateTable('identityDocuments')
        .set({
          encryptedDocumentNumber: reencryptBytes(
            encryptedDocumentNumber,
            buildAssociatedData(userId, 'documentNumber'),
          ),
          encryptedTaxCode: reencryptBytes(encryptedTaxCode, buildAssociatedData(userId, 'taxCode')),
        })
        .where('userId', '=', userId)
        .execute(),
  }));
}

async function listDocumentImages({ database, mediaStorage }: ServiceContext): Promise<EncryptedRecord[]> {
  const rows = await database
    .selectFrom('mediaFiles')
    .select('key')
    .where('purpose', '=', 'document')
    .execute();
  return rows.map(({ key }) => ({
    description: `document image ${key}`,
    async rewriteRecord(reencryptBytes) {
      const fileName = getFileName(key, 'full');
      await mediaStorage.writeFile(fileName, reencryptBytes(await mediaStorage.readFile(fileName), key));
    },
  }));
}

async function listRefreshTokens({ database }: ServiceContext): Promise<EncryptedRecord[]> {
  const rows = await database
    .selectFrom('socialIdentities')
    .selectAll()
    .where('encryptedRefreshToken', 'is not', null)
    .$narrowType<{ encryptedRefreshToken: Buffer }>()
    .execute();
  return rows.map(({ provider, subject, userId, encryptedRefreshToken }) => ({
    description: `refresh token of user ${userId}`,
    rewriteRecord: (reencryptBytes) =>
      database
        .updateTable('socialIdentities')
        .set({
          encryptedRefreshToken: reencryptBytes(
            encryptedRefreshToken,
            buildAssociatedData(userId, 'refreshToken'),
          ),
        })
        .where('provider', '=', provider)
        .where('subject', '=', subject)
        .execute(),
  }));
}
