import type { SocialCredential, SocialProvider } from '@cinque/core';

export interface SocialAuthorization {
  credential: SocialCredential;
  /** Empty if the provider gave none. Apple gives it only the first time. */
  name: string;
}

export interface SocialSignInAdapter {
  /** Lists the providers that this phone supports and this build is configured for. */
  listProviders: () => SocialProvider[];
  /** Opens the provider's sign-in sheet. Resolves with null if the user cancels. */
  requestAuthorization: (provider: SocialProvider) => Promise<SocialAuthorization | null>;
}
