import type { Server } from './createServer';
import { startJobWorkers } from './jobs/jobQueue';
import { logError } from './logger';

/** Serves requests and runs jobs until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(server: Server): Promise<void> {
  const { logger } = server.context;
  // pg-boss does not await the query that completes a job, so a lost connection would end the process.
  process.on('unhandledRejection', (error) => logError(logger, 'unhandled rejection', error));
  await server.listen();
  await startJobWorkers(server.context);
  logger.info('listening', { address: server.httpServer.address() });

  const signalReceived = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  signalReceived
    .then(() => server.close())
    .then(
      () => process.exit(0),
      (error: unknown) => {
        logError(logger, 'shutdown failed', error);
        process.exit(1);
      },
    );
}
