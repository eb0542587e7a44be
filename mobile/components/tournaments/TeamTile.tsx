import type { TournamentTeam } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { openTournamentTeam } from '../competition/fixtureNavigation';
import { Badge } from '../ui/Badge';
import { Crest } from '../ui/Crest';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TeamTileProps {
  view: CompetitionView;
  team: TournamentTeam;
  progress: string | null;
  /** Puts the crest beside the name, for a tile that fills the page width. */
  isWide: boolean;
}

/** A team, with its crest on a band of its colours. */
export function TeamTile({ view, team, progress, isWide }: TeamTileProps): ReactNode {
  const { t } = useTranslation();
  const { id, name, playerIds, primaryColor, secondaryColor } = team;
  const detail = progress ?? (playerIds.length > 0 && t('teams.playerCount', { count: playerIds.length }));
  const textClassName = isWide ? undefined : 'text-center';

  return (
    <Touchable
      className={clsx(
        'flex-1 items-center overflow-hidden rounded-card border bg-surface p-3',
        id === view.ownTeamId ? 'border-accent-text/40' : 'border-border',
        isWide ? 'flex-row gap-2.5' : 'gap-1.5',
      )}
      onPress={() => openTournamentTeam(id, view.tournament.id)}
    >
      <View
        className={clsx(
          'absolute',
          isWide ? 'inset-y-0 left-0 w-9 border-r-4' : 'inset-x-0 top-0 h-11 border-b-4',
        )}
        style={{ backgroundColor: primaryColor, borderColor: secondaryColor }}
      />
      <View className="rounded-[15px] bg-surface p-[3px]">
        <Crest team={team} size={isWide ? 44 : 48} />
      </View>
      <View className={clsx('gap-0.5', isWide ? 'flex-1 items-start' : 'items-center')}>
        <Text
          weight="semibold"
          color={team.status === 'withdrawn' ? 'foreground-muted' : 'foreground'}
          className={textClassName}
        >
          {name}
        </Text>
        {detail && (
          <Text
            variant="caption"
            color={id === view.tournament.championId ? 'warning-text' : undefined}
            className={textClassName}
          >
            {detail}
          </Text>
        )}
        {id === view.ownTeamId && <Badge tone="accent" label={t('registrations.ownTeam')} />}
      </View>
    </Touchable>
  );
}
