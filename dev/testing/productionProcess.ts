import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { Environment } from '@cinque/server/config';
import * as z from 'zod';

import { ROOT_DIRECTORY } from '../environment';
import { LOOPBACK_ADDRESS } from '../network';
import type { TestServer } from './testServer';

export interface ProductionProcess {
  url: string;
  /** Resolves with the exit code, or with null if `signal` killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const listeningLogSchema = z.object({
  message: z.literal('listening'),
  address: z.object({ port: z.number() }),
});

/** Returns the required variables of a process that shares the database, keys and files of `server`. */
export function buildProductionEnvironment(server: TestServer, smtpUrl: string): Environment {
  const { DATABASE_URL, PUBLIC_URL, SIGNING_SECRET, ENCRYPTION_KEY, SUPPORT_EMAIL } = server.config;
  return {
    DATABASE_URL,
    PUBLIC_URL,
    SIGNING_SECRET,
    ENCRYPTION_KEY,
    SUPPORT_EMAIL,
    MEDIA_DIRECTORY: server.mediaDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@cinque.test',
  };
}

/** Runs the compiled entry point on a free port. Rejects with its output if it exits before it listens. */
export async function startProductionProcess(environment: Environment): Promise<ProductionProcess> {
  const child = spawn(process.execPath, [join(ROOT_DIRECTORY, 'server/dist/main.js')], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  return {
    url: `http://${LOOPBACK_ADDRESS}:${await readListeningPort(child)}`,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

function readListeningPort(child: ChildProcessByStdio<null, Readable, null>): Promise<number> {
  return new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface(child.stdout).on('line', (line) => {
      lastLine = line;
      const entry = listeningLogSchema.safeParse(JSON.parse(line));
      if (entry.success) {
        resolve(entry.data.address.port);
      }
    });
    child.once('close', (exitCode) => reject(new Error(`server exited with code ${exitCode}: ${lastLine}`)));
  });
}
