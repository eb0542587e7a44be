import { createPrivateKey } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';

import { type Environment, parseOptionalEnvironment } from '../config';
import type { RevocableIdentityProvider } from './identityVerifier';
import { createIdTokenVerifier } from './idTokenVerifier';
import { privateKeySchema } from './privateKeySchema';

const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 8000;
const CLIENT_SECRET_LIFETIME = '5 minutes';

const appleConfigSchema = z.object({
  APPLE_SIGN_IN_BUNDLE_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
});
type AppleConfig = z.infer<typeof appleConfigSchema>;

const tokenReplySchema = z.union([
  z.object({ id_token: z.string(), refresh_token: z.string() }),
  z.object({ error: z.string() }),
]);

/** Creates the client of Sign in with Apple, or returns undefined if no `APPLE_SIGN_IN_` variable is set. */
export function createAppleIdentityProvider(
  environment: Environment,
  apiOrigin = APPLE_ISSUER,
): RevocableIdentityProvider | undefined {
  const config = parseOptionalEnvironment(appleConfigSchema, environment);
  if (config === undefined) {
    return undefined;
  }

  const verifyIdToken = createIdTokenVerifier({
    keySetUrl: `${apiOrigin}/auth/keys`,
    issuer: [APPLE_ISSUER],
    audience: [config.APPLE_SIGN_IN_BUNDLE_ID],
  });
  return {
    async verifyCredential({ idToken, authorizationCode }) {
      const identity = await verifyIdToken(idToken);
      if (identity === null || authorizationCode === undefined) {
        return null;
      }
      // A code works once, so the exchange also rejects a replayed credential.
      const grant = await exchangeAuthorizationCode(config, `${apiOrigin}/auth/token`, authorizationCode);
      return grant?.subject === identity.subject ? { ...identity, refreshToken: grant.refreshToken } : null;
    },
    async revokeRefreshToken(token) {
      const url = `${apiOrigin}/auth/revoke`;
      const response = await postForm(config, url, { token, token_type_hint: 'refresh_token' });
      if (!response.ok) {
        throw new Error(`POST ${url} failed with status ${response.status}: ${await response.text()}`);
      }
    },
  };
}

/** Returns null if `code` is unknown, expired or used. */
async function exchangeAuthorizationCode(
  config: AppleConfig,
  url: string,
  code: string,
): Promise<{ subject?: string; refreshToken: string } | null> {
  const response = await postForm(config, url, { code, grant_type: 'authorization_code' });
  const reply = tokenReplySchema.parse(await response.json());
  if ('id_token' in reply) {
    return { subject: decodeJwt(reply.id_token).sub, refreshToken: reply.refresh_token };
  }
  if (reply.error === 'invalid_grant') {
    return null;
  }
  throw new Error(`POST ${url} failed with status ${response.status}: ${reply.error}`);
}

async function postForm(config: AppleConfig, url: string, fields: Record<string, string>): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(config.APPLE_SIGN_IN_TEAM_ID)
    .setSubject(config.APPLE_SIGN_IN_BUNDLE_ID)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(createPrivateKey(config.APPLE_SIGN_IN_PRIVATE_KEY));

  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: config.APPLE_SIGN_IN_BUNDLE_ID,
      client_secret: clientSecret,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
