import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { NamedUser } from '../../hooks/safety/useSafety';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Touchable } from '../ui/Touchable';

interface ProfileLinkProps {
  user: NamedUser;
  children: ReactNode;
}

/** Makes an `Avatar` outside a pressable row open the profile of `user`. */
export function ProfileLink({ user, children }: ProfileLinkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('players.viewProfile', { name: getDisplayName(user) })}
      disabled={user.displayName === ''}
      hitSlop={8}
      onPress={() => router.push(`/players/${user.id}`)}
    >
      {children}
    </Touchable>
  );
}
