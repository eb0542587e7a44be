import type { Language, Level, Sport } from '@cinque/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    /** Null for a deleted account, whose row stays as an anonymous tombstone. */
    email: string | null;
    /** Empty until Profile setup, and after deletion. */
    displayName: Generated<string>;
    photoKey: string | null;
    sports: Generated<Sport[]>;
    level: Generated<Level>;
    homeCityId: number | null;
    language: Language;
    starSum: Generated<number>;
    ratingCount: Generated<number>;
    roundedReputation: GeneratedAlways<number>;
    createdAt: Date;
    suspendedAt: Date | null;
  };
}
