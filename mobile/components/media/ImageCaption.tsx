import type { UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { formatDateTime, getPhoneTimeZone } from '../../utils/dates';
import { getDisplayName } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

interface ImageCaptionProps {
  author: Pick<UserSummary, 'id' | 'displayName' | 'photoKey'>;
  createdAt: string;
  text?: string;
  /** The image's actions. */
  children: ReactNode;
}

/** The bottom bar of `ImageViewer`: who added the visible image, and when. */
export function ImageCaption({ author, createdAt, text, children }: ImageCaptionProps): ReactNode {
  const now = useNow();

  return (
    <View className="gap-3 py-3 pl-4 pr-1.5">
      {text ? (
        <Text color="on-dark" numberOfLines={3} className="pr-2.5">
          {text}
        </Text>
      ) : null}
      <View className="flex-row items-center">
        <ProfileLink user={author}>
          <Avatar user={author} />
        </ProfileLink>
        <View accessible className="flex-1 px-3">
          <Text weight="semibold" color="on-dark">
            {getDisplayName(author)}
          </Text>
          <Text variant="meta" color="silver">
            {formatDateTime(createdAt, getPhoneTimeZone(), now)}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
