import * as z from 'zod';

import type { Sport } from '../rules/sports';
import { idempotencyShape, idSchema, type VersionedRecord } from './common';
import { renameNamedTeamSchema } from './registrations';
import { scorersSchema } from './scorers';
import type { Standings } from './standings';
import type { Booking } from './timetables';
import { MAX_TOURNAMENT_TEAMS } from './tournaments';
import type { Venue } from './venues';

export const MAX_FIXTURE_SCORE = 199;
export const MAX_PENALTY_SCORE = 99;
const MAX_CLEARED_FIXTURES = 256;

const scoreSchema = z.int().min(0).max(MAX_FIXTURE_SCORE);
const penaltiesSchema = z.int().min(0).max(MAX_PENALTY_SCORE).nullable().default(null);
const teamIdsSchema = z.array(idSchema).max(MAX_TOURNAMENT_TEAMS);

export const SIDES = ['A', 'B'] as const;
export type FixtureSide = (typeof SIDES)[number];
export type FixtureStage = 'group' | 'knockout' | 'third_place';
/** `bye` is a knockout fixture with a slot that no team will fill. */
export type FixtureStatus = 'pending' | 'played' | 'forfeit' | 'double_forfeit' | 'void' | 'bye';

export interface FixtureResult {
  status: FixtureStatus;
  /** The scores are set for `played` and `forfeit`, the penalties for a drawn knockout fixture. */
  scoreA: number | null;
  scoreB: number | null;
  penaltiesA: number | null;
  penaltiesB: number | null;
}

/** A tournament match. Its team ids are registration ids. A first-round bye has no fixture. */
export interface Fixture extends FixtureResult {
  id: string;
  /** Increases when the teams or the result change. A timetable change leaves it, so it causes no conflict. */
  version: number;
  /** The order of play in the tournament, from 1. A fixture comes after its feeders. */
  sequence: number;
  stage: FixtureStage;
  /** From 1. Knockout rounds continue the count of the group rounds. */
  round: number;
  groupLabel: string | null;
  /** The size of a knockout round: 2 for the final and the third-place match, 4 for the semi-finals. */
  roundTeamCount: number | null;
  /** The position in a knockout round, from 1 at the top of the bracket. */
  bracketPosition: number | null;
  teamAId: string | null;
  teamBId: string | null;
  /** A knockout slot is filled either by a seed or by a feeder: its winner, or its loser for third place. */
  seedA: number | null;
  seedB: number | null;
  feederAId: string | null;
  feederBId: string | null;
  /** True for a result that follows from a withdrawal or an empty slot; no organizer entered it. */
  isAutomatic: boolean;
  startsAt: string | null;
  pitchNumber: number | null;
  durationMinutes: number | null;
}

/** The fixtures of the tournament `id`, in `sequence` order. Empty before the draw. */
export interface Schedule extends VersionedRecord {
  fixtures: Fixture[];
}

/** The fixtures that differ between `version - 1` and `version` of the schedule `id`. */
export interface FixtureChanges extends VersionedRecord {
  fixtures: Fixture[];
}

/** The reply to a write that changes fixtures or tables. */
export interface CompetitionUpdate {
  changes: FixtureChanges;
  standings: Standings;
}

/** Tells a link to a fixture which schedule holds it. */
export interface FixtureReference {
  id: string;
  tournamentId: string;
}

/** An unplayed fixture of one of the caller's teams. */
export interface UpcomingFixture
  extends FixtureReference, Pick<Fixture, 'stage' | 'round' | 'roundTeamCount' | keyof Booking> {
  tournamentName: string;
  sport: Sport;
  teamAName: string | null;
  teamBName: string | null;
  venue: Venue;
}

/** What an organizer enters. `pending` removes a result. */
const resultEntrySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('played'),
    scoreA: scoreSchema,
    scoreB: scoreSchema,
    penaltiesA: penaltiesSchema,
    penaltiesB: penaltiesSchema,
  }),
  z.object({ status: z.literal('forfeit'), forfeitedBy: z.enum(SIDES) }),
  z.object({ status: z.literal(['double_forfeit', 'void', 'pending']) }),
]);
export type ResultEntry = z.infer<typeof resultEntrySchema>;

/** A write that would clear other results is refused unless `clearedFixtureIds` lists all of them. */
const clearingShape = { clearedFixtureIds: z.array(idSchema).max(MAX_CLEARED_FIXTURES).default([]) };

export const recordResultSchema = z.object({
  ...idempotencyShape,
  ...clearingShape,
  result: resultEntrySchema,
  /** Without it, the stored scorers stay as long as the score covers them. */
  scorers: scorersSchema.optional(),
  /** The fixture version that the organizer saw. */
  baseVersion: z.int32().min(1),
  /** The keys of unacknowledged requests that this one replaces; a write by one of them is no conflict. */
  replacedKeys: z.array(idSchema).max(100).default([]),
});
export type RecordResultRequest = z.infer<typeof recordResultSchema>;

/** A list of teams in a chosen order: the seeds of a draw, a tie decision or the qualifiers. */
export const teamOrderSchema = z.object({ teamIds: teamIdsSchema });
export type TeamOrderRequest = z.infer<typeof teamOrderSchema>;

export const tieDecisionSchema = teamOrderSchema.extend(clearingShape);
export type TieDecisionRequest = z.infer<typeof tieDecisionSchema>;

export const teamWithdrawalSchema = z.object({
  ...clearingShape,
  teamId: idSchema,
  /** Applies to group fixtures. A knockout fixture needs a winner, so it is always forfeited. */
  mode: z.enum(['forfeit', 'void']),
});
export type TeamWithdrawalRequest = z.infer<typeof teamWithdrawalSchema>;

/** The replacement is a pending registration, or a new team without an account. */
export const teamReplacementSchema = z.object({
  ...clearingShape,
  teamId: idSchema,
  replacement: z.union([z.object({ registrationId: idSchema }), renameNamedTeamSchema]),
});
export type TeamReplacementRequest = z.infer<typeof teamReplacementSchema>;

export interface FixtureTopics {
  schedule: Schedule;
}

export interface FixtureServerEvents {
  /** Sent to the `schedule` room instead of the whole record, which can hold thousands of fixtures. */
  'fixtures.changed': (changes: FixtureChanges) => void;
}

export type FormatPlanErrorCode =
  | 'FORMAT_TOO_FEW_TEAMS'
  | 'FORMAT_GROUP_SETTINGS_MISSING'
  | 'FORMAT_GROUP_TOO_SMALL'
  | 'FORMAT_TOO_MANY_ADVANCE'
  | 'FORMAT_TOO_FEW_QUALIFIERS'
  | 'FORMAT_TOO_MANY_NEXT_PLACED'
  | 'FORMAT_THIRD_PLACE_IMPOSSIBLE';

export type FixtureErrorCode =
  | 'FIXTURE_NOT_FOUND'
  | 'FIXTURE_TEAMS_UNKNOWN'
  | 'FIXTURE_SETTLED_AUTOMATICALLY'
  | 'PENALTY_WINNER_REQUIRED'
  | 'PENALTIES_NOT_ALLOWED'
  | 'RESULT_CONFLICT'
  | 'RESULTS_WOULD_BE_CLEARED'
  | 'DRAW_LOCKED'
  | 'TEAM_LIST_OUTDATED'
  | 'TEAM_NOT_IN_DRAW'
  | 'TEAM_ALREADY_ELIMINATED'
  | 'GROUP_STAGE_UNFINISHED';
