import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import type { ServerDependencies, ServiceContext } from './context';
import { createPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/createApp';
import { createRateLimiter } from './http/rateLimiter';
import { startJobQueue } from './jobs/jobQueue';
import { acceptConnections } from './realtime/connections';
import { createSocketServer, SOCKET_POOL_SIZE } from './realtime/createSocketServer';
import { createRealtime } from './realtime/realtime';

const RATE_LIMIT_POOL_SIZE = 2;
const DRAIN_POLL_MS = 10;

export interface Server {
  context: ServiceContext;
  httpServer: HttpServer;
  /** Starts accepting connections on `config.HOST` and `config.PORT`. */
  listen(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes every connection, those of `database` included. */
  close(): Promise<void>;
}

/** Migrates the database and assembles the server. It does not listen or run jobs yet. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, database, logger } = dependencies;
  await migrateDatabase(database);

  const jobQueue = await startJobQueue(dependencies);
  const rateLimitPool = createPool(config.DATABASE_URL, RATE_LIMIT_POOL_SIZE, logger);
  const socketPool = createPool(config.DATABASE_URL, SOCKET_POOL_SIZE, logger);
  const socketServer = await createSocketServer(socketPool, logger);
  const context: ServiceContext = {
    ...dependencies,
    jobQueue,
    rateLimiter: createRateLimiter(rateLimitPool, config.SIGNING_SECRET),
    realtime: createRealtime(socketServer),
  };

  const httpServer = createHttpServer(createApp(context));
  socketServer.attach(httpServer);
  acceptConnections(context, socketServer);

  return {
    context,
    httpServer,
    async listen() {
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      // This process may replace one that was killed between a commit and its event.
      socketServer.serverSideEmit('events.lost');
    },
    async close() {
      // A connection whose request finishes during the shutdown would otherwise stay open for more requests.
      const idleConnectionTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_MS);
      await socketServer.close();
      clearInterval(idleConnectionTimer);
      await jobQueue.stop();
      // Ending a pool drops its queued queries, which here are events for other processes.
      while (socketPool.waitingCount > 0 || socketPool.idleCount < socketPool.totalCount) {
        await setTimeout(DRAIN_POLL_MS);
      }
      await Promise.all([socketPool.end(), rateLimitPool.end(), database.destroy()]);
    },
  };
}
