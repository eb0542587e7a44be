import type { InvitedMatch } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, formatTimeZoneNote } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { getDisplayName, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { CardSegment } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AnswerButtons } from './AnswerButtons';

export function InvitationPrompts({ matches }: { matches: InvitedMatch[] }): ReactNode {
  return matches.map((match) => <InvitationCard key={match.id} match={match} />);
}

function InvitationCard({ match }: { match: InvitedMatch }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { startsAt, venue, inviter } = match;

  return (
    <CardSegment isFirst isLast>
      <Touchable onPress={() => router.push(`/matches/${match.id}`)}>
        <View className="flex-row items-center gap-2 bg-primary/15 px-4 py-2.5">
          <Avatar user={inviter} size={28} />
          <Text variant="meta" weight="semibold" color="primary-text" className="flex-1">
            {t('invitations.promptTitle', { name: getDisplayName(inviter) })}
          </Text>
          <Icon name="chevron-forward" size={18} color="primary-text" />
        </View>
        <View className="gap-0.5 px-4 py-3">
          <Text variant="section">{formatDateTime(startsAt, venue.timeZone, now)}</Text>
          <Text variant="meta">
            {joinFacts(formatTimeZoneNote(startsAt, venue), getMatchTitle(match), venue.name)}
          </Text>
        </View>
      </Touchable>
      <View className="flex-row gap-3 px-4 pb-4">
        <AnswerButtons isCompact match={match} />
      </View>
    </CardSegment>
  );
}
