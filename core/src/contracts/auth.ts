import * as z from 'zod';

import { createSingleLineSchema } from './common';
import { type Account, languageSchema } from './users';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = createSingleLineSchema(MAX_EMAIL_LENGTH).toLowerCase().pipe(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const startSignInSchema = z.object({ email: emailSchema, language: languageSchema.default('en') });
export type StartSignInRequest = z.infer<typeof startSignInSchema>;

export const verifySignInSchema = startSignInSchema.extend({ code: signInCodeSchema });
export type VerifySignInRequest = z.infer<typeof verifySignInSchema>;

export interface SignInReply {
  token: string;
  account: Account;
}

export type AuthErrorCode = 'SIGN_IN_CODE_INCORRECT' | 'SIGN_IN_CODE_EXPIRED' | 'MAIL_UNAVAILABLE';
