import { type GroupStandingRow, SPORT_DEFINITIONS } from '@cinque/core';
import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { formatOrdinal, getTeamName } from '../../utils/fixtureTexts';
import { openTournamentTeam } from '../competition/fixtureNavigation';
import { SlotCrest } from '../competition/SlotCrest';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { FormGuide } from './FormGuide';
import { formatStandingValue, type StandingColumn } from './standingColumns';

export const QUALIFICATION_CLASS_NAMES = { direct: 'bg-success', next_placed: 'bg-warning' };

export interface StandingRowProps {
  view: CompetitionView;
  row: GroupStandingRow;
  rank: number;
  columns: StandingColumn[];
}

export function StandingRowView({ view, row, rank, columns }: StandingRowProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const team = view.teams.get(row.teamId);
  const isWithdrawn = team?.status === 'withdrawn';
  const spokenFacts = [
    formatOrdinal(rank),
    team?.name,
    t('standings.points', { count: row.points }),
    t('standings.spokenRecord', {
      played: row.played,
      difference: formatStandingValue(row, 'goalDifference'),
    }),
    row.qualification && t('standings.qualifying'),
    isWithdrawn && t('standings.withdrawn'),
    row.teamId === view.ownTeamId && t('fixtures.myTeam'),
  ];

  return (
    <View
      className={clsx(
        'border-t border-border',
        row.teamId === view.ownTeamId ? 'bg-accent/10' : 'bg-surface',
      )}
    >
      <Touchable
        aria-label={spokenFacts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        className="min-h-[45px] flex-row items-center pl-1.5 pr-2.5"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text
          variant="meta"
          color="foreground-secondary"
          isTabular
          className="mr-0.5 min-w-[22px] text-center"
        >
          {rank}
        </Text>
        <SlotCrest team={team} size={26} />
        <View className="flex-1 py-1 pl-2">
          <Text variant="compact" weight="semibold" color={isWithdrawn ? 'foreground-muted' : 'foreground'}>
            {getTeamName(view, row.teamId)}
          </Text>
          {isWithdrawn && <Text variant="caption">{t('standings.withdrawn')}</Text>}
        </View>
        <StandingValues row={row} columns={columns} />
      </Touchable>
      {isExpanded && <StandingDetails view={view} row={row} />}
      {row.qualification && (
        <View
          className={clsx('absolute inset-y-0 left-0 w-[3px]', QUALIFICATION_CLASS_NAMES[row.qualification])}
        />
      )}
    </View>
  );
}

function StandingValues({ row, columns }: Pick<StandingRowProps, 'row' | 'columns'>): ReactNode {
  return columns.map(({ name, style }) => (
    <Text
      key={name}
      variant={name === 'points' ? 'body' : 'meta'}
      weight={name === 'points' ? 'bold' : 'regular'}
      color={name === 'points' ? 'primary-text' : 'foreground-secondary'}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={style}
    >
      {formatStandingValue(row, name)}
    </Text>
  ));
}

function StandingDetails({ view, row }: Pick<StandingRowProps, 'view' | 'row'>): ReactNode {
  const { t } = useTranslation();
  const { scoreUnit } = SPORT_DEFINITIONS[view.tournament.sport];
  const { won, drawn, lost } = row;
  const facts = [
    { label: t(`standings.scored.${scoreUnit}`), value: row.goalsFor },
    { label: t('standings.conceded'), value: row.goalsAgainst },
    {
      label: t('standings.record'),
      value: `${won}-${drawn}-${lost}`,
      spokenText: t('standings.spokenOutcomes', { won, drawn, lost }),
    },
  ];

  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-1 pl-[30px] pr-3">
      {facts.map(({ label, value, spokenText }) => (
        <View key={label} accessible aria-label={spokenText} className="gap-1">
          <Text variant="caption">{label}</Text>
          <Text variant="compact" weight="semibold" isTabular>
            {value}
          </Text>
        </View>
      ))}
      {row.form.length > 0 && (
        <View className="gap-1">
          <Text variant="caption">{t('standings.form')}</Text>
          <FormGuide form={row.form} />
        </View>
      )}
      <View className="w-full items-start">
        <TextButton
          icon="shirt-outline"
          label={t('standings.viewTeam')}
          onPress={() => openTournamentTeam(row.teamId, view.tournament.id)}
        />
      </View>
    </View>
  );
}
