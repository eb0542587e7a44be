import type { Photo } from '@cinque/core';
import type { ReactNode } from 'react';

import { useDeletePhoto } from '../../hooks/galleries/usePhotos';
import { useSession } from '../../hooks/session/useSession';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ImageCaption } from '../media/ImageCaption';
import { ImageViewer } from '../media/ImageViewer';
import { ReportSheet } from '../safety/ReportSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface PhotoViewerProps {
  ownerId: string;
  photos: Photo[];
  hasMorePhotos: boolean;
  /** The visible element of `photos`. */
  photo: Photo;
  isOrganizer: boolean;
  onPageChange: (key: string) => void;
  onClose: () => void;
}

/** The full-screen viewer with the uploader's name, Report and Delete. */
export function PhotoViewer({
  ownerId,
  photos,
  hasMorePhotos,
  photo,
  isOrganizer,
  onPageChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const isUploader = useSession().userId === photo.uploader.id;
  const deletePhoto = useDeletePhoto(ownerId);
  const deleteDialog = useDisclosure();
  const reportSheet = useDisclosure();

  return (
    <>
      <ImageViewer
        images={photos}
        hasMoreImages={hasMorePhotos}
        visibleKey={photo.key}
        onPageChange={onPageChange}
        onClose={onClose}
      >
        <ImageCaption author={photo.uploader} createdAt={photo.createdAt}>
          {!isUploader && (
            <IconButton
              icon="flag-outline"
              color="on-dark"
              label={t('safety.reportTitle.photo')}
              onPress={reportSheet.open}
            />
          )}
          {(isUploader || isOrganizer) && (
            <IconButton
              icon="trash-outline"
              color="on-dark"
              label={t('galleries.delete')}
              onPress={deleteDialog.open}
            />
          )}
        </ImageCaption>
      </ImageViewer>
      <ReportSheet
        {...reportSheet.props}
        target={{ targetType: 'photo', targetId: photo.key }}
        user={photo.uploader}
      />
      <ConfirmDialog
        {...deleteDialog.props}
        isDestructive
        title={t('galleries.deleteTitle')}
        message={t('galleries.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletePhoto.isPending}
        onConfirm={() => deletePhoto.mutate(photo.key, { onSuccess: onClose })}
      />
    </>
  );
}
