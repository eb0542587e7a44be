import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import * as z from 'zod';

import { type Environment, parseEnvironment } from '../config';
import type { MediaStorage } from './mediaStorage';

// Names start with a random UUID, so two characters spread the files over 256 subdirectories.
const SUBDIRECTORY_NAME_LENGTH = 2;

const storageConfigSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export function createDirectoryMediaStorage(environment: Environment): MediaStorage {
  const { MEDIA_DIRECTORY } = parseEnvironment(storageConfigSchema, environment);

  function getPath(name: string): string {
    return join(MEDIA_DIRECTORY, name.slice(0, SUBDIRECTORY_NAME_LENGTH), name);
  }

  return {
    async writeFile(name, content) {
      await mkdir(dirname(getPath(name)), { recursive: true, mode: 0o700 });
      await writeFile(getPath(name), content, { mode: 0o600, flush: true });
    },
    readFile: (name) => readFile(getPath(name)),
    deleteFile: (name) => rm(getPath(name), { force: true }),
  };
}
