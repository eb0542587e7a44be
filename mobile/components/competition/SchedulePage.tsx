import { type Fixture, isTeamFixture, type TournamentDetail } from '@cinque/core';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, formatTimeZoneNote } from '../../utils/dates';
import { getRoundName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { CardSegment, getSegmentType } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { VirtualList } from '../ui/VirtualList';
import { FixtureRow } from './FixtureRow';
import { ResultSheet } from './ResultSheet';
import { findCurrentRoundIndex, listScheduleItems, type ScheduleItem } from './scheduleItems';
import { type LoadedSchedule, ScheduleQueryState } from './ScheduleQueryState';

export function SchedulePage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  return (
    <ScheduleQueryState tournament={tournament}>
      {(schedule) => <FilteredSchedule {...schedule} />}
    </ScheduleQueryState>
  );
}

function FilteredSchedule({ fixtures, ...props }: LoadedSchedule): ReactNode {
  const { t } = useTranslation();
  const { ownTeamId } = props.view;
  const [isOwnTeamOnly, setIsOwnTeamOnly] = useState(false);
  const filterTeamId = isOwnTeamOnly ? ownTeamId : undefined;

  return (
    <View className="flex-1">
      {ownTeamId !== undefined && (
        <View className="px-4 pb-1 pt-4">
          <SegmentedControl
            label={t('fixtures.filter')}
            options={[
              { value: false, label: t('fixtures.allMatches') },
              { value: true, label: t('fixtures.myTeam') },
            ]}
            value={isOwnTeamOnly}
            onChange={setIsOwnTeamOnly}
          />
        </View>
      )}
      <ScheduleList
        key={filterTeamId}
        {...props}
        fixtures={
          filterTeamId ? fixtures.filter((fixture) => isTeamFixture(fixture, filterTeamId)) : fixtures
        }
      />
    </View>
  );
}

function ScheduleList({ view, fixtures, onRefresh }: LoadedSchedule): ReactNode {
  const { venue } = view.tournament;
  const unsentResults = useUnsentResults();
  const items = useMemo(() => listScheduleItems(fixtures, venue.timeZone), [fixtures, venue.timeZone]);
  const [initialIndex] = useState(() => findCurrentRoundIndex(items));
  const [editedFixture, setEditedFixture] = useState<Fixture | null>(null);

  function renderItem({ item }: { item: ScheduleItem }): ReactElement {
    const { fixture, headingDate } = item;
    if (item.type === 'heading') {
      const timeZoneNote = fixture.startsAt && formatTimeZoneNote(fixture.startsAt, venue);
      const detail = headingDate && `· ${joinFacts(formatDate(headingDate), timeZoneNote)}`;
      return (
        <View className="pt-1">
          <Section title={getRoundName(fixture)} detail={detail} />
        </View>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <FixtureRow
          view={view}
          fixture={fixture}
          headingDate={headingDate}
          unsentResult={unsentResults.get(fixture.id)}
          onEnterResult={setEditedFixture}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        initialScrollIndex={initialIndex}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'fixture' ? getSegmentType(item.isFirst) : item.type)}
        renderItem={renderItem}
        onRefresh={onRefresh}
      />
      {editedFixture && (
        <ResultSheet view={view} fixture={editedFixture} onClose={() => setEditedFixture(null)} />
      )}
    </>
  );
}
