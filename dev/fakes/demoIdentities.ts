import type { SocialProvider } from '@cinque/core';

/** The one identity per provider that the phone's fake presents and the server's fake accepts from anyone. */
export const DEMO_IDENTITIES: Record<SocialProvider, { idToken: string; email: string; name: string }> = {
  apple: { idToken: 'demo-apple-token', email: 'apple.demo@cinque.test', name: 'Alice Melandri' },
  google: { idToken: 'demo-google-token', email: 'google.demo@cinque.test', name: 'Guido Gamberini' },
};
