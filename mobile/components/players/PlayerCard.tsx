import {
  DEFAULT_SPORT,
  LEVELS,
  type PlayerProfile,
  roundReputation,
  type Sport,
  SPORT_DEFINITIONS,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { StarRow } from '../ratings/Stars';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CourtLines } from '../ui/CourtLines';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

const COURT_WIDTH = 340;
const COURT_HEIGHT = 168;
const MAX_CAPTION_SCALE = 1.15;

export function PlayerCard({ player }: { player: PlayerProfile }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { sports, mvpAwards } = player;

  return (
    <PitchCard>
      <View className="m-2 flex-row items-center py-4" style={{ minHeight: COURT_HEIGHT }}>
        <Court sport={sports[0] ?? DEFAULT_SPORT} />
        <ReputationFigure player={player} />
        <Avatar
          user={player}
          size={isNarrow ? 64 : 96}
          ringColor={mvpAwards.length > 0 ? 'gold' : 'on-dark'}
        />
        <LevelFigure player={player} />
      </View>
      <View className="gap-2 px-4 pb-4 pt-1">
        <Text role="heading" variant={isNarrow ? 'section' : 'title'} color="on-dark" className="text-center">
          {player.displayName}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {sports.map((sport) => (
            <Badge
              key={sport}
              tone="onDark"
              icon={SPORT_DEFINITIONS[sport].icon}
              label={t(`sports.${sport}`)}
            />
          ))}
        </View>
      </View>
      <View className="flex-row border-t border-on-dark/10 bg-overlay/25 py-3">
        <StatTile isOnPitch label={t('players.totals.matches')} count={player.matchCount} />
        <StatTile isOnPitch label={t('players.totals.wins')} count={player.winCount} />
        <StatTile isOnPitch label={t('players.totals.goals')} count={player.goalCount} />
        <StatTile isOnPitch label={t('players.totals.mvpAwards')} count={mvpAwards.length} />
      </View>
    </PitchCard>
  );
}

function Court({ sport }: { sport: Sport }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`-1 -1 ${COURT_WIDTH + 2} ${COURT_HEIGHT + 2}`}
        preserveAspectRatio="none"
      >
        <CourtLines
          sport={sport}
          width={COURT_WIDTH}
          height={COURT_HEIGHT}
          color={colors['on-dark']}
          opacity={0.12}
        />
      </Svg>
    </View>
  );
}

function ReputationFigure({ player: { reputation, ratingCount } }: { player: PlayerProfile }): ReactNode {
  const { t } = useTranslation();
  const isRated = ratingCount > 0;
  return (
    <Figure
      label={t('players.reputation')}
      value={isRated ? roundReputation(reputation).toFixed(2) : '–'}
      detail={t('players.ratingCount', { count: ratingCount })}
    >
      <StarRow value={isRated ? reputation : 0} color="gold" />
    </Figure>
  );
}

function LevelFigure({ player: { level } }: { player: PlayerProfile }): ReactNode {
  const { t } = useTranslation();
  const label = t('levels.label');
  return (
    <Figure label={label} value={String(level)} detail={t(`levels.level${level}`)}>
      <View className="w-16">
        <ProgressSegments isOnPitch label={label} filledCount={level} totalCount={LEVELS.length} />
      </View>
    </Figure>
  );
}

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  /** A graphic of `value`. */
  children: ReactNode;
}

function Figure({ label, value, detail, children }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={joinFacts(label, value, detail)} className="flex-1 items-center gap-0.5">
      <Text variant="caption" weight="semibold" color="pitch-text" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {label}
      </Text>
      <Text variant="headline" color="on-dark" maxFontSizeMultiplier={1}>
        {value}
      </Text>
      <View className="h-4 justify-center">{children}</View>
      <Text
        variant="caption"
        color="pitch-text"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        className="text-center"
      >
        {detail}
      </Text>
    </View>
  );
}
