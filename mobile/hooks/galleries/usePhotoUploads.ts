import type { GalleryOwner } from '@cinque/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import type { LocalImage } from '../../adapters/localFiles';
import { uploadMedia } from '../../services/media';
import { useSession } from '../session/useSession';
import { getPhotosPath, getPhotosQueryKey } from './usePhotos';

export interface PhotoUpload {
  image: LocalImage;
  /** From 0 to 1. */
  progress: number;
  /** Set once the server has the file, so that a retry does not send it again. */
  key: string | null;
  error: Error | null;
}

export interface PhotoUploads {
  /** The unfinished uploads, latest first. */
  uploads: PhotoUpload[];
  startUpload: (image: LocalImage) => void;
  retryUpload: (upload: PhotoUpload) => void;
  discardUpload: (upload: PhotoUpload) => void;
}

/** Adds photos to a gallery. The state is in the query cache, so uploads outlast the screen and end with the session. */
export function usePhotoUploads(owner: GalleryOwner): PhotoUploads {
  const services = useSession();
  const { adapters, api, queryClient } = services;
  const queryKey = ['photo-uploads', owner.ownerId];
  const { data: uploads = [] } = useQuery<PhotoUpload[]>({ queryKey, queryFn: skipToken });

  function updateUpload({ image }: PhotoUpload, changes: Partial<PhotoUpload>): void {
    queryClient.setQueryData<PhotoUpload[]>(queryKey, (entries) =>
      entries?.map((entry) => (entry.image.name === image.name ? { ...entry, ...changes } : entry)),
    );
  }

  function discardUpload({ image }: PhotoUpload): void {
    queryClient.setQueryData<PhotoUpload[]>(queryKey, (entries) =>
      entries?.filter((entry) => entry.image.name !== image.name),
    );
    adapters.localFiles.deleteFile(image);
  }

  const { mutate: sendPhoto } = useMutation({
    // Mutations of one scope run in sequence, so a slow connection completes one photo at a time.
    scope: { id: 'photo-uploads' },
    async mutationFn(upload: PhotoUpload) {
      const key =
        upload.key ??
        (await uploadMedia(services, {
          file: upload.image,
          purpose: 'gallery_photo',
          onProgress: (progress) => updateUpload(upload, { progress }),
        }));
      updateUpload(upload, { key, progress: 1 });
      await api.post(getPhotosPath(owner), { key });
      await queryClient.invalidateQueries({ queryKey: getPhotosQueryKey(owner.ownerId) });
      discardUpload(upload);
    },
    onError: (error, upload) => updateUpload(upload, { error }),
  });

  return {
    uploads,
    discardUpload,
    startUpload(image) {
      const upload = { image, progress: 0, key: null, error: null };
      queryClient.setQueryData<PhotoUpload[]>(queryKey, (entries = []) => [upload, ...entries]);
      sendPhoto(upload);
    },
    retryUpload(upload) {
      updateUpload(upload, { progress: 0, error: null });
      sendPhoto(upload);
    },
  };
}
