import { type FixtureSide, getWinnerId, isFinal, SIDES } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../utils/dates';
import { formatScore, getFixtureName, getResultNote, getSlotName } from '../../utils/fixtureTexts';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import type { FixtureProps } from './FixtureTeams';
import { SlotCrest } from './SlotCrest';

/** A longer score, such as 102–98, is set smaller so that the team names keep their room. */
const MAX_LARGE_SCORE_LENGTH = 3;

export function Scoreboard(props: FixtureProps): ReactNode {
  const { view, fixture } = props;
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const kickOff =
    fixture.status === 'pending' &&
    fixture.startsAt &&
    formatDateTime(fixture.startsAt, view.tournament.venue.timeZone, now);

  return (
    <PitchCard className="items-center gap-4 px-2 py-4">
      <View className="absolute inset-0 items-center justify-center">
        <View className="w-px flex-1 bg-on-dark/10" />
        <View className="size-32 rounded-full border border-on-dark/10" />
        <View className="w-px flex-1 bg-on-dark/10" />
      </View>
      <Text role="heading" variant="label" color="pitch-text" className="px-2 text-center">
        {getFixtureName(view.plan, fixture)}
      </Text>
      {isNarrow ? <TeamRows {...props} /> : <TeamColumns {...props} />}
      <Badge
        tone="onDark"
        label={kickOff || (getResultNote(fixture) ?? t(`fixtures.statuses.${fixture.status}`))}
      />
    </PitchCard>
  );
}

/** The teams on either side of the score. */
function TeamColumns(props: FixtureProps): ReactNode {
  const { view, fixture } = props;
  const { t } = useTranslation();
  const score = formatScore(fixture);
  const [columnA, columnB] = SIDES.map((side) => (
    <View key={side} className="flex-1 items-center gap-2">
      <SlotCrest team={view.teams.get(fixture[`team${side}Id`])} size={60} />
      <TeamName {...props} side={side} isCentered />
    </View>
  ));

  return (
    <View className="flex-row gap-1 self-stretch">
      {columnA}
      <View className="min-h-[60px] min-w-20 items-center justify-center self-start">
        <Text
          variant={score?.length === MAX_LARGE_SCORE_LENGTH ? 'score' : 'title'}
          weight="display"
          color="on-dark"
        >
          {score ?? t('fixtures.versus')}
        </Text>
      </View>
      {columnB}
    </View>
  );
}

/** One row per team, which leaves a long name the whole width. */
function TeamRows(props: FixtureProps): ReactNode {
  const { view, fixture } = props;
  return SIDES.map((side) => (
    <View key={side} className="flex-row items-center gap-3 self-stretch px-2">
      <SlotCrest team={view.teams.get(fixture[`team${side}Id`])} size={44} />
      <View className="flex-1">
        <TeamName {...props} side={side} />
      </View>
      <Text variant="title" weight="display" color="on-dark">
        {fixture[`score${side}`]}
      </Text>
    </View>
  ));
}

function TeamName({
  view,
  fixture,
  side,
  isCentered,
}: FixtureProps & { side: FixtureSide; isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  const teamId = fixture[`team${side}Id`];
  return (
    <>
      <Text variant="compact" weight="semibold" color="on-dark" className={clsx(isCentered && 'text-center')}>
        {getSlotName(view, fixture, side, 'fixture')}
      </Text>
      {isFinal(fixture) && teamId !== null && teamId === getWinnerId(fixture) && (
        <View className="flex-row items-center gap-1">
          <Icon name="trophy" size={14} color="gold" />
          <Text variant="caption" weight="bold" color="gold">
            {t('bracket.champion')}
          </Text>
        </View>
      )}
    </>
  );
}
