import { createDirectoryMediaStorage } from '@cinque/server/adapters/directoryMediaStorage';
import type { Mail } from '@cinque/server/adapters/mailer';
import type { Config } from '@cinque/server/config';
import type { ServerDependencies } from '@cinque/server/context';
import { createDatabase } from '@cinque/server/database/database';
import { createLogger } from '@cinque/server/logger';

import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeIdentityVerifier, type FakeIdentityVerifier } from './fakeIdentityVerifier';
import { createFakeMailer, type FakeMailer } from './fakeMailer';
import { createFakePushTransport, type FakePushTransport } from './fakePushTransport';

export interface FakeDependencies extends ServerDependencies {
  clock: FakeClock;
  mailer: FakeMailer;
  pushTransport: FakePushTransport;
  identityVerifier: FakeIdentityVerifier;
}

/** Builds what the dev server and the tests hand to `createServer`: real PostgreSQL and files, and fakes for outside services. */
export function createFakeDependencies(
  config: Config,
  mediaDirectory: string,
  onMail?: (mail: Mail) => void,
): FakeDependencies {
  const logger = createLogger();
  logger.level = 'error';
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    clock: createFakeClock(),
    mailer: createFakeMailer(onMail),
    mediaStorage: createDirectoryMediaStorage({ MEDIA_DIRECTORY: mediaDirectory }),
    pushTransport: createFakePushTransport(),
    identityVerifier: createFakeIdentityVerifier(),
  };
}
