import { type FixtureSide, getWinnerId, isFinal } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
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
  const score = formatScore(fixture);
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
      <Text variant="label" color="pitch-text" className="text-center">
        {getFixtureName(view.plan, fixture)}
      </Text>
      <View className="flex-row gap-1 self-stretch">
        <ScoreboardTeam {...props} side="A" />
        <Text
          variant={score?.length === MAX_LARGE_SCORE_LENGTH ? 'score' : 'title'}
          weight="display"
          color="on-dark"
          className="min-w-20 self-center text-center"
        >
          {score ?? t('fixtures.versus')}
        </Text>
        <ScoreboardTeam {...props} side="B" />
      </View>
      <Badge
        tone="onDark"
        label={kickOff || (getResultNote(fixture) ?? t(`fixtures.statuses.${fixture.status}`))}
      />
    </PitchCard>
  );
}

function ScoreboardTeam({ view, fixture, side }: FixtureProps & { side: FixtureSide }): ReactNode {
  const { t } = useTranslation();
  const team = view.teams.get(fixture[`team${side}Id`]);
  return (
    <View className="flex-1 items-center gap-2">
      <SlotCrest team={team} size={60} />
      <Text variant="compact" weight="semibold" color="on-dark" numberOfLines={3} className="text-center">
        {getSlotName(view, fixture, side)}
      </Text>
      {isFinal(fixture) && team?.id === getWinnerId(fixture) && (
        <View className="flex-row items-center gap-1">
          <Icon name="trophy" size={14} color="gold" />
          <Text variant="caption" weight="bold" color="gold">
            {t('bracket.champion')}
          </Text>
        </View>
      )}
    </View>
  );
}
