import type { UserSummary } from '@cinque/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS, type ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { MediaImage } from '../media/MediaImage';
import { Icon } from './Icon';
import { Initials } from './Initials';

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'photoKey'>;
  size?: number;
  ringColor?: ColorToken;
}

/** A person. It is decorative, because a name always stands beside it. */
export const Avatar = memo(function Avatar({ user, size = 40, ringColor }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor =
    AVATAR_COLORS[parseInt(user.id.slice(-4), 16) % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={[
        { width: size, height: size, backgroundColor },
        ringColor && { borderWidth: 2, borderColor: colors[ringColor] },
      ]}
    >
      {user.displayName.trim() === '' ? (
        <Icon name="person" size={size / 2} color="on-dark" />
      ) : (
        <Initials name={user.displayName} backgroundColor={backgroundColor} containerSize={size} />
      )}
      {user.photoKey !== null && <MediaImage mediaKey={user.photoKey} style={StyleSheet.absoluteFill} />}
    </View>
  );
});
