import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { signInAsIdentity } from '@cinque/dev/testing/factories/socialSignIn';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { exportAccount } from '../accountData/exportAccount';
import { appleTokenRevocationJob } from '../auth/socialIdentities';
import { getFileName } from '../media/mediaFiles';
import { rotateEncryptionKey } from './rotateEncryptionKey';

const NEW_KEY = 'c4'.repeat(32);

const server = await setUpTestServer();
const rotatedContext = { ...server.context, config: { ...server.config, ENCRYPTION_KEY: NEW_KEY } };

// A rotation covers the whole database.
beforeEach(async () => {
  await server.database.deleteFrom('mediaFiles').execute();
  await server.database.deleteFrom('socialIdentities').execute();
  await server.context.jobQueue.clearStorage();
});

async function createUserWithDocuments() {
  const user = await createTestUser(server);
  return { user, ...(await createTestDocuments(server, user)) };
}

async function createAppleUser() {
  const user = await createTestUser(server);
  await signInAsIdentity(server, 'apple', { verifiedEmail: user.email, refreshToken: 'refresh-token' });
  return user;
}

async function readDocuments(context, user) {
  const { documents, documentPhoto } = await exportAccount(context, user.id);
  return { documents, documentPhoto };
}

describe('rotateEncryptionKey', () => {
  it('makes the details and the image of a document readable with the new key', async () => {
    const { user } = await createUserWithDocuments();
    const expected = await readDocuments(server.context, user);

    await rotateEncryptionKey(server.context, NEW_KEY);

    expect(await readDocuments(rotatedContext, user)).toEqual(expected);
  });

  it("makes Apple's refresh token readable with the new key", async () => {
    const user = await createAppleUser();

    await rotateEncryptionKey(server.context, NEW_KEY);

    await user.api.delete('/me');
    await runQueuedJobs({ ...server, context: rotatedContext }, appleTokenRevocationJob);
    expect(server.identityVerifier.apple.revokedTokens).toEqual(['refresh-token']);
  });

  it('accepts the records that an earlier run re-encrypted', async () => {
    await createUserWithDocuments();
    await rotateEncryptionKey(server.context, NEW_KEY);
    await createUserWithDocuments();

    expect(await rotateEncryptionKey(server.context, NEW_KEY)).toEqual({ recordCount: 4, failureCount: 0 });
  });

  it('continues after a missing file, and counts it', async () => {
    vi.spyOn(server.logger, 'error').mockImplementationOnce(() => server.logger);
    const { imageKey } = await createUserWithDocuments();
    await server.mediaStorage.deleteFile(getFileName(imageKey, 'full'));
    await createUserWithDocuments();

    expect(await rotateEncryptionKey(server.context, NEW_KEY)).toEqual({ recordCount: 4, failureCount: 1 });
  });

  it('refuses while a queued revocation needs the current key', async () => {
    const user = await createAppleUser();
    await user.api.delete('/me');

    await expect(rotateEncryptionKey(server.context, NEW_KEY)).rejects.toThrow('still need ENCRYPTION_KEY');
  });
});
