import assert from 'node:assert';

import { getRatingCutoff, type Home } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { selectUpcomingFixtures } from '../competition/upcomingFixtures';
import { selectDocumentRequests } from '../documents/documentQueries';
import { selectInvitedMatches, toInvitedMatch } from '../invitations/answerQueries';
import {
  selectLastHostedMatch,
  selectMatchesAwaitingScore,
  selectOwnMatches,
  toMatchSummary,
} from '../matches/matchLists';
import { selectOpenMvpPolls } from '../mvp/mvpQueries';
import { selectMatchesToRate } from '../ratings/matchesToRate';
import { toPlayedMatch } from '../ratings/playedMatch';
import { selectOwnTeams } from '../teams/teamLists';
import { selectOwnTournaments, toTournamentSummary } from '../tournaments/ownTournaments';

const UPCOMING_MATCH_LIMIT = 30;
const PAST_MATCH_LIMIT = 3;
const TOURNAMENT_LIMIT = 10;

/** Reads all sections in one statement, because a round trip for each would cost more than its rows. */
const fetchHomeRows = precompileQuery(
  (database, bindValue: BindValue<{ userId: string; now: Date; ratingCutoff: Date }>) => {
    const userId = bindValue('userId');
    const scope = { userId, now: bindValue('now') };
    return database.selectNoFrom([
      selectOwnMatches({ ...scope, period: 'upcoming', limit: UPCOMING_MATCH_LIMIT }).as('upcomingMatches'),
      selectUpcomingFixtures(scope).as('upcomingFixtures'),
      selectOwnMatches({ ...scope, period: 'past', limit: PAST_MATCH_LIMIT }).as('pastMatches'),
      selectMatchesAwaitingScore(scope).as('matchesAwaitingScore'),
      selectMatchesToRate(userId, bindValue('ratingCutoff')).as('matchesToRate'),
      selectInvitedMatches(scope).as('invitedMatches'),
      selectOpenMvpPolls(scope).as('openMvpPolls'),
      selectOwnTeams(userId).as('teams'),
      selectLastHostedMatch(userId).as('lastHostedMatch'),
      selectOwnTournaments({ userId, limit: TOURNAMENT_LIMIT }).as('tournaments'),
      selectDocumentRequests(database, userId).as('documentRequests'),
    ]);
  },
);

export async function getHome({ database, clock }: ServiceContext, userId: string): Promise<Home> {
  const now = clock.now();
  const [row] = await fetchHomeRows(database, { userId, now, ratingCutoff: getRatingCutoff(now) });
  assert(row, 'a SELECT without FROM returns one row');

  return {
    upcomingMatches: row.upcomingMatches.map((match) => toMatchSummary(match, userId)),
    upcomingFixtures: row.upcomingFixtures,
    pastMatches: row.pastMatches.map((match) => toMatchSummary(match, userId)),
    matchesAwaitingScore: row.matchesAwaitingScore.map((match) => toMatchSummary(match, userId)),
    matchesToRate: row.matchesToRate.map(toPlayedMatch),
    invitedMatches: row.invitedMatches.map(toInvitedMatch),
    openMvpPolls: row.openMvpPolls,
    teams: row.teams,
    lastHostedMatch: row.lastHostedMatch && toMatchSummary(row.lastHostedMatch, userId),
    tournaments: row.tournaments.map(toTournamentSummary),
    documentRequests: row.documentRequests.filter((request) => request.status !== 'shared'),
  };
}
