import type { UpcomingFixture } from '@cinque/core';
import type { ReactNode } from 'react';

import { formatTimeZoneNote, toLocalDateTime } from '../../utils/dates';
import { getPitchName, getRoundName, getUpcomingPairingName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { DateTile } from '../ui/DateTile';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { openFixture } from './fixtureNavigation';

export function UpcomingFixtureRow({ fixture }: { fixture: UpcomingFixture }): ReactNode {
  const { startsAt, venue } = fixture;
  const kickOff = startsAt === null ? null : toLocalDateTime(startsAt, venue.timeZone);

  return (
    <ListRow
      title={getUpcomingPairingName(fixture)}
      subtitle={joinFacts(
        kickOff?.time ?? getRoundName(fixture),
        startsAt && formatTimeZoneNote(startsAt, venue),
        fixture.tournamentName,
        getPitchName(fixture),
      )}
      leading={
        kickOff ? <DateTile date={kickOff.date} /> : <IconTile icon="calendar-outline" tone="neutral" />
      }
      onPress={() => openFixture(fixture.id, fixture.tournamentId)}
    />
  );
}
