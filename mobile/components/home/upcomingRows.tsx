import type { Home } from '@cinque/core';
import { compareAsc } from 'date-fns/compareAsc';
import { maxTime } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { UpcomingFixtureRow } from '../competition/UpcomingFixtureRow';
import { MatchRow } from '../matches/MatchRow';

/** Returns the rows of Coming up, soonest first. The key of a row is the id of its record. */
export function listUpcomingRows(home: Home): ReactElement[] {
  const entries = [
    ...home.upcomingMatches.map((match) => ({
      startsAt: match.startsAt,
      row: <MatchRow key={match.id} match={match} />,
    })),
    ...home.upcomingFixtures.map((fixture) => ({
      // A fixture without a kick-off sorts last.
      startsAt: fixture.startsAt ?? maxTime,
      row: <UpcomingFixtureRow key={fixture.id} fixture={fixture} />,
    })),
  ];
  return entries.sort((first, second) => compareAsc(first.startsAt, second.startsAt)).map(({ row }) => row);
}
