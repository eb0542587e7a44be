import { createHmac } from 'node:crypto';

import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../apiError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one action by `subject` (a user id, email or client address). Throws RATE_LIMITED past the limit. */
  countAction(limit: RateLimit, subject: string): Promise<void>;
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
    async countAction(limit, subject) {
      try {
        // The digest keeps emails and addresses out of the table.
        await getLimiter(limit).consume(
          createHmac('sha256', signingSecret).update(subject).digest('base64url'),
        );
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        throw new ApiError(
          429,
          'RATE_LIMITED',
          `${limit.name} is limited to ${limit.maxCount} per ${limit.windowSeconds} s`,
          {
            retryAfterMinutes: Math.ceil(rejection.msBeforeNext / 60_000),
          },
        );
      }
    },
  };
}
