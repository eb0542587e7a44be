import type { Fixture, GroupStanding, Qualifier, QualifierSeeds, Withdrawal } from '@cinque/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface CompetitionTables {
  /** One row per tournament from its first draw. `version` is that of its schedule and standings. */
  competitions: {
    tournamentId: string;
    withdrawals: JSONColumnType<Withdrawal[]>;
    tieDecisions: JSONColumnType<string[][]>;
    qualifierSeeds: JSONColumnType<QualifierSeeds | null>;
    groupStandings: JSONColumnType<GroupStanding[]>;
    unconfirmedQualifiers: JSONColumnType<Qualifier[]>;
    version: Generated<number>;
    updatedAt: Date;
  };
  fixtures: Omit<Fixture, 'startsAt'> & {
    tournamentId: string;
    startsAt: Date | null;
    /** The idempotency key of the result request that wrote the current `version`, if one did. */
    resultKey: string | null;
    /** When the played result was first entered. A correction leaves it, and a removal clears it. */
    firstResultAt: Date | null;
  };
}
