import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import * as z from 'zod';

import { type Environment, parseEnvironment } from '../config';
import type { MediaStorage } from './mediaStorage';

// Names start with a random UUID, so two characters spread the files over 256 subdirectories.
const SUBDIRECTORY_NAME_LENGTH = 2;

const PARTIAL_FILE_SUFFIX = '.partial';

const storageConfigSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export function createDirectoryMediaStorage(environment: Environment): MediaStorage {
  const { MEDIA_DIRECTORY } = parseEnvironment(storageConfigSchema, environment);

  function getPath(name: string): string {
    return join(MEDIA_DIRECTORY, name.slice(0, SUBDIRECTORY_NAME_LENGTH), name);
  }

  return {
    async writeFile(name, content) {
      const path = getPath(name);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path + PARTIAL_FILE_SUFFIX, content, { mode: 0o600, flush: true });
      await rename(path + PARTIAL_FILE_SUFFIX, path);
    },
    readFile: (name) => readFile(getPath(name)),
    async deleteFile(name) {
      await rm(getPath(name), { force: true });
      await rm(getPath(name) + PARTIAL_FILE_SUFFIX, { force: true });
    },
  };
}
