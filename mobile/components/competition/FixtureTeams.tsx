import { type Fixture, type FixtureSide, getWinningSide } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { getSlotName } from '../../utils/fixtureTexts';
import { Text } from '../ui/Text';
import { SlotCrest } from './SlotCrest';

export interface FixtureProps {
  view: CompetitionView;
  fixture: Fixture;
}

interface FixtureTeamsProps extends FixtureProps {
  /** For cards of a fixed height. Without it, names are shown whole. */
  maxNameLineCount?: number;
}

/** The two teams of a fixture, one above the other, each with its score. */
export function FixtureTeams(props: FixtureTeamsProps): ReactNode {
  return (
    <View className="gap-1.5">
      <FixtureTeam {...props} side="A" />
      <FixtureTeam {...props} side="B" isSecond />
    </View>
  );
}

export function FixtureTeam({
  view,
  fixture,
  side,
  isSecond,
  maxNameLineCount,
}: FixtureTeamsProps & { side: FixtureSide; isSecond?: boolean }): ReactNode {
  const { t } = useTranslation();
  const team = view.teams.get(fixture[`team${side}Id`]);
  const score = fixture[`score${side}`];
  const penalties = fixture[`penalties${side}`];
  const hasLost = (getWinningSide(fixture) ?? side) !== side || fixture.status === 'double_forfeit';
  const color = !team || hasLost || fixture.status === 'void' ? 'foreground-muted' : 'foreground';

  /** Spells out a feeder's code, and separates the two names where no score does. */
  function getSpokenName(): string | undefined {
    const name = getSlotName(view, fixture, side, 'fixture');
    if (isSecond && score === null) {
      return t('fixtures.spokenOpponent', { name });
    }
    return team ? undefined : name;
  }

  return (
    <View className="flex-row items-center gap-2">
      <SlotCrest team={team} />
      <Text
        aria-label={getSpokenName()}
        variant="compact"
        weight={team ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={maxNameLineCount}
        className="min-w-0 flex-1"
      >
        {getSlotName(view, fixture, side)}
      </Text>
      {score !== null && (
        <Text
          aria-label={penalties === null ? undefined : t('fixtures.spokenPenalties', { score, penalties })}
          weight="bold"
          color={color}
          isTabular
        >
          {penalties === null ? score : `${score} (${penalties})`}
        </Text>
      )}
    </View>
  );
}
