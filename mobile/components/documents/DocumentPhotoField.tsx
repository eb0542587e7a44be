import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalImage } from '../../adapters/localFiles';
import type { Upload } from '../../hooks/media/useUpload';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { UploadStatus } from '../media/UploadStatus';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PREVIEW_STYLE = { width: 160, height: 104, borderRadius: 12 };

interface DocumentPhotoFieldProps {
  upload: Upload;
  hasPhoto: boolean;
  hasError?: boolean;
  onPicked: (image: LocalImage) => void;
}

export function DocumentPhotoField({
  upload,
  hasPhoto,
  hasError,
  onPicked,
}: DocumentPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const label = t(hasPhoto ? 'documents.changePhoto' : 'documents.addPhoto');

  return (
    <>
      <Touchable
        aria-label={label}
        className={clsx(
          'items-center gap-1 rounded-card border border-dashed bg-surface p-4',
          hasError ? 'border-danger' : 'border-border-strong',
        )}
        onPress={sourceSheet.open}
      >
        {upload.file ? (
          <Image source={{ uri: upload.file.uri }} cachePolicy="none" style={PREVIEW_STYLE} />
        ) : (
          <IconTile icon={hasPhoto ? 'checkmark-circle' : 'camera'} tone={hasPhoto ? 'success' : 'primary'} />
        )}
        <Text weight="semibold" color="primary-text" className="pt-1">
          {label}
        </Text>
        <Text variant="meta" className="text-center">
          {t('documents.addPhotoHint')}
        </Text>
      </Touchable>
      <UploadStatus upload={upload} />
      <ImageSourceSheet
        {...sourceSheet.props}
        title={t('documents.photo')}
        purpose="document"
        onPicked={onPicked}
      />
    </>
  );
}
