import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';

import { getListeningPort, LOOPBACK_ADDRESS } from '@cinque/dev/network';
import express from 'express';
import { jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createAppleIdentityProvider } from './appleIdentityProvider';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

const providerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const unrelatedKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const environment = {
  APPLE_SIGN_IN_BUNDLE_ID: 'app.cinque',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM123456',
  APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
  APPLE_SIGN_IN_PRIVATE_KEY: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
};

const nowSeconds = Math.floor(Date.now() / 1000);
const USER_CLAIMS = {
  sub: 'subject-1',
  email: 'Anna@Example.com',
  email_verified: true,
  exp: nowSeconds + 3600,
};
const APPLE_CLAIMS = { ...USER_CLAIMS, iss: 'https://appleid.apple.com', aud: 'app.cinque' };
const GOOGLE_CLAIMS = { ...USER_CLAIMS, iss: 'https://accounts.google.com', aud: 'web-client' };

async function signCredential(claims: object, privateKey = providerKeys.privateKey) {
  const idToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
  return { idToken, authorizationCode: 'code-1' };
}

/** Starts a local server with both providers' key sets and Apple's token endpoints, and a provider that uses it. */
async function startProvider(createProvider, { keySetStatus = 200, appleError = '' } = {}) {
  const forms = [];
  const tokenReply = { id_token: (await signCredential(APPLE_CLAIMS)).idToken, refresh_token: 'refresh-1' };
  const server = express()
    .get(['/auth/keys', '/oauth2/v3/certs'], (_request, response) => {
      const key = { ...providerKeys.publicKey.export({ format: 'jwk' }), kid: 'key-1' };
      response.status(keySetStatus).json({ keys: [key] });
    })
    .post(['/auth/token', '/auth/revoke'], express.urlencoded(), (request, response) => {
      forms.push({ path: request.path, ...request.body });
      response.status(appleError ? 400 : 200).json(appleError ? { error: appleError } : tokenReply);
    })
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    forms,
    provider: createProvider(environment, `http://${LOOPBACK_ADDRESS}:${getListeningPort(server)}`),
  };
}

describe.each([
  ['Apple', createAppleIdentityProvider, APPLE_CLAIMS],
  ['Google', createGoogleIdentityProvider, GOOGLE_CLAIMS],
])('ID token verification for %s', (_name, createProvider, claims) => {
  async function verifyClaims(overrides: object, privateKey?) {
    const { provider } = await startProvider(createProvider);
    return provider.verifyCredential(await signCredential({ ...claims, ...overrides }, privateKey));
  }

  it('is absent without configuration', () => {
    expect(createProvider({})).toBeUndefined();
  });

  it.each([true, 'true'])('returns the normalized email when email_verified is %j', async (value) => {
    expect(await verifyClaims({ email_verified: value })).toMatchObject({
      subject: 'subject-1',
      verifiedEmail: 'anna@example.com',
    });
  });

  it.each([false, 'false', undefined])('returns no email when email_verified is %j', async (value) => {
    expect(await verifyClaims({ email_verified: value })).toMatchObject({ verifiedEmail: null });
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: nowSeconds - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, overrides) => {
    expect(await verifyClaims(overrides)).toBeNull();
  });

  it('rejects a token signed with another key', async () => {
    expect(await verifyClaims({}, unrelatedKeys.privateKey)).toBeNull();
  });

  it.each([
    ['an unsigned token', new UnsecuredJWT(claims).encode()],
    ['a malformed token', 'not.a.token'],
  ])('rejects %s', async (_description, idToken) => {
    const { provider } = await startProvider(createProvider);

    expect(await provider.verifyCredential({ idToken, authorizationCode: 'code-1' })).toBeNull();
  });

  it('throws when the key set is unavailable', async () => {
    const { provider } = await startProvider(createProvider, { keySetStatus: 503 });

    await expect(provider.verifyCredential(await signCredential(claims))).rejects.toThrow('Key Set');
  });
});

describe('createGoogleIdentityProvider', () => {
  it.each([{ aud: 'ios-client' }, { iss: 'accounts.google.com' }])(
    'accepts the alternative claim %j',
    async (claim) => {
      const { provider } = await startProvider(createGoogleIdentityProvider);

      const identity = await provider.verifyCredential(await signCredential({ ...GOOGLE_CLAIMS, ...claim }));

      expect(identity.subject).toBe('subject-1');
    },
  );
});

describe('createAppleIdentityProvider', () => {
  it('names the missing variable of a partial configuration', () => {
    expect(() => createAppleIdentityProvider({ ...environment, APPLE_SIGN_IN_KEY_ID: '' })).toThrow(
      'APPLE_SIGN_IN_KEY_ID: not set',
    );
  });

  it('exchanges the authorization code for a refresh token', async () => {
    const { provider, forms } = await startProvider(createAppleIdentityProvider);

    const identity = await provider.verifyCredential(await signCredential(APPLE_CLAIMS));

    expect(forms).toMatchObject([
      { path: '/auth/token', client_id: 'app.cinque', grant_type: 'authorization_code', code: 'code-1' },
    ]);
    expect(identity.refreshToken).toBe('refresh-1');
  });

  it('rejects a used authorization code', async () => {
    const { provider } = await startProvider(createAppleIdentityProvider, { appleError: 'invalid_grant' });

    expect(await provider.verifyCredential(await signCredential(APPLE_CLAIMS))).toBeNull();
  });

  it('rejects the authorization code of another subject', async () => {
    const { provider } = await startProvider(createAppleIdentityProvider);

    expect(
      await provider.verifyCredential(await signCredential({ ...APPLE_CLAIMS, sub: 'subject-2' })),
    ).toBeNull();
  });

  it('revokes a refresh token', async () => {
    const { provider, forms } = await startProvider(createAppleIdentityProvider);

    await provider.revokeRefreshToken('refresh-1');

    expect(forms).toMatchObject([
      { path: '/auth/revoke', token: 'refresh-1', token_type_hint: 'refresh_token' },
    ]);
  });

  it('authenticates with a client secret signed by its key', async () => {
    const { provider, forms } = await startProvider(createAppleIdentityProvider);

    await provider.revokeRefreshToken('refresh-1');

    expect(await jwtVerify(forms[0].client_secret, clientKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456', sub: 'app.cinque', aud: 'https://appleid.apple.com' },
    });
  });

  it('throws when a revocation is refused, so that its job is retried', async () => {
    const { provider } = await startProvider(createAppleIdentityProvider, { appleError: 'invalid_client' });

    await expect(provider.revokeRefreshToken('refresh-1')).rejects.toThrow('invalid_client');
  });
});
