import type { Sport } from '../rules/sports';
import type { MatchOutcome } from '../rules/standings';
import type { MatchSide } from './matches';
import type { PlayedMatch } from './ratings';
import type { MemberSettings, TeamSettings } from './teams';
import type { UserSummary } from './users';

export interface PlayerResult extends PlayedMatch {
  side: MatchSide;
  /** Null if the player had no side. */
  outcome: MatchOutcome | null;
}

export interface PlayerTeam extends TeamSettings, MemberSettings {
  id: string;
  captainId: string;
}

export interface MvpAward {
  tournamentId: string;
  tournamentName: string;
  endDate: string;
}

/** The counts, results and awards cover public events only, whoever reads them. */
export interface PlayerProfile extends UserSummary {
  sports: Sport[];
  matchCount: number;
  winCount: number;
  goalCount: number;
  /** Latest first. */
  recentResults: PlayerResult[];
  teams: PlayerTeam[];
  /** Latest first. */
  mvpAwards: MvpAward[];
}

export type PlayerErrorCode = 'PLAYER_NOT_FOUND';
