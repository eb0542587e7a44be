import type { MediaVariant } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { decryptBytes, encryptBytes } from '../../encryption';
import type { QueuedJob } from '../../jobs/jobTypes';
import type { MediaRow } from './mediaTables';

export async function writeMediaFile(
  { config, mediaStorage }: ServiceContext,
  { key, purpose }: MediaRow,
  variant: MediaVariant,
  content: Buffer,
): Promise<void> {
  const storedContent = purpose === 'document' ? encryptBytes(config.ENCRYPTION_KEY, content, key) : content;
  await mediaStorage.writeFile(getFileName(key, variant), storedContent);
}

export async function readMediaFile(
  { config, mediaStorage }: ServiceContext,
  { key, purpose }: MediaRow,
  variant: MediaVariant,
): Promise<Buffer> {
  const storedContent = await mediaStorage.readFile(getFileName(key, variant));
  return purpose === 'document' ? decryptBytes(config.ENCRYPTION_KEY, storedContent, key) : storedContent;
}

export const mediaFileDeletionJob: QueuedJob<{ key: string }> = {
  name: 'delete-media-files',
  retryOptions: { retryLimit: 12, retryDelay: 30, retryBackoff: true },
  async run({ mediaStorage }, { key }) {
    await mediaStorage.deleteFile(getFileName(key, 'full'));
    await mediaStorage.deleteFile(getFileName(key, 'thumbnail'));
  },
};

export function getFileName(key: string, variant: MediaVariant): string {
  return `${key}.${variant}`;
}
