import type { GalleryOwner, Photo } from '@cinque/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { usePagedQuery } from '../useApiQuery';
import { useRefetchOnEvent } from '../useRefetchOnEvent';

const PAGE_SIZE = 48;

export function getPhotosQueryKey(ownerId: string): string[] {
  return ['photos', ownerId];
}

export function getPhotosPath({ ownerType, ownerId }: GalleryOwner): string {
  return ownerType === 'match' ? `/matches/${ownerId}/photos` : `/tournaments/${ownerId}/photos`;
}

/** Reads a gallery, latest first. Its events arrive through the room of the owner's screen. */
export function usePhotos(owner: GalleryOwner): UseInfiniteQueryResult<Photo[]> {
  const query = usePagedQuery<Photo>({
    queryKey: getPhotosQueryKey(owner.ownerId),
    path: getPhotosPath(owner),
    params: { limit: PAGE_SIZE },
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('gallery.changed', query.refetch);
  return query;
}

export function useDeletePhoto(ownerId: string): ApiMutation<void, string> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, key) => api.delete(`/photos/${key}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getPhotosQueryKey(ownerId) }),
  });
}
