import { randomUUID } from 'node:crypto';

import type { SocialProvider } from '@cinque/core';
import type { VerifiedIdentity } from '@cinque/server/adapters/identityVerifier';
import type { AxiosResponse } from 'axios';

import type { TestServer } from '../testServer';
import { generateEmail } from './users';

/** Calls `POST /auth/social` with a valid credential, by default of a new identity with a new verified email. */
export function signInAsIdentity(
  server: TestServer,
  provider: SocialProvider,
  overrides: Partial<VerifiedIdentity> = {},
): Promise<AxiosResponse> {
  const identity = { subject: randomUUID(), verifiedEmail: generateEmail(), ...overrides };
  const idToken = server.identityVerifier[provider].issueIdToken(identity);
  return server.api.post('/auth/social', { provider, idToken, authorizationCode: 'code' });
}
