import * as z from 'zod';

import { parseEuroAmount } from '../rules/pitchCost';
import type { Sport } from '../rules/sports';
import {
  idempotencyShape,
  idSchema,
  instantSchema,
  type Level,
  levelSchema,
  pageQuerySchema,
  publicNameSchema,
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
export const MAX_MATCH_SCORE = 299;
export const MAX_WAITLIST_LENGTH = 30;
const MAX_COST_CENTS = 500_000;

export const matchSettingsSchema = z.object({
  title: publicNameSchema.default(''),
  sport: sportSchema,
  startsAt: instantSchema,
  durationMinutes: z.int().min(MIN_MATCH_DURATION_MINUTES).max(MAX_MATCH_DURATION_MINUTES),
  venueId: idSchema,
  capacity: z.int().min(MIN_MATCH_CAPACITY).max(MAX_MATCH_CAPACITY),
  level: levelSchema,
  visibility: visibilitySchema,
});
export type MatchSettings = z.infer<typeof matchSettingsSchema>;

export const editMatchSchema = matchSettingsSchema.extend({
  /** In a weekly series, the following matches keep the usual settings. */
  isOneOff: z.boolean().optional(),
});
export type EditMatchRequest = z.infer<typeof editMatchSchema>;

const costCentsSchema = z.int().min(1).max(MAX_COST_CENTS).nullable();

/** Parses a typed price into cents. Empty text and zero mean that the match has no cost. */
export const costTextSchema = z.string().transform((input, context) => {
  const cents = input.trim() === '' ? 0 : parseEuroAmount(input);
  if (cents === null || cents > MAX_COST_CENTS) {
    const errorCode: MatchErrorCode = cents === null ? 'COST_MALFORMED' : 'COST_TOO_HIGH';
    context.issues.push({ code: 'custom', input, params: { errorCode, maxEuros: MAX_COST_CENTS / 100 } });
    return z.NEVER;
  }
  return cents === 0 ? null : cents;
});

export const createMatchSchema = matchSettingsSchema.extend({
  ...idempotencyShape,
  costCents: costCentsSchema.optional(),
  repeatsWeekly: z.boolean().optional(),
  /** Play again: the players of this match are invited. */
  previousMatchId: idSchema.optional(),
});
export type CreateMatchRequest = z.infer<typeof createMatchSchema>;

const matchSideSchema = z.enum(['A', 'B', 'none']);
export type MatchSide = z.infer<typeof matchSideSchema>;

export const joinMatchSchema = z.object({ side: matchSideSchema.optional() }).default({});
export type JoinMatchRequest = z.infer<typeof joinMatchSchema>;

export const guestSchema = z.object({ name: publicNameSchema.min(1) });
export const addGuestSchema = guestSchema.extend(idempotencyShape);
export type AddGuestRequest = z.infer<typeof addGuestSchema>;

export const matchSidesSchema = z.object({
  assignments: z
    .array(z.object({ participantId: idSchema, side: matchSideSchema }))
    .min(1)
    .max(MAX_MATCH_CAPACITY),
});
export type SideAssignment = z.infer<typeof matchSidesSchema>['assignments'][number];

const sideScoreSchema = z.int().min(0).max(MAX_MATCH_SCORE);

export const matchScoreSchema = z.object({
  scoreA: sideScoreSchema,
  scoreB: sideScoreSchema,
  /** Participant ids. */
  noShowIds: z.array(idSchema).max(MAX_MATCH_CAPACITY),
});
export type MatchScoreRequest = z.infer<typeof matchScoreSchema>;

export const matchUserSchema = z.object({ userId: idSchema });
export const participantParamsSchema = z.object({ participantId: idSchema });
export const weeklyRepeatSchema = z.object({ repeatsWeekly: z.boolean() });
export const matchCostSchema = z.object({ costCents: costCentsSchema });
export const paymentSchema = z.object({ hasPaid: z.boolean() });

/** Only the host reads it. */
export interface MatchPayments {
  /** By participant id. A payment keeps its amount when the shares change afterwards. */
  paidCentsById: Record<string, number>;
}

export type MatchStatus = 'open' | 'full' | 'finished' | 'cancelled';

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
  | 'MATCH_NOT_FOUND'
  | 'MATCH_FULL'
  | 'MATCH_NOT_STARTED'
  | 'MATCH_STARTED'
  | 'MATCH_ENDED'
  | 'MATCH_NOT_WEEKLY'
  | 'NOT_HOST'
  | 'START_IN_PAST'
  | 'CAPACITY_BELOW_PLAYER_COUNT'
  | 'PARTICIPANT_NOT_FOUND'
  | 'WAITLIST_FULL'
  | 'COST_MALFORMED'
  | 'COST_TOO_HIGH';
