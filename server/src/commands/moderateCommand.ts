import { createServer } from '../createServer';
import { createLogger } from '../logger';
import { parseModerationArguments, runModerationCommand } from '../modules/safety/moderation';
import { createProductionDependencies } from '../productionDependencies';

try {
  const command = parseModerationArguments(process.argv.slice(2));
  // This server never listens. Its socket events reach the running ones through PostgreSQL.
  const server = await createServer(createProductionDependencies(process.env, createLogger()));
  try {
    console.log(await runModerationCommand(server.context, command));
  } finally {
    await server.close();
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : String(error));
  process.exit(1);
}
