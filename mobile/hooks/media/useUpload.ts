import type { MediaPurpose } from '@cinque/core';
import { type MutationStatus, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalFile } from '../../adapters/localFiles';
import { uploadMedia } from '../../services/media';
import { useSession } from '../session/useSession';

export interface Upload {
  /** The latest file, for a preview. It is deleted from the phone when it is replaced or the component unmounts. */
  file: LocalFile | undefined;
  status: MutationStatus;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  startUpload: (file: LocalFile) => void;
  /** Sends the same file again. */
  retryUpload: () => void;
  resetUpload: () => void;
}

/** Uploads the one file of a form. `onUploaded` runs for the latest file only. */
export function useUpload(purpose: MediaPurpose, onUploaded: (key: string, file: LocalFile) => void): Upload {
  const services = useSession();
  const [progress, setProgress] = useState(0);
  const {
    mutate,
    reset: resetUpload,
    status,
    error,
    variables: file,
  } = useMutation({
    mutationFn: (newFile: LocalFile) =>
      uploadMedia(services, { file: newFile, purpose, onProgress: setProgress }),
  });

  useEffect(() => (file ? () => services.adapters.localFiles.deleteFile(file) : undefined), [services, file]);

  function startUpload(newFile: LocalFile): void {
    setProgress(0);
    mutate(newFile, { onSuccess: (key) => onUploaded(key, newFile) });
  }

  return {
    file,
    status,
    progress,
    error,
    startUpload,
    resetUpload,
    retryUpload: () => file && startUpload(file),
  };
}
