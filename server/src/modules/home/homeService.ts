import type { Home } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { listUpcomingFixtures } from '../competition/upcomingFixtures';
import { listDocumentRequests } from '../documents/documentQueries';
import { listInvitedMatches } from '../invitations/answerQueries';
import { findLastHostedMatch, listMatchesAwaitingScore, listOwnMatches } from '../matches/matchLists';
import { listOpenMvpPolls } from '../mvp/mvpQueries';
import { listMatchesToRate } from '../ratings/matchesToRate';
import { listMyTeams } from '../teams/teamLists';
import { listOwnTournaments } from '../tournaments/ownTournaments';

const UPCOMING_MATCH_LIMIT = 30;
const PAST_MATCH_LIMIT = 3;
const TOURNAMENT_LIMIT = 10;

/** The queries run in sequence, so that one request holds one pooled connection at a time. */
export async function getHome(context: ServiceContext, userId: string): Promise<Home> {
  const upcomingPage = await listOwnMatches(context, {
    userId,
    period: 'upcoming',
    limit: UPCOMING_MATCH_LIMIT,
  });
  const pastPage = await listOwnMatches(context, { userId, period: 'past', limit: PAST_MATCH_LIMIT });
  const tournamentPage = await listOwnTournaments(context, { userId, limit: TOURNAMENT_LIMIT });
  const documentRequests = await listDocumentRequests(context.database, userId);

  return {
    upcomingMatches: upcomingPage.items,
    upcomingFixtures: await listUpcomingFixtures(context, userId),
    pastMatches: pastPage.items,
    matchesAwaitingScore: await listMatchesAwaitingScore(context, userId),
    matchesToRate: await listMatchesToRate(context, userId),
    invitedMatches: await listInvitedMatches(context, userId),
    openMvpPolls: await listOpenMvpPolls(context, userId),
    teams: await listMyTeams(context, userId),
    lastHostedMatch: await findLastHostedMatch(context, userId),
    tournaments: tournamentPage.items,
    documentRequests: documentRequests.filter((request) => request.status !== 'shared'),
  };
}
