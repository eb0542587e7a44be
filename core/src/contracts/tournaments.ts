import * as z from 'zod';

import {
  createSingleLineSchema,
  idempotencyShape,
  idSchema,
  instantSchema,
  levelSchema,
  localDateSchema,
  publicNameSchema,
  sportSchema,
  type VersionedRecord,
  visibilitySchema,
} from './common';
import type { Invite } from './invites';
import type { UserSummary } from './users';
import type { Venue } from './venues';

export const MIN_TOURNAMENT_TEAMS = 2;
export const MAX_TOURNAMENT_TEAMS = 64;
export const MAX_TEAM_SIZE = 30;
export const MAX_ORGANIZER_COUNT = 10;
const MAX_FILE_NAME_LENGTH = 255;

export const tournamentSettingsSchema = z.object({
  name: publicNameSchema.min(1),
  sport: sportSchema,
  format: z.enum(['groups', 'knockout', 'mixed']),
  legCount: z.literal([1, 2]).default(1),
  /** A maximum. Null puts every team in one table. */
  groupSize: z.int().min(2).max(MAX_TOURNAMENT_TEAMS).nullable().default(null),
  advancePerGroup: z.int().min(1).max(MAX_TOURNAMENT_TEAMS).nullable().default(null),
  bestNextPlacedCount: z.int().min(0).max(MAX_TOURNAMENT_TEAMS).default(0),
  hasThirdPlaceMatch: z.boolean().default(false),
  maxTeams: z.int().min(MIN_TOURNAMENT_TEAMS).max(MAX_TOURNAMENT_TEAMS),
  /** The minimum number of players in a squad. */
  teamSize: z.int().min(1).max(MAX_TEAM_SIZE),
  isOfficial: z.boolean().default(false),
  level: levelSchema.nullable().default(null),
  visibility: visibilitySchema,
  registrationDeadline: instantSchema,
  /** A calendar date at the venue. */
  startDate: localDateSchema,
  endDate: localDateSchema,
  venueId: idSchema,
});
export type TournamentSettings = z.infer<typeof tournamentSettingsSchema>;

export const createTournamentSchema = tournamentSettingsSchema.extend(idempotencyShape);
export type CreateTournamentRequest = z.infer<typeof createTournamentSchema>;

export const rulebookSchema = z.object({
  key: idSchema,
  fileName: createSingleLineSchema(MAX_FILE_NAME_LENGTH).min(1),
  /** Null until an organizer's PDF viewer has reported it, because the server parses no PDF. */
  pageCount: z.int32().min(1).nullable().default(null),
});
export type Rulebook = z.infer<typeof rulebookSchema>;

export const tournamentFollowingSchema = z.object({ isFollowing: z.boolean() });
export type TournamentFollowing = z.infer<typeof tournamentFollowingSchema>;

export const organizerParamsSchema = z.object({ id: idSchema, organizerId: idSchema });

export type TournamentStatus = 'draft' | 'registration' | 'running' | 'finished' | 'cancelled';

/** A team in a tournament. `id` is that of its registration, which fixtures and standings refer to. */
export interface TournamentTeam {
  id: string;
  /** Null for a team added by name, and for one that was deleted. */
  teamId: string | null;
  captainId: string | null;
  name: string;
  primaryColor: string;
  secondaryColor: string;
  crestKey: string | null;
  /** `withdrawn` marks a team that left after the draw. */
  status: 'approved' | 'withdrawn';
  /** From 1. Null before the draw. */
  seed: number | null;
  groupLabel: string | null;
  playerIds: string[];
}

export interface TournamentDetail extends VersionedRecord, Omit<TournamentSettings, 'venueId'> {
  status: TournamentStatus;
  venue: Venue;
  invite: Invite;
  /** The web page that anyone can follow. Null for a private or draft tournament. */
  publicPageUrl: string | null;
  rulebook: Rulebook | null;
  /** In order of appointment. */
  organizers: UserSummary[];
  /** In seed order, or in order of entry before the draw. */
  teams: TournamentTeam[];
  pendingRegistrationCount: number;
  /** True while an organizer lets captains register after the draw, to take over another team's seed. */
  acceptsReplacements: boolean;
  areStandingsPublished: boolean;
  finishedAt: string | null;
  /** The `id` of one of `teams`. */
  championId: string | null;
  mvp: UserSummary | null;
}

/** A row of the caller's tournaments. */
export interface TournamentSummary {
  id: string;
  name: string;
  status: TournamentStatus;
  startDate: string;
  endDate: string;
  registrationDeadline: string;
  cityName: string;
  maxTeams: number;
  approvedTeamCount: number;
  /** 0 unless the caller is an organizer. */
  pendingRegistrationCount: number;
  /** The position of the caller's team in a published table, once it has played. */
  ownStanding: { rank: number; points: number; groupLabel: string | null } | null;
}

export interface TournamentTopics {
  tournament: TournamentDetail;
}

export type TournamentErrorCode =
  | 'TOURNAMENT_NOT_FOUND'
  | 'NOT_ORGANIZER'
  | 'TOURNAMENT_NOT_OPEN'
  | 'TOURNAMENT_NOT_STARTED'
  | 'TOURNAMENT_STARTED'
  | 'START_DATE_IN_PAST'
  | 'END_BEFORE_START'
  | 'DEADLINE_IN_PAST'
  | 'DEADLINE_AFTER_START'
  | 'MAX_TEAMS_BELOW_APPROVED'
  | 'SETTING_LOCKED_BY_TEAMS'
  | 'SETTING_LOCKED_BY_DRAW'
  | 'LAST_ORGANIZER'
  | 'TOO_MANY_ORGANIZERS'
  | 'ORGANIZER_CANDIDATE_NOT_FOUND';
