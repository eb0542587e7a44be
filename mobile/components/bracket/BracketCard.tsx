import { type FixtureSide, isTeamFixture } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, toLocalDateTime } from '../../utils/dates';
import { getFixtureName, getKnockoutText, getPitchName, getResultNote } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { type FixtureProps, FixtureTeam, FixtureTeams } from '../competition/FixtureTeams';
import { openFixture } from '../competition/fixtureNavigation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function BracketCard({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const { tournament, ownTeamId } = view;
  const isPending = fixture.status === 'pending';
  const kickOff =
    isPending && fixture.startsAt !== null && toLocalDateTime(fixture.startsAt, tournament.venue.timeZone);
  // The caption has room for either the date or the pitch.
  const isDateImplied =
    kickOff && kickOff.date === tournament.startDate && kickOff.date === tournament.endDate;
  const details = joinFacts(
    kickOff && !isDateImplied && formatDate(kickOff.date, 'd MMM'),
    kickOff && kickOff.time,
    isDateImplied && getPitchName(fixture),
    getResultNote(fixture),
  );
  const caption = joinFacts(fixture.roundTeamCount !== 2 && getKnockoutText('code', fixture), details);

  return (
    <Touchable
      className={clsx(
        'gap-1.5 rounded-card border bg-surface px-3 pb-3 pt-2.5',
        ownTeamId !== undefined && isTeamFixture(fixture, ownTeamId)
          ? 'border-accent-text/40'
          : 'border-border',
      )}
      onPress={() => openFixture(fixture.id, tournament.id)}
    >
      <Text
        aria-label={joinFacts(getFixtureName(view.plan, fixture), details)}
        variant="caption"
        numberOfLines={1}
      >
        {caption || t(`fixtures.statuses.${fixture.status}`)}
      </Text>
      <FixtureTeams view={view} fixture={fixture} maxNameLineCount={1} />
    </Touchable>
  );
}

/** The first round of the seed that enters `fixture` on `side` without playing. */
export function ByeCard(props: FixtureProps & { side: FixtureSide }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="gap-1.5 rounded-card border border-dashed border-border-strong px-3 pb-3 pt-2.5"
    >
      <Text variant="caption" numberOfLines={1}>
        {t('bracket.seededBye', { seed: props.fixture[`seed${props.side}`] })}
      </Text>
      <FixtureTeam {...props} maxNameLineCount={1} />
    </View>
  );
}
