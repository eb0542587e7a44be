import type { Photo } from '@cinque/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoUpload, PhotoUploads } from '../../hooks/galleries/usePhotoUploads';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import { UploadProgressBar } from '../media/UploadStatus';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualList } from '../ui/VirtualList';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 12;
// With the padding of a cell, it adds up to the page margin.
const GRID_PADDING = 14;
const TILE_CLASS_NAME =
  'aspect-square items-center justify-center overflow-hidden rounded-control bg-surface-inset';

interface PhotoGridProps {
  photosQuery: UseInfiniteQueryResult<Photo[]>;
  photoUploads: PhotoUploads;
  onOpen: (key: string) => void;
}

export function PhotoGrid({ photosQuery, photoUploads, onOpen }: PhotoGridProps): ReactNode {
  const photos = photosQuery.data ?? [];
  // A socket event can list a photo before its upload has ended.
  const uploads = photoUploads.uploads.filter((upload) => !photos.some((photo) => photo.key === upload.key));

  return (
    <VirtualList
      data={[...uploads, ...photos]}
      numColumns={COLUMN_COUNT}
      paging={photosQuery}
      contentContainerStyle={{ padding: GRID_PADDING }}
      onEndReachedThreshold={1}
      keyExtractor={(item) => ('image' in item ? item.image.name : item.key)}
      getItemType={(item) => ('image' in item ? 'upload' : 'photo')}
      renderItem={({ item }) => (
        <View className="p-0.5">
          {'image' in item ? (
            <UploadTile upload={item} onRetry={() => photoUploads.retryUpload(item)} />
          ) : (
            <PhotoTile photo={item} onPress={() => onOpen(item.key)} />
          )}
        </View>
      )}
      onRefresh={photosQuery.refetch}
    />
  );
}

export function PhotoGridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="-m-0.5 flex-row flex-wrap">
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} className="w-[33.3%] p-0.5">
            <SkeletonBlock className="aspect-square" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

function PhotoTile({ photo, onPress }: { photo: Photo; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('galleries.photoBy', { name: getDisplayName(photo.uploader) })}
      className={TILE_CLASS_NAME}
      onPress={onPress}
    >
      <Icon name="image-outline" size={24} color="border-strong" />
      <MediaImage mediaKey={photo.key} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

function UploadTile({ upload, onRetry }: { upload: PhotoUpload; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className={TILE_CLASS_NAME}>
      <Image
        source={upload.image.uri}
        recyclingKey={upload.image.name}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {upload.error === null ? (
        <View className="absolute inset-0 justify-center bg-overlay/60 px-4">
          <UploadProgressBar isOnPicture progress={upload.progress} />
        </View>
      ) : (
        <Touchable
          aria-label={t('galleries.retryPhoto')}
          className="absolute inset-0 items-center justify-center gap-1 bg-overlay/60"
          onPress={onRetry}
        >
          <Icon name="refresh" size={24} color="on-dark" />
          <Text variant="caption" weight="semibold" color="on-dark">
            {t('galleries.notSent')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
