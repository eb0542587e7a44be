import { createServer } from './createServer';
import { createLogger, logError } from './logger';
import { loadBundledPlaces } from './modules/pitches/loadBundledPlaces';
import { createProductionDependencies } from './productionDependencies';
import { runServer } from './runServer';

const logger = createLogger();

try {
  const server = await createServer(createProductionDependencies(process.env, logger));
  await loadBundledPlaces(server.context.database);
  await runServer(server);
} catch (error) {
  logError(logger, 'startup failed', error);
  process.exit(1);
}
