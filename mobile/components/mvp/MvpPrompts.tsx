import type { OpenMvpPoll } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { PromptCard } from '../home/PromptCard';
import { IconTile } from '../ui/IconTile';

export function MvpPrompts({ polls }: { polls: OpenMvpPoll[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  return polls.map(({ tournamentId, tournamentName, closesAt }) => (
    <PromptCard
      key={tournamentId}
      title={t('mvp.prompt')}
      subtitle={joinFacts(tournamentName, t('mvp.closes', { time: formatRelativeTime(closesAt, now) }))}
      leading={<IconTile icon="star" tone="warning" />}
      onPress={() => router.push(`/tournaments/${tournamentId}?tab=mvp`)}
    />
  ));
}
