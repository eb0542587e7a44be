import type { DocumentRequest } from './documents';
import type { UpcomingFixture } from './fixtures';
import type { InvitedMatch } from './invitations';
import type { MatchSummary } from './matches';
import type { OpenMvpPoll } from './mvp';
import type { PlayedMatch } from './ratings';
import type { OwnTeam } from './teams';
import type { TournamentSummary } from './tournaments';

/** Everything that Home shows, in one reply. */
export interface Home {
  /** The first page, soonest first. */
  upcomingMatches: MatchSummary[];
  /** The next few of each of the caller's teams, soonest first. */
  upcomingFixtures: UpcomingFixture[];
  /** The latest few, latest first. */
  pastMatches: MatchSummary[];
  /** Recently ended matches whose score the caller, as host, has not entered. */
  matchesAwaitingScore: MatchSummary[];
  /** The latest few whose rating window is open and in which the caller has rated nobody. */
  matchesToRate: PlayedMatch[];
  invitedMatches: InvitedMatch[];
  openMvpPolls: OpenMvpPoll[];
  teams: OwnTeam[];
  /** Supplies the defaults of Create match. */
  lastHostedMatch: MatchSummary | null;
  /** The first page, active ones first. */
  tournaments: TournamentSummary[];
  /** The official tournaments that wait for the caller's documents. */
  documentRequests: DocumentRequest[];
}
