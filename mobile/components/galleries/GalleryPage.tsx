import type { GalleryOwner } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { usePhotos } from '../../hooks/galleries/usePhotos';
import { type PhotoUploads, usePhotoUploads } from '../../hooks/galleries/usePhotoUploads';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

const SELECTION_LIMIT = 20;
// The viewer loads the next page when this many photos remain.
const PRELOAD_DISTANCE = 5;

interface GalleryPageProps {
  owner: GalleryOwner;
  /** Includes the host and the organizers. */
  isParticipant: boolean;
  isOrganizer: boolean;
}

export function GalleryPage({ owner, isParticipant, isOrganizer }: GalleryPageProps): ReactNode {
  const { t } = useTranslation();
  const photosQuery = usePhotos(owner);
  const photoUploads = usePhotoUploads(owner);
  const [visibleKey, setVisibleKey] = useState<string | null>(null);
  const photos = photosQuery.data ?? [];
  const visiblePhoto = photos.find((photo) => photo.key === visibleKey);

  function showPhoto(key: string): void {
    setVisibleKey(key);
    if (photosQuery.hasNextPage && photos.slice(-PRELOAD_DISTANCE).some((photo) => photo.key === key)) {
      void photosQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <QueryState query={photosQuery} skeleton={<PhotoGridSkeleton />}>
      {() => (
        <>
          {photos.length + photoUploads.uploads.length === 0 ? (
            <ScrollBody onRefresh={photosQuery.refetch}>
              <EmptyState
                icon="images-outline"
                title={t('galleries.emptyTitle')}
                message={t(isParticipant ? 'galleries.emptyHint' : 'galleries.emptyViewerHint')}
              />
            </ScrollBody>
          ) : (
            <PhotoGrid photosQuery={photosQuery} photoUploads={photoUploads} onOpen={showPhoto} />
          )}
          <GalleryFooter photoUploads={photoUploads} isParticipant={isParticipant} />
          {visiblePhoto && (
            <PhotoViewer
              ownerId={owner.ownerId}
              photos={photos}
              hasMorePhotos={photosQuery.hasNextPage}
              photo={visiblePhoto}
              isOrganizer={isOrganizer}
              onPageChange={showPhoto}
              onClose={() => setVisibleKey(null)}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

function GalleryFooter({
  photoUploads,
  isParticipant,
}: {
  photoUploads: PhotoUploads;
  isParticipant: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const failedUploads = photoUploads.uploads.filter((upload) => upload.error !== null).reverse();
  const [firstFailure] = failedUploads;

  if (firstFailure !== undefined) {
    return (
      <Footer>
        <Notice
          tone="danger"
          message={t('galleries.uploadsFailed', {
            count: failedUploads.length,
            reason: describeError(firstFailure.error),
          })}
        />
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('galleries.discard')}
            className="flex-1"
            onPress={() => failedUploads.forEach(photoUploads.discardUpload)}
          />
          <Button
            icon="refresh"
            label={t('common.retry')}
            className="flex-1"
            onPress={() => failedUploads.forEach(photoUploads.retryUpload)}
          />
        </View>
      </Footer>
    );
  }
  return (
    <Footer note={isParticipant ? undefined : t('errors.GALLERY_PARTICIPANTS_ONLY')}>
      <Button
        icon="camera-outline"
        label={t('galleries.add')}
        isDisabled={!isParticipant}
        onPress={sourceSheet.open}
      />
      <ImageSourceSheet
        {...sourceSheet.props}
        title={t('galleries.add')}
        purpose="gallery_photo"
        selectionLimit={SELECTION_LIMIT}
        onPicked={photoUploads.startUpload}
      />
    </Footer>
  );
}
