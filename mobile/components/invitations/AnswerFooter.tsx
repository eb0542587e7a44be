import type { MatchDetail, UserSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { Footer } from '../ui/Footer';
import { Text } from '../ui/Text';
import { AnswerButtons } from './AnswerButtons';

/** The footer of a match whose invitation the user has not answered. */
export function AnswerFooter({ match, inviter }: { match: MatchDetail; inviter: UserSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      <View className="flex-row items-center gap-2 pb-1">
        <ProfileLink user={inviter}>
          <Avatar user={inviter} size={28} />
        </ProfileLink>
        <Text variant="compact" weight="semibold" className="flex-1">
          {t('invitations.question', { name: getDisplayName(inviter) })}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <AnswerButtons match={match} />
      </View>
    </Footer>
  );
}
