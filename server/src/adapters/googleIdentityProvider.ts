import * as z from 'zod';

import { type Environment, parseOptionalEnvironment } from '../config';
import type { IdentityProvider } from './identityVerifier';
import { createIdTokenVerifier } from './idTokenVerifier';

const GOOGLE_API_ORIGIN = 'https://www.googleapis.com';

const googleConfigSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

/** Creates the verifier of Google's ID tokens, or returns undefined if no client id is set. */
export function createGoogleIdentityProvider(
  environment: Environment,
  apiOrigin = GOOGLE_API_ORIGIN,
): IdentityProvider | undefined {
  const clientIds = parseOptionalEnvironment(googleConfigSchema, environment);
  if (clientIds === undefined) {
    return undefined;
  }

  const verifyIdToken = createIdTokenVerifier({
    keySetUrl: `${apiOrigin}/oauth2/v3/certs`,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: Object.values(clientIds),
  });
  return { verifyCredential: ({ idToken }) => verifyIdToken(idToken) };
}
