import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInReply,
  type StartSignInRequest,
  type VerifySignInRequest,
} from '@cinque/core';
import { addMinutes } from 'date-fns/addMinutes';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { RateLimit } from '../../http/rateLimiter';
import type { RecurringJob } from '../../jobs/jobTypes';
import { logError } from '../../logger';
import { findOrCreateAccount } from '../users/userService';
import { createSession } from './sessionService';
import {
  deleteExpiredSignInCodes,
  deleteSignInCode,
  incrementAttemptCount,
  upsertSignInCode,
} from './signInCodeQueries';
import { buildSignInMail } from './signInMail';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODES_PER_EMAIL: RateLimit = { name: 'sign-in-codes-per-email', maxCount: 10, windowSeconds: 3600 };
// A whole tournament may sign in from one venue's Wi-Fi.
const REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'sign-in-requests-per-address',
  maxCount: 1000,
  windowSeconds: 3600,
};

/** Mails a new code, which replaces any earlier one. The outcome does not depend on whether the account exists. */
export async function startSignIn(
  context: ServiceContext,
  input: StartSignInRequest & { clientAddress: string },
): Promise<void> {
  const { email, language, clientAddress } = input;
  await context.rateLimiter.countAction(REQUESTS_PER_ADDRESS, clientAddress);
  await context.rateLimiter.countAction(CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context.database, {
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });

  try {
    await context.mailer.sendMail(buildSignInMail(email, code, language));
  } catch (error) {
    logError(context.logger, 'sign-in mail failed', error);
    throw new ApiError(503, 'MAIL_UNAVAILABLE', 'the SMTP server did not accept the sign-in mail');
  }
}

export async function verifySignIn(
  context: ServiceContext,
  input: VerifySignInRequest & { clientAddress: string },
): Promise<SignInReply> {
  await context.rateLimiter.countAction(REQUESTS_PER_ADDRESS, input.clientAddress);
  await consumeCode(context, input.email, input.code);

  const account = await findOrCreateAccount(context, input);
  return { token: await createSession(context, account.id), account };
}

export const signInCodeCleanupJob: RecurringJob = {
  name: 'delete-expired-sign-in-codes',
  cron: '0 * * * *',
  run: (context) => deleteExpiredSignInCodes(context.database, context.clock.now()),
};

// Runs outside a transaction, because a failed attempt must stay counted.
async function consumeCode(context: ServiceContext, email: string, code: string): Promise<void> {
  const row = await incrementAttemptCount(context.database, email);
  if (row === undefined || row.expiresAt <= context.clock.now() || row.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError(400, 'SIGN_IN_CODE_EXPIRED', 'code is expired, used or out of attempts');
  }
  if (!timingSafeEqual(row.codeHash, hashCode(context, email, code))) {
    throw new ApiError(
      400,
      'SIGN_IN_CODE_INCORRECT',
      `code is incorrect (attempt ${row.attemptCount} of ${MAX_ATTEMPTS_PER_CODE})`,
    );
  }
  if (!(await deleteSignInCode(context.database, row))) {
    throw new ApiError(400, 'SIGN_IN_CODE_EXPIRED', 'code was used by a concurrent request');
  }
}

// An unkeyed hash of six digits could be reversed from a database dump.
function hashCode(context: ServiceContext, email: string, code: string): Buffer {
  return createHmac('sha256', context.config.SIGNING_SECRET).update(`sign-in:${email}:${code}`).digest();
}
