import type { Language, Level, Sport } from '@cinque/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string;
    /** Empty until Profile setup. */
    displayName: Generated<string>;
    photoKey: string | null;
    sports: Generated<Sport[]>;
    level: Generated<Level>;
    homeCityId: number | null;
    language: Language;
    starSum: Generated<number>;
    ratingCount: Generated<number>;
    reputation: GeneratedAlways<number>;
    createdAt: Date;
    suspendedAt: Date | null;
  };
}
