import type { MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { PromptCard } from '../home/PromptCard';
import { IconTile } from '../ui/IconTile';

export function ScorePrompts({ matches }: { matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  return matches.map((match) => (
    <PromptCard
      key={match.id}
      title={t('home.scorePrompt')}
      subtitle={joinFacts(getMatchTitle(match), formatDateTime(match.startsAt, match.venue.timeZone, now))}
      leading={<IconTile icon="flag" tone="warning" />}
      onPress={() => router.push(`/matches/${match.id}?sheet=score`)}
    />
  ));
}
