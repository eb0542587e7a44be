import * as z from 'zod';

import { languageSchema } from './users';

const MAX_TOKEN_LENGTH = 8192;

export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

const providerTokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);
const commonFields = { idToken: providerTokenSchema, language: languageSchema.default('en') };

export const socialSignInSchema = z.discriminatedUnion('provider', [
  z.object({ ...commonFields, provider: z.literal('apple'), authorizationCode: providerTokenSchema }),
  z.object({ ...commonFields, provider: z.literal('google') }),
]);
export type SocialCredential = z.input<typeof socialSignInSchema>;
export type SocialSignInRequest = z.infer<typeof socialSignInSchema>;

export type SocialSignInErrorCode =
  | 'SOCIAL_PROVIDER_NOT_CONFIGURED'
  | 'SOCIAL_PROVIDER_UNAVAILABLE'
  | 'SOCIAL_CREDENTIAL_INVALID'
  | 'SOCIAL_EMAIL_UNVERIFIED';
