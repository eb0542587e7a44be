import { createServer } from './createServer';
import { createLogger, logError } from './logger';
import { createProductionDependencies } from './productionDependencies';
import { runServer } from './runServer';

const logger = createLogger();

try {
  await runServer(await createServer(createProductionDependencies(process.env, logger)));
} catch (error) {
  logError(logger, 'startup failed', error);
  process.exit(1);
}
