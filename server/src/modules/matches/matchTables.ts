import type { Level, MatchSettings, MatchSide, MatchStatus, Sport, Visibility } from '@cinque/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MatchTables {
  matches: {
    id: string;
    hostId: string;
    title: string;
    sport: Sport;
    startsAt: Date;
    durationMinutes: number;
    venueId: string;
    capacity: number;
    level: Level;
    visibility: Visibility;
    costCents: number | null;
    /** True only for the latest match of a weekly series. */
    repeatsWeekly: Generated<boolean>;
    /** The settings of the series, while this match departs from them for one week. */
    usualSettings: MatchSettings | null;
    /** The match that followed this one in its weekly series. */
    nextMatchId: string | null;
    inviteCode: string;
    /** `full` is derived from the participant count. */
    status: Generated<Exclude<MatchStatus, 'full'>>;
    scoreA: number | null;
    scoreB: number | null;
    finishedAt: Date | null;
    version: Generated<number>;
    createdAt: Date;
  };
  /** One row per taken spot. */
  matchParticipants: {
    id: Generated<string>;
    matchId: string;
    /** Null for a guest. */
    userId: string | null;
    guestName: string | null;
    side: Generated<MatchSide>;
    isNoShow: Generated<boolean>;
    paidCents: Generated<number>;
    joinSequence: GeneratedAlways<number>;
    joinedAt: Date;
  };
  matchWaitlistEntries: { matchId: string; userId: string; queueSequence: GeneratedAlways<number> };
}
