import { fileURLToPath } from 'node:url';

import { type Config, type Environment, parseConfig, parseEnvironment } from '@cinque/server/config';
import dotenv from 'dotenv';
import * as z from 'zod';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

dotenv.config({ path: `${ROOT_DIRECTORY}.env`, quiet: true });

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The settings of `npm run dev` and the tests, from the environment or `.env`. */
export const devSettings = parseEnvironment(
  z.object({
    DATABASE_URL: z.url().default('postgres://postgres:postgres@127.0.0.1:5432/cinque_dev'),
    PORT: portSchema.default(3000),
    PREVIEW_PORT: portSchema.default(8080),
    PHONE_METRO_PORT: portSchema.default(8081),
    PREVIEW_METRO_PORT: portSchema.default(8082),
  }),
  process.env,
);

/** Throws if `environment` holds a production key, because its `DATABASE_URL` may then name a production database. */
export function assertNoProductionKeys(environment: Environment): void {
  const variableName = ['SIGNING_SECRET', 'ENCRYPTION_KEY'].find((name) => environment[name]);
  if (variableName !== undefined) {
    throw new Error(
      `${variableName} is set, so DATABASE_URL may name a production database. Remove the production configuration from .env and the environment.`,
    );
  }
}

/** Returns a server config whose secrets are public, and protect only demo and test data. */
export function createDevConfig(environment: Environment): Config {
  return parseConfig({
    SIGNING_SECRET: 'development-signing-secret-not-for-production',
    ENCRYPTION_KEY: '0123456789abcdef'.repeat(4),
    SUPPORT_EMAIL: 'support@cinque.test',
    ...environment,
  });
}
