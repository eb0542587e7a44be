import * as z from 'zod';

import type { Sport } from '../rules/sports';
import {
  createSingleLineSchema,
  idempotencyShape,
  idSchema,
  instantSchema,
  type Level,
  levelSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  sportSchema,
  type VersionedRecord,
  type Visibility,
  visibilitySchema,
} from './common';
import type { Invite } from './invites';
import type { UserSummary } from './users';
import type { Venue } from './venues';

export const MIN_MATCH_CAPACITY = 2;
export const MAX_MATCH_CAPACITY = 30;
export const MIN_MATCH_DURATION_MINUTES = 15;
export const MAX_MATCH_DURATION_MINUTES = 240;

export const matchSettingsSchema = z.object({
  title: createSingleLineSchema(MAX_NAME_LENGTH).default(''),
  sport: sportSchema,
  startsAt: instantSchema,
  durationMinutes: z.int().min(MIN_MATCH_DURATION_MINUTES).max(MAX_MATCH_DURATION_MINUTES),
  venueId: idSchema,
  capacity: z.int().min(MIN_MATCH_CAPACITY).max(MAX_MATCH_CAPACITY),
  level: levelSchema,
  visibility: visibilitySchema,
});

export const createMatchSchema = matchSettingsSchema.extend(idempotencyShape);
export type CreateMatchRequest = z.infer<typeof createMatchSchema>;

export type MatchStatus = 'open' | 'full' | 'finished' | 'cancelled';
export type MatchSide = 'A' | 'B' | 'none';

export interface MatchParticipant {
  id: string;
  /** Null for a guest. */
  user: UserSummary | null;
  guestName: string | null;
  side: MatchSide;
  isNoShow: boolean;
}

export interface MatchFacts {
  id: string;
  /** Empty when the host gave none. */
  title: string;
  sport: Sport;
  startsAt: string;
  durationMinutes: number;
  venue: Venue;
  capacity: number;
  level: Level;
  visibility: Visibility;
  status: MatchStatus;
  scoreA: number | null;
  scoreB: number | null;
}

export interface MatchDetail extends MatchFacts, VersionedRecord {
  /** The total price of the pitch, in euro cents. */
  costCents: number | null;
  repeatsWeekly: boolean;
  /** The match that followed this one in its weekly series. */
  nextMatchId: string | null;
  invite: Invite;
  host: UserSummary;
  /** In join order. */
  participants: MatchParticipant[];
  /** In promotion order. */
  waitlist: UserSummary[];
  finishedAt: string | null;
}

/** A match that the caller hosts, plays in or waits for. */
export interface MatchSummary extends MatchFacts {
  participantCount: number;
  /** The earliest participants, for a row of avatars. */
  firstParticipants: Pick<UserSummary, 'id' | 'displayName' | 'photoKey'>[];
  /** The side that the caller plays on; null unless they play. */
  ownSide: MatchSide | null;
  /** From 1; null unless the caller waits. */
  waitlistPosition: number | null;
}

export const matchListQuerySchema = pageQuerySchema.extend({ period: z.enum(['upcoming', 'past']) });
export type MatchListQuery = z.infer<typeof matchListQuerySchema>;

export interface MatchTopics {
  match: MatchDetail;
}

export type MatchErrorCode =
  'MATCH_NOT_FOUND' | 'MATCH_FULL' | 'MATCH_STARTED' | 'MATCH_ENDED' | 'START_IN_PAST';
