import type { InvitedMatch } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { formatDateTime, formatTimeZoneNote } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { getDisplayName, joinFacts } from '../../utils/text';
import { PromptCard } from '../home/PromptCard';
import { Avatar } from '../ui/Avatar';
import { AnswerButtons } from './AnswerButtons';

export function InvitationPrompts({ matches }: { matches: InvitedMatch[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  return matches.map((match) => (
    <PromptCard
      key={match.id}
      title={t('invitations.promptTitle', { title: getMatchTitle(match) })}
      subtitle={joinFacts(
        formatDateTime(match.startsAt, match.venue.timeZone, now),
        formatTimeZoneNote(match.startsAt, match.venue),
        match.venue.name,
        t('invitations.from', { name: getDisplayName(match.inviter) }),
      )}
      leading={<Avatar user={match.inviter} size={44} />}
      onPress={() => router.push(`/matches/${match.id}`)}
    >
      <AnswerButtons isCompact match={match} />
    </PromptCard>
  ));
}
