import type { MvpDecidingCriterion } from '@cinque/core';
import type { Generated } from 'kysely';

export interface MvpTables {
  /** The winner is `tournaments.mvpUserId`. */
  mvpPolls: {
    tournamentId: string;
    closesAt: Date;
    isClosed: Generated<boolean>;
    decidedBy: MvpDecidingCriterion | null;
  };
  /** One row per voter, who is also a candidate. `candidateId` is null until they vote. */
  mvpBallots: { tournamentId: string; userId: string; registrationId: string; candidateId: string | null };
}
