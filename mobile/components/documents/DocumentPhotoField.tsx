import type { DocumentType } from '@cinque/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalImage } from '../../adapters/localFiles';
import type { Upload } from '../../hooks/media/useUpload';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { UploadStatus } from '../media/UploadStatus';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DocumentOutline, OUTLINE_SIZE } from './DocumentOutline';

const PREVIEW_STYLE = { ...OUTLINE_SIZE, borderRadius: 12 };

interface DocumentPhotoFieldProps {
  documentType: DocumentType;
  upload: Upload;
  hasPhoto: boolean;
  onPicked: (image: LocalImage) => void;
}

export function DocumentPhotoField({
  documentType,
  upload,
  hasPhoto,
  onPicked,
}: DocumentPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const label = t(hasPhoto ? 'documents.changePhoto' : 'documents.addPhoto');
  const hint = t(hasPhoto ? 'documents.changePhotoHint' : 'documents.addPhotoHint');

  return (
    <>
      <Touchable aria-label={label} accessibilityHint={hint} onPress={sourceSheet.open}>
        <PitchCard>
          <View className="flex-row items-center gap-3 border-b border-on-dark/10 bg-overlay/25 px-4 py-2.5">
            <Icon name={hasPhoto ? 'checkmark-circle' : 'camera'} size={24} color="pitch-highlight" />
            <View className="flex-1">
              <Text weight="semibold" color="on-dark">
                {label}
              </Text>
              <Text variant="meta" color="pitch-text">
                {hint}
              </Text>
            </View>
          </View>
          <View className="items-center py-3">
            {upload.file ? (
              <Image source={{ uri: upload.file.uri }} cachePolicy="none" style={PREVIEW_STYLE} />
            ) : (
              <DocumentOutline documentType={documentType} />
            )}
          </View>
        </PitchCard>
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
