import type { UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Upload } from '../../hooks/media/useUpload';
import { PictureButton } from '../media/PictureButton';
import { UploadStatus } from '../media/UploadStatus';
import { Avatar } from '../ui/Avatar';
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
      <PitchCard className="items-center gap-1 p-5">
        <PictureButton
          label={label}
          purpose="profile_photo"
          upload={upload}
          hasPicture={hasPhoto}
          className="items-center gap-2"
          onRemove={onRemove}
        >
          <View>
            <Avatar user={user} size={88} ringColor="on-dark" />
            <View className="absolute -right-1 bottom-0 size-8 items-center justify-center rounded-full border-2 border-on-dark bg-primary">
              <Icon name="camera" size={16} color="on-bright" />
            </View>
          </View>
          <Text weight="semibold" color="on-dark">
            {label}
          </Text>
        </PictureButton>
        <Text variant="compact" color="pitch-text" className="text-center">
          {t('profile.setupHint')}
        </Text>
      </PitchCard>
      <UploadStatus upload={upload} />
    </>
  );
}
