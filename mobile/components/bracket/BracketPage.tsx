import { type Fixture, isFinal, isTeamFixture, type TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { getKnockoutText, getRoundName } from '../../utils/fixtureTexts';
import { FixtureList } from '../competition/FixtureList';
import { type LoadedSchedule, ScheduleQueryState } from '../competition/ScheduleQueryState';
import { Scoreboard } from '../competition/Scoreboard';
import { openFixture } from '../competition/fixtureNavigation';
import { Field } from '../ui/Field';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualList } from '../ui/VirtualList';
import { BracketBranch, BracketColumns } from './BracketBranch';
import { BracketCard } from './BracketCard';
import { QualifiersNotice } from './QualifiersNotice';
import { RoundSwitch } from './RoundSwitch';

/** Two cards, their connector and the page margins, at the default text size. */
const TWO_COLUMN_WIDTH = 484;
const MIN_SECOND_HALF_VISIBLE_WIDTH = 36;
const FINAL_TEAM_COUNT = 2;
const SEMI_FINAL_TEAM_COUNT = 4;

export function BracketPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  return (
    <ScheduleQueryState tournament={tournament}>
      {({ fixtures, ...props }) => (
        <Bracket {...props} fixtures={fixtures.filter(({ stage }) => stage !== 'group')} />
      )}
    </ScheduleQueryState>
  );
}

/** Shows one round beside the next, so that 64 teams stay readable on a phone. */
function Bracket(props: LoadedSchedule): ReactNode {
  const { view, fixtures } = props;
  const roundTeamCounts = [...new Set(fixtures.flatMap((fixture) => fixture.roundTeamCount ?? []))];
  const [roundTeamCount, setRoundTeamCount] = useState(
    fixtures.find((fixture) => fixture.status === 'pending')?.roundTeamCount ?? FINAL_TEAM_COUNT,
  );

  return (
    <View className="flex-1">
      <QualifiersNotice view={view} />
      {roundTeamCounts.length > 1 && (
        <RoundSwitch roundTeamCounts={roundTeamCounts} value={roundTeamCount} onChange={setRoundTeamCount} />
      )}
      {roundTeamCount === FINAL_TEAM_COUNT ? (
        <FinalRound {...props} />
      ) : (
        <EarlierRound key={roundTeamCount} {...props} roundTeamCount={roundTeamCount} />
      )}
    </View>
  );
}

function EarlierRound({
  view,
  fixtures,
  onRefresh,
  roundTeamCount,
}: LoadedSchedule & { roundTeamCount: number }): ReactNode {
  const contentWidth = useTwoColumnWidth();
  const nextFixtures = fixtures.filter((fixture) => fixture.roundTeamCount === roundTeamCount / 2);
  const thirdPlace = nextFixtures.find((fixture) => fixture.stage === 'third_place');
  const branchFixtures = nextFixtures.filter((fixture) => fixture !== thirdPlace);

  function findFixture(fixtureId: string | null): Fixture | undefined {
    return fixtures.find(({ id }) => id === fixtureId);
  }

  function isOwnBranch(fixture: Fixture): boolean {
    const branch = [fixture, findFixture(fixture.feederAId), findFixture(fixture.feederBId)];
    return branch.some((member) => member && view.ownTeamId && isTeamFixture(member, view.ownTeamId));
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} bounces={false}>
      <View className="pt-5" style={{ width: contentWidth }}>
        {/* Each card names its own round to a screen reader. */}
        <View aria-hidden className="px-4 pb-2.5">
          <BracketColumns
            left={<Text variant="label">{getKnockoutText('round', { roundTeamCount })}</Text>}
            right={
              <Text variant="label">{getKnockoutText('round', { roundTeamCount: roundTeamCount / 2 })}</Text>
            }
          />
        </View>
        <VirtualList
          data={branchFixtures}
          initialScrollIndex={Math.max(branchFixtures.findIndex(isOwnBranch), 0)}
          keyExtractor={(fixture) => fixture.id}
          renderItem={({ item }) => (
            <BracketBranch
              view={view}
              fixture={item}
              feederA={findFixture(item.feederAId)}
              feederB={findFixture(item.feederBId)}
            />
          )}
          ListFooterComponent={
            thirdPlace && (
              <BracketColumns
                right={
                  <Field label={getRoundName(thirdPlace)}>
                    <BracketCard view={view} fixture={thirdPlace} />
                  </Field>
                }
              />
            )
          }
          onRefresh={onRefresh}
        />
      </View>
    </ScrollView>
  );
}

/** Grows with the text size, but always leaves the second column's edge in view to show that it scrolls. */
function useTwoColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(width, Math.min(TWO_COLUMN_WIDTH * fontScale, 2 * (width - MIN_SECOND_HALF_VISIBLE_WIDTH)));
}

function FinalRound({ view, fixtures, onRefresh }: LoadedSchedule): ReactNode {
  const final = fixtures.find(isFinal);
  const thirdPlace = fixtures.find((fixture) => fixture.stage === 'third_place');
  const semiFinals = fixtures.filter((fixture) => fixture.roundTeamCount === SEMI_FINAL_TEAM_COUNT);
  return (
    <ScrollBody layout="form" onRefresh={onRefresh}>
      {final && (
        <Touchable onPress={() => openFixture(final.id, view.tournament.id)}>
          <Scoreboard view={view} fixture={final} />
        </Touchable>
      )}
      {thirdPlace && (
        <Field label={getRoundName(thirdPlace)}>
          <FixtureList view={view} fixtures={[thirdPlace]} />
        </Field>
      )}
      {semiFinals.length > 0 && (
        <Field label={getKnockoutText('round', { roundTeamCount: SEMI_FINAL_TEAM_COUNT })}>
          <FixtureList view={view} fixtures={semiFinals} />
        </Field>
      )}
    </ScrollBody>
  );
}
