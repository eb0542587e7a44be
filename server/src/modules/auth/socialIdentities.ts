import type { SocialProvider } from '@cinque/core';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import type { TransactionContext } from '../../database/transaction';
import { buildAssociatedData, decryptBytes, encryptBytes } from '../../encryption';
import { enqueueJobs } from '../../jobs/enqueueJobs';
import type { QueuedJob } from '../../jobs/jobTypes';

interface IdentityKey {
  provider: SocialProvider;
  subject: string;
}

export async function findIdentityUserId(
  database: Database,
  { provider, subject }: IdentityKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('socialIdentities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row?.userId;
}

/** Inserts the identity, or replaces the refresh token of a known one. */
export async function saveSocialIdentity(
  { database, config, clock }: ServiceContext,
  { provider, subject, userId, refreshToken }: IdentityKey & { userId: string; refreshToken?: string },
): Promise<void> {
  const encryptedRefreshToken =
    refreshToken === undefined
      ? null
      : encryptBytes(
          config.ENCRYPTION_KEY,
          Buffer.from(refreshToken),
          buildAssociatedData(userId, 'refreshToken'),
        );
  await database
    .insertInto('socialIdentities')
    .values({ provider, subject, userId, encryptedRefreshToken, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ encryptedRefreshToken }),
    )
    .execute();
}

/** Deletes the identities of `userId`, and enqueues the revocation of their refresh tokens. */
export async function deleteSocialIdentities(transaction: TransactionContext, userId: string): Promise<void> {
  const rows = await transaction.database
    .deleteFrom('socialIdentities')
    .where('userId', '=', userId)
    .returning('encryptedRefreshToken')
    .execute();
  const encryptedTokens = rows.flatMap((row) => row.encryptedRefreshToken?.toString('base64') ?? []);
  await enqueueJobs(
    transaction,
    appleTokenRevocationJob,
    encryptedTokens.map((encryptedToken) => ({ userId, encryptedToken })),
  );
}

export const appleTokenRevocationJob: QueuedJob<{ userId: string; encryptedToken: string }> = {
  name: 'revoke-apple-token',
  retryOptions: { retryLimit: 12, retryDelay: 60, retryBackoff: true },
  async run({ config, identityVerifier }, { userId, encryptedToken }) {
    if (identityVerifier.apple === undefined) {
      throw new Error(`cannot revoke the token of user ${userId}: provider apple is not configured`);
    }
    const refreshToken = decryptBytes(
      config.ENCRYPTION_KEY,
      Buffer.from(encryptedToken, 'base64'),
      buildAssociatedData(userId, 'refreshToken'),
    );
    await identityVerifier.apple.revokeRefreshToken(refreshToken.toString());
  },
};
