import { SOCIAL_PROVIDERS } from '@cinque/core';
import type { SocialSignInAdapter } from '@cinque/mobile/adapters/socialSignIn';

import { DEMO_IDENTITIES } from '../demoIdentities';

/** Authorizes at once as the provider's demo identity, without a client id or a provider account. */
export const fakeSocialSignIn: SocialSignInAdapter = {
  listProviders: () => [...SOCIAL_PROVIDERS],
  requestAuthorization(provider) {
    const { idToken, name } = DEMO_IDENTITIES[provider];
    return Promise.resolve({ name, credential: { provider, idToken, authorizationCode: 'demo-code' } });
  },
};
