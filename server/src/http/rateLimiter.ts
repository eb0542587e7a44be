import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../apiError';
import { signText } from '../signature';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /**
   * Adds `cost`, by default 1, to the count of `subject` (a user id, email or client address).
   * Throws RATE_LIMITED past the limit, even if `cost` is 0.
   */
  countAction(limit: RateLimit, subject: string, cost?: number): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, signingSecret: string): RateLimiter {
  const limiters = new Map<RateLimit, RateLimiterPostgres>();

  function getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limiters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      });
    limiters.set(limit, limiter);
    return limiter;
  }

  return {
    countAction(limit, subject, cost = 1) {
      // The digest keeps emails and addresses out of the table.
      const key = signText(signingSecret, `rate-limit:${subject}`).toString('base64url');
      return assertWithinLimit(limit, getLimiter(limit).consume(key, cost));
    },
  };
}

/** Returns a function that counts one action of `subject` in the memory of this process, without a query. */
export function createMemoryCounter(limit: RateLimit): (subject: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSeconds });
  return (subject) => assertWithinLimit(limit, limiter.consume(subject));
}

async function assertWithinLimit(limit: RateLimit, consumption: Promise<RateLimiterRes>): Promise<void> {
  try {
    await consumption;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      429,
      'RATE_LIMITED',
      `${limit.name} is limited to ${limit.maxCount} per ${limit.windowSeconds} s`,
      { retryAfterMinutes: Math.ceil(rejection.msBeforeNext / 60_000) },
    );
  }
}
