import * as z from 'zod';

import { encryptionKeySchema, parseEnvironment } from '../config';
import { createServer } from '../createServer';
import { createLogger } from '../logger';
import { rotateEncryptionKey } from '../modules/keyRotation/rotateEncryptionKey';
import { createProductionDependencies } from '../productionDependencies';

const rotationConfigSchema = z.object({ NEW_ENCRYPTION_KEY: encryptionKeySchema });

try {
  const { NEW_ENCRYPTION_KEY } = parseEnvironment(rotationConfigSchema, process.env);
  const server = await createServer(createProductionDependencies(process.env, createLogger()));
  try {
    const { recordCount, failureCount } = await rotateEncryptionKey(server.context, NEW_ENCRYPTION_KEY);
    console.log(`Records that now use NEW_ENCRYPTION_KEY: ${recordCount - failureCount} of ${recordCount}.`);
    process.exitCode = failureCount > 0 ? 1 : 0;
  } finally {
    await server.close();
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : String(error));
  process.exit(1);
}
