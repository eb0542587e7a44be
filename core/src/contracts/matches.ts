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
  user: UserSummary;
  side: MatchSide;
}

export interface MatchDetail extends VersionedRecord {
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
  invite: Invite;
  host: UserSummary;
  /** In join order. */
  participants: MatchParticipant[];
  scoreA: number | null;
  scoreB: number | null;
  finishedAt: string | null;
}

export interface MatchTopics {
  match: MatchDetail;
}

export type MatchErrorCode =
  'MATCH_NOT_FOUND' | 'MATCH_FULL' | 'MATCH_STARTED' | 'MATCH_ENDED' | 'START_IN_PAST';
