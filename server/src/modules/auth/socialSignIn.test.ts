import { listTablesContaining } from '@cinque/dev/testing/databaseScans';
import { signInAsIdentity } from '@cinque/dev/testing/factories/socialSignIn';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { updateUserRow } from '../users/userQueries';

const server = await setUpTestServer();

afterEach(() => vi.restoreAllMocks());

describe('POST /auth/social', () => {
  it.each(['apple', 'google'])('creates an account and a session for a new %s identity', async (provider) => {
    const verifiedEmail = generateEmail();

    const { data } = await signInAsIdentity(server, provider, { verifiedEmail });

    const response = await createApiClient(server.url, data.token).get('/me');
    expect(response.data).toMatchObject({ email: verifiedEmail, hasProfile: false });
  });

  it('joins the account that has the verified email', async () => {
    const user = await createTestUser(server);

    const { data } = await signInAsIdentity(server, 'google', { verifiedEmail: user.email });

    expect(data.account.id).toBe(user.id);
  });

  it('rejects a new identity without a verified email', async () => {
    const response = await signInAsIdentity(server, 'google', { verifiedEmail: null });

    expect(response).toMatchObject({ status: 403, data: { code: 'SOCIAL_EMAIL_UNVERIFIED' } });
  });

  it('keeps a known identity in its account when its email becomes that of another', async () => {
    const otherUser = await createTestUser(server);
    const first = await signInAsIdentity(server, 'google', { subject: 'renamed' });

    const second = await signInAsIdentity(server, 'google', {
      subject: 'renamed',
      verifiedEmail: otherUser.email,
    });

    expect(second.data.account).toEqual(first.data.account);
  });

  it('separates equal subjects of two providers', async () => {
    const apple = await signInAsIdentity(server, 'apple', { subject: 'shared' });
    const google = await signInAsIdentity(server, 'google', { subject: 'shared' });

    expect(google.data.account.id).not.toBe(apple.data.account.id);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const identity = { subject: 'concurrent', verifiedEmail: generateEmail() };

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => signInAsIdentity(server, 'google', identity)),
    );

    expect(new Set(responses.map(({ data }) => data.account.id)).size).toBe(1);
  });

  it('rejects a suspended account', async () => {
    const user = await createTestUser(server);
    await updateUserRow(server.database, user.id, { suspendedAt: server.clock.now() });

    const response = await signInAsIdentity(server, 'apple', { verifiedEmail: user.email });

    expect(response).toMatchObject({ status: 403, data: { code: 'ACCOUNT_SUSPENDED' } });
  });

  it('stores no refresh token in plaintext', async () => {
    const response = await signInAsIdentity(server, 'apple', { refreshToken: 'secret-refresh-token' });

    expect(response.status).toBe(200);
    expect(await listTablesContaining(server.database, 'secret-refresh-token')).toEqual([]);
  });

  it('rejects a token that the provider did not issue', async () => {
    const response = await server.api.post('/auth/social', { provider: 'google', idToken: generateEmail() });

    expect(response).toMatchObject({ status: 400, data: { code: 'SOCIAL_CREDENTIAL_INVALID' } });
  });

  it('requires an authorization code from Apple', async () => {
    const response = await server.api.post('/auth/social', { provider: 'apple', idToken: 'token' });

    expect(response.data).toMatchObject({
      code: 'VALIDATION_FAILED',
      details: { field: 'authorizationCode' },
    });
  });

  it('reports an unavailable provider as a temporary failure', async () => {
    vi.spyOn(server.logger, 'error').mockReturnThis();
    vi.spyOn(server.identityVerifier.google, 'verifyCredential').mockRejectedValue(new Error('timeout'));

    expect(await signInAsIdentity(server, 'google')).toMatchObject({
      status: 503,
      data: { code: 'SOCIAL_PROVIDER_UNAVAILABLE' },
    });
  });

  it('rejects a provider that is not configured', async () => {
    vi.spyOn(server.identityVerifier, 'google', 'get').mockReturnValue(undefined);

    const response = await server.api.post('/auth/social', { provider: 'google', idToken: 'token' });

    expect(response.data.code).toBe('SOCIAL_PROVIDER_NOT_CONFIGURED');
  });
});
