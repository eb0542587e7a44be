import type { Photo } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeletePhoto } from '../../hooks/galleries/usePhotos';
import { useSession } from '../../hooks/session/useSession';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { formatDateTime, getPhoneTimeZone } from '../../utils/dates';
import { getDisplayName } from '../../utils/text';
import { ImageViewer } from '../media/ImageViewer';
import { ProfileLink } from '../players/ProfileLink';
import { ReportSheet } from '../safety/ReportSheet';
import { Avatar } from '../ui/Avatar';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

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
  const now = useNow();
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
        <View className="flex-row items-center py-3 pl-4 pr-1.5">
          <ProfileLink user={photo.uploader} onNavigate={onClose}>
            <Avatar user={photo.uploader} />
          </ProfileLink>
          <View className="flex-1 px-3">
            <Text weight="semibold" color="on-dark" numberOfLines={1}>
              {getDisplayName(photo.uploader)}
            </Text>
            <Text variant="meta" color="silver">
              {formatDateTime(photo.createdAt, getPhoneTimeZone(), now)}
            </Text>
          </View>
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
        </View>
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
