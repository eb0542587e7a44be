import { DEFAULT_SPORT, type UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Upload } from '../../hooks/media/useUpload';
import { useTranslation } from '../../hooks/useTranslation';
import { PictureButton } from '../media/PictureButton';
import { UploadStatus } from '../media/UploadStatus';
import { Avatar } from '../ui/Avatar';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

interface ProfilePhotoCardProps {
  /** Holds the form's current name and photo. */
  user: UserSummary;
  upload: Upload;
  onRemove: () => void;
}

export function ProfilePhotoCard({ user, upload, onRemove }: ProfilePhotoCardProps): ReactNode {
  const { t } = useTranslation();
  const hasPhoto = user.photoKey !== null;
  const label = t(hasPhoto ? 'media.changePhoto' : 'media.addPhoto');

  return (
    <>
      <PitchCard>
        <CourtBackdrop sport={DEFAULT_SPORT} />
        <PictureButton
          label={label}
          purpose="profile_photo"
          upload={upload}
          hasPicture={hasPhoto}
          className="flex-row items-center gap-4 p-4"
          onRemove={onRemove}
        >
          <View>
            <Avatar user={user} size={80} ringColor="on-dark" />
            <View className="absolute -bottom-1.5 -right-1.5 size-8 items-center justify-center rounded-full border-2 border-on-dark bg-primary">
              <Icon name="camera" size={16} color="on-bright" />
            </View>
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="section" color="on-dark">
              {label}
            </Text>
            <Text variant="compact" color="pitch-text">
              {t('profile.setupHint')}
            </Text>
          </View>
        </PictureButton>
      </PitchCard>
      <UploadStatus upload={upload} />
    </>
  );
}
