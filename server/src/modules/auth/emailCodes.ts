import { randomInt, timingSafeEqual } from 'node:crypto';

import { type Language, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cinque/core';
import { addMinutes } from 'date-fns/addMinutes';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { RateLimit } from '../../http/rateLimiter';
import type { RecurringJob } from '../../jobs/jobTypes';
import { logError } from '../../logger';
import { signText } from '../../signature';
import type { EmailCodeKey } from './authTables';
import { buildCodeMail } from './codeMail';
import {
  deleteEmailCode,
  deleteExpiredEmailCodes,
  type EmailCodeRow,
  incrementAttemptCount,
  upsertEmailCode,
} from './emailCodeQueries';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxCount: 10, windowSeconds: 3600 };
const DAILY_CODES_PER_EMAIL: RateLimit = {
  name: 'daily-codes-per-email',
  maxCount: 30,
  windowSeconds: 86_400,
};
// A whole tournament may sign in from one venue's Wi-Fi.
export const AUTH_REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'auth-requests-per-address',
  maxCount: 1000,
  windowSeconds: 3600,
};

interface CodeAttempt extends EmailCodeKey {
  code: string;
  clientAddress: string;
}

/** Mails a new code, which replaces any earlier one. The outcome does not depend on whether the account exists. */
export async function sendEmailCode(
  context: ServiceContext,
  input: EmailCodeKey & { language: Language; clientAddress: string },
): Promise<void> {
  const { email, purpose, language, clientAddress } = input;
  await context.rateLimiter.countAction(AUTH_REQUESTS_PER_ADDRESS, clientAddress);
  await context.rateLimiter.countAction(CODES_PER_EMAIL, email);
  await context.rateLimiter.countAction(DAILY_CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertEmailCode(context.database, {
    email,
    purpose,
    codeHash: hashCode(context, input, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  });

  try {
    await context.mailer.sendMail(buildCodeMail(input, code, language));
  } catch (error) {
    logError(context.logger, `${purpose} mail failed`, error);
    throw new ApiError(503, 'MAIL_UNAVAILABLE', `the SMTP server did not accept the ${purpose} mail`);
  }
}

/** Counts an attempt, and leaves a correct code usable. Call it outside a transaction, so that a failure stays counted. */
export async function verifyEmailCode(context: ServiceContext, attempt: CodeAttempt): Promise<EmailCodeRow> {
  await context.rateLimiter.countAction(AUTH_REQUESTS_PER_ADDRESS, attempt.clientAddress);
  const row = await incrementAttemptCount(context.database, attempt);
  if (row === undefined || row.expiresAt <= context.clock.now() || row.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError(400, 'SIGN_IN_CODE_EXPIRED', 'code is expired, used or out of attempts');
  }
  if (!timingSafeEqual(row.codeHash, hashCode(context, attempt, attempt.code))) {
    throw new ApiError(
      400,
      'SIGN_IN_CODE_INCORRECT',
      `code is incorrect (attempt ${row.attemptCount} of ${MAX_ATTEMPTS_PER_CODE})`,
    );
  }
  return row;
}

/** Verifies a code and deletes it, so that only one of several concurrent requests succeeds. */
export async function consumeEmailCode(context: ServiceContext, attempt: CodeAttempt): Promise<void> {
  if (!(await deleteEmailCode(context.database, await verifyEmailCode(context, attempt)))) {
    throw new ApiError(400, 'SIGN_IN_CODE_EXPIRED', 'code was used by a concurrent request');
  }
}

export const emailCodeCleanupJob: RecurringJob = {
  name: 'delete-expired-email-codes',
  cron: '0 * * * *',
  run: (context) => deleteExpiredEmailCodes(context.database, context.clock.now()),
};

// An unkeyed hash of six digits could be reversed from a database dump.
function hashCode(context: ServiceContext, { email, purpose }: EmailCodeKey, code: string): Buffer {
  return signText(context.config.SIGNING_SECRET, `${purpose}:${email}:${code}`);
}
