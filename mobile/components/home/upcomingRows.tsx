import type { Home } from '@cinque/core';
import { compareAsc } from 'date-fns/compareAsc';
import type { ReactElement } from 'react';

import { MatchRow } from '../matches/MatchRow';

/** Returns the rows of Coming up, soonest first. The key of a row is the id of its record. */
export function listUpcomingRows(home: Home): ReactElement[] {
  const entries = [
    ...home.upcomingMatches.map((match) => ({
      startsAt: match.startsAt,
      row: <MatchRow key={match.id} match={match} />,
    })),
  ];
  return entries.sort((first, second) => compareAsc(first.startsAt, second.startsAt)).map(({ row }) => row);
}
