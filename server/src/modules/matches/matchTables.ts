import type { Level, MatchSide, MatchStatus, Sport, Visibility } from '@cinque/core';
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
    inviteCode: string;
    /** `full` is derived from the participant count. */
    status: Generated<Exclude<MatchStatus, 'full'>>;
    scoreA: number | null;
    scoreB: number | null;
    finishedAt: Date | null;
    version: Generated<number>;
    createdAt: Date;
  };
  matchParticipants: {
    matchId: string;
    userId: string;
    side: Generated<MatchSide>;
    joinSequence: GeneratedAlways<number>;
    joinedAt: Date;
  };
}
