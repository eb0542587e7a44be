import type { SocialProvider } from '@cinque/core';

export interface VerifiedIdentity {
  /** The provider's permanent id of the user. */
  subject: string;
  /** Null unless the provider has verified it. */
  verifiedEmail: string | null;
  /** Present if the provider requires revocation when the account is deleted. */
  refreshToken?: string;
}

export interface IdentityProvider {
  /** Resolves with null for an invalid credential. Rejects if the provider is unavailable. */
  verifyCredential(credential: {
    idToken: string;
    authorizationCode?: string;
  }): Promise<VerifiedIdentity | null>;
}

export interface RevocableIdentityProvider extends IdentityProvider {
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

/** A provider that is not configured is absent. */
export interface IdentityVerifier extends Partial<Record<SocialProvider, IdentityProvider>> {
  apple?: RevocableIdentityProvider;
}
