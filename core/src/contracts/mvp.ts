import * as z from 'zod';

import type { MvpDecidingCriterion } from '../rules/mvp';
import { idSchema } from './common';
import type { UserSummary } from './users';

export const closeTournamentSchema = z
  .object({ shouldVoidUnplayed: z.boolean().default(false) })
  .prefault({});
export type CloseTournamentRequest = z.infer<typeof closeTournamentSchema>;

export const mvpVoteSchema = z.object({ candidateId: idSchema });
export type MvpVoteRequest = z.infer<typeof mvpVoteSchema>;

export interface MvpCandidate {
  user: UserSummary;
  /** The `id` of one of the tournament's `teams`. */
  teamId: string;
}

export interface MvpOutcome {
  /** Null, as is `decidedBy`, if nobody voted. */
  winnerId: string | null;
  decidedBy: MvpDecidingCriterion | null;
  /** The candidates with a vote: the winner, then most votes first. */
  tally: (MvpCandidate & { voteCount: number })[];
}

export interface MvpPoll {
  closesAt: string;
  /** The squad members at closing, who are also the voters, by name. */
  candidates: MvpCandidate[];
  castVoteCount: number;
  /** The candidate for whom the caller voted. */
  ownCandidateId: string | null;
  /** Null until `closesAt`. */
  outcome: MvpOutcome | null;
}

/** A poll in which the caller can still vote. */
export interface OpenMvpPoll {
  tournamentId: string;
  tournamentName: string;
  closesAt: string;
}

export type MvpErrorCode =
  | 'UNPLAYED_FIXTURES'
  | 'MVP_VOTING_NOT_OPEN'
  | 'MVP_VOTING_CLOSED'
  | 'NOT_MVP_VOTER'
  | 'NOT_MVP_CANDIDATE'
  | 'SELF_VOTE'
  | 'ALREADY_VOTED';
