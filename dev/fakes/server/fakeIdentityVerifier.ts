import { randomUUID } from 'node:crypto';

import type { SocialProvider } from '@cinque/core';
import type { RevocableIdentityProvider, VerifiedIdentity } from '@cinque/server/adapters/identityVerifier';

import { DEMO_IDENTITIES } from '../demoIdentities';

interface FakeIdentityProvider extends RevocableIdentityProvider {
  revokedTokens: string[];
  /** Returns a random ID token that verifies as `identity`. */
  issueIdToken(identity: VerifiedIdentity): string;
}

export type FakeIdentityVerifier = Record<SocialProvider, FakeIdentityProvider>;

/** Tokens are opaque and carry no claims, because the dev API is open to the LAN and a caller must not choose an email. */
export function createFakeIdentityVerifier(): FakeIdentityVerifier {
  return { apple: createFakeIdentityProvider('apple'), google: createFakeIdentityProvider('google') };
}

function createFakeIdentityProvider(provider: SocialProvider): FakeIdentityProvider {
  const demoIdentity = DEMO_IDENTITIES[provider];
  const identitiesByToken = new Map<string, VerifiedIdentity>([
    [demoIdentity.idToken, { subject: 'demo', verifiedEmail: demoIdentity.email }],
  ]);
  const revokedTokens: string[] = [];

  return {
    revokedTokens,
    issueIdToken(identity) {
      const idToken = randomUUID();
      identitiesByToken.set(idToken, identity);
      return idToken;
    },
    verifyCredential: ({ idToken }) => Promise.resolve(identitiesByToken.get(idToken) ?? null),
    revokeRefreshToken(refreshToken) {
      revokedTokens.push(refreshToken);
      return Promise.resolve();
    },
  };
}
