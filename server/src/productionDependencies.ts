import { createApnsGateways } from './adapters/apnsGateways';
import { createAppleIdentityProvider } from './adapters/appleIdentityProvider';
import { systemClock } from './adapters/clock';
import { createFcmGateway } from './adapters/fcmGateway';
import { createDirectoryMediaStorage } from './adapters/directoryMediaStorage';
import { createGoogleIdentityProvider } from './adapters/googleIdentityProvider';
import { createSmtpMailer } from './adapters/smtpMailer';
import { type Environment, parseConfig } from './config';
import type { ServerDependencies } from './context';
import { createDatabase } from './database/database';
import type { Logger } from './logger';

/** Builds the real adapters. Throws with the variable's name if `environment` is incomplete. */
export function createProductionDependencies(environment: Environment, logger: Logger): ServerDependencies {
  const config = parseConfig(environment);
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer: createSmtpMailer(environment),
    mediaStorage: createDirectoryMediaStorage(environment),
    pushTransport: { ...createApnsGateways(environment), fcm: createFcmGateway(environment) },
    identityVerifier: {
      apple: createAppleIdentityProvider(environment),
      google: createGoogleIdentityProvider(environment),
    },
  };
}
