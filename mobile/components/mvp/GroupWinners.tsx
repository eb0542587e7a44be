import { listGroupWinners, type TournamentDetail } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { getTeamName } from '../../utils/fixtureTexts';
import { SlotCrest } from '../competition/SlotCrest';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Replaces the champion of a tournament whose parallel groups lead to no final. */
export function GroupWinners({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const isNarrow = useIsNarrow();
  const winners = listGroupWinners(tournament.format, useStandings(tournament)?.data?.groups ?? []);
  if (winners.length === 0) {
    return null;
  }

  return (
    <View className="items-center gap-2 rounded-card border border-gold/60 bg-tournament-banner px-2 py-5">
      <Icon name="trophy" size={28} color="gold" />
      <Text role="heading" variant="wordmark" color="gold" className="text-center">
        {t('closing.groupWinners')}
      </Text>
      <View className="mt-2 flex-row flex-wrap justify-center gap-y-5 self-stretch">
        {winners.map(({ groupLabel, teamId }) => (
          <View
            key={teamId}
            accessible
            className={clsx('items-center gap-2.5 px-2', isNarrow ? 'w-full flex-row' : 'w-1/2')}
          >
            <SlotCrest team={view.teams.get(teamId)} size={isNarrow ? 44 : 60} />
            <View className={isNarrow ? 'flex-1' : 'items-center'}>
              <Text weight="semibold" color="on-dark" className={clsx(!isNarrow && 'text-center')}>
                {getTeamName(view, teamId)}
              </Text>
              <Text variant="meta" color="silver">
                {t('fixtures.group', { label: groupLabel })}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
