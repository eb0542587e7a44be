import type { MediaLink, MediaPurpose, MediaVariant, UploadReply } from '@cinque/core';

import type { LocalFile } from '../adapters/localFiles';
import type { SessionServices } from './sessionServices';

const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadOptions {
  file: LocalFile;
  purpose: MediaPurpose;
  /** Receives the sent part of the file, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Uploads `file` and resolves with its key, which a later request attaches to a record. */
export async function uploadMedia(
  { adapters, api }: SessionServices,
  { file, purpose, onProgress }: UploadOptions,
): Promise<string> {
  const { key } = await api.post<UploadReply>(
    '/media',
    { purpose, file: await adapters.localFiles.createFilePart(file) },
    {
      // With this header, axios converts the body to FormData.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    },
  );
  return key;
}

/** Returns the address and headers with which a native view or a download reads the file. */
export function getMediaSource(
  { apiUrl, token }: SessionServices,
  key: string,
  variant: MediaVariant = 'full',
): { uri: string; headers: Record<string, string> } {
  return { uri: `${apiUrl}/media/${key}?variant=${variant}`, headers: { Authorization: `Bearer ${token}` } };
}

/** Resolves with a short-lived URL of the file, on the address at which this app reaches the server. */
export async function fetchMediaLink({ api, apiUrl }: SessionServices, key: string): Promise<string> {
  const { url } = await api.get<MediaLink>(`/media/${key}/link`);
  return `${apiUrl}/media/${key}/content${new URL(url).search}`;
}
