import { addHours } from 'date-fns/addHours';

export const MVP_VOTING_HOURS = 72;

export interface MvpTallyEntry {
  voteCount: number;
  reputation: number;
  ratingCount: number;
  /** When the candidate's account was created. */
  createdAt: Date;
}

export type MvpDecidingCriterion = 'votes' | 'reputation' | 'rating_count' | 'account_age';

/** Returns the first instant at which a vote is refused. */
export function getMvpDeadline(finishedAt: Date | string): Date {
  return addHours(finishedAt, MVP_VOTING_HOURS);
}

/**
 * Returns the candidate with the most votes, and the criterion that separates them from the runner-up.
 * A tie goes to reputation, then rating count, then the earliest account. Returns null if nobody has a vote.
 */
export function selectMvp<Entry extends MvpTallyEntry>(
  tally: Entry[],
): { winner: Entry; decidedBy: MvpDecidingCriterion } | null {
  const [winner, runnerUp] = tally
    .filter(({ voteCount }) => voteCount > 0)
    .sort(
      (first, second) =>
        second.voteCount - first.voteCount ||
        second.reputation - first.reputation ||
        second.ratingCount - first.ratingCount ||
        first.createdAt.getTime() - second.createdAt.getTime(),
    );
  return winner === undefined ? null : { winner, decidedBy: getDecidingCriterion(winner, runnerUp) };
}

function getDecidingCriterion(
  winner: MvpTallyEntry,
  runnerUp: MvpTallyEntry | undefined,
): MvpDecidingCriterion {
  if (winner.voteCount !== runnerUp?.voteCount) {
    return 'votes';
  }
  if (winner.reputation !== runnerUp.reputation) {
    return 'reputation';
  }
  return winner.ratingCount === runnerUp.ratingCount ? 'account_age' : 'rating_count';
}
