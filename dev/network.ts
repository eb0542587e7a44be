import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('server is not listening on a TCP port');
  }
  return address.port;
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_ADDRESS;
}

/** Throws if `port`, the value of the variable `variableName`, is in use. */
export async function assertPortFree(variableName: string, port: number): Promise<void> {
  // macOS lets a wildcard listener and a loopback listener share a port, so both are tried.
  for (const host of [undefined, LOOPBACK_ADDRESS]) {
    const server = createServer();
    try {
      await once(server.listen(port, host), 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} is in use. Stop the process that holds it, or set ${variableName} in .env.`,
        { cause: error },
      );
    }
    await once(server.close(), 'close');
  }
}
