import type { ImagePurpose } from '@cinque/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ImageSource } from '../../adapters/imagePicker';
import type { LocalImage } from '../../adapters/localFiles';
import { usePickImages, useRecoveredImages } from '../../hooks/media/useImagePick';
import { useAdapters } from '../../hooks/useAdapters';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PermissionDeniedState } from '../ui/PermissionDeniedState';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SOURCES = ['library', 'camera'] as const;
const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

interface ImageSourceSheetProps extends DisclosureProps {
  title: string;
  purpose: ImagePurpose;
  selectionLimit?: number;
  /** Called once for each image. The caller deletes the file when it is no longer needed. */
  onPicked: (image: LocalImage) => void;
  /** Adds a row that removes the current picture. */
  onRemove?: () => void;
}

/** Offers the library and the camera, and explains a denied permission. */
export function ImageSourceSheet(props: ImageSourceSheetProps): ReactNode {
  useRecoveredImages(props.purpose, props.onPicked);
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <SheetBody>
        <ImageSourceOptions {...props} />
      </SheetBody>
    </Sheet>
  );
}

function ImageSourceOptions({
  purpose,
  selectionLimit = 1,
  onPicked,
  onRemove,
  onClose,
}: ImageSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { imagePicker } = useAdapters();
  const pickImages = usePickImages(purpose);
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);

  const picking = useMutation({
    async mutationFn(source: ImageSource) {
      const isGranted = await imagePicker.requestPermission(source);
      setDeniedSource(isGranted ? null : source);
      const images = isGranted ? await pickImages(source, selectionLimit) : [];
      if (images.length > 0) {
        onClose();
        images.forEach((image) => onPicked(image));
      }
    },
  });

  if (deniedSource !== null) {
    return <DeniedSource source={deniedSource} onPick={picking.mutate} />;
  }
  return (
    <>
      {picking.isError && <Notice tone="danger" message={t('media.pickFailed')} />}
      <View className="flex-row gap-3">
        {SOURCES.map((source) => (
          <SourceTile
            key={source}
            source={source}
            isLoading={picking.isPending && picking.variables === source}
            isDisabled={picking.isPending}
            onPress={() => picking.mutate(source)}
          />
        ))}
      </View>
      {onRemove && (
        <ListCard>
          <ListRow
            title={t('common.remove')}
            titleColor="danger-text"
            icon="trash-outline"
            trailing={null}
            onPress={() => {
              onClose();
              onRemove();
            }}
          />
        </ListCard>
      )}
    </>
  );
}

interface SourceTileProps {
  source: ImageSource;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function SourceTile({ source, isLoading, isDisabled, onPress }: SourceTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      className="flex-1 items-center gap-3 rounded-card border border-border bg-surface px-2 py-6"
      onPress={onPress}
    >
      <View className="h-11 justify-center">
        {isLoading ? <Spinner /> : <IconTile icon={SOURCE_ICONS[source]} />}
      </View>
      <Text weight="semibold" className="text-center">
        {t(`media.source.${source}`)}
      </Text>
    </Touchable>
  );
}

function DeniedSource({
  source,
  onPick,
}: {
  source: ImageSource;
  onPick: (source: ImageSource) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionDeniedState
      icon={SOURCE_ICONS[source]}
      title={t(`media.deniedTitle.${source}`)}
      message={t(`media.deniedHint.${source}`)}
    >
      {/* The denied source stays, for the return from Settings. */}
      {SOURCES.map((option) => (
        <Button
          key={option}
          variant="secondary"
          icon={SOURCE_ICONS[option]}
          label={t(`media.source.${option}`)}
          onPress={() => onPick(option)}
        />
      ))}
    </PermissionDeniedState>
  );
}
