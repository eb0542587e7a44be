import type PgBoss from 'pg-boss';

import type { Clock } from './adapters/clock';
import type { IdentityVerifier } from './adapters/identityVerifier';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/mediaStorage';
import type { PushTransport } from './adapters/pushTransport';
import type { Config } from './config';
import type { Database } from './database/database';
import type { RateLimiter } from './http/rateLimiter';
import type { Logger } from './logger';
import type { Realtime } from './realtime/realtime';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushTransport: PushTransport;
  identityVerifier: IdentityVerifier;
}

/** The first parameter of every service function. */
export interface ServiceContext extends ServerDependencies {
  realtime: Realtime;
  rateLimiter: RateLimiter;
  jobQueue: PgBoss;
}
