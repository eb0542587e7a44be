import * as z from 'zod';

import { TEAM_ROLES } from '../rules/sports';
import type { MatchOutcome } from '../rules/standings';
import { TEAM_COLORS } from '../rules/teamColors';
import { MAX_SHIRT_NUMBER, MIN_SHIRT_NUMBER } from '../rules/teamRoster';
import {
  createSingleLineSchema,
  idempotencyShape,
  idSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  publicNameSchema,
  sportSchema,
  type VersionedRecord,
} from './common';
import type { RegistrationStatus } from './registrations';
import type { UserSummary } from './users';

export const MAX_ROSTER_SIZE = 50;

const teamColorSchema = z.enum(TEAM_COLORS);
export type TeamColor = z.infer<typeof teamColorSchema>;

export const teamSettingsSchema = z.object({
  name: publicNameSchema.min(1),
  sport: sportSchema,
  primaryColor: teamColorSchema,
  secondaryColor: teamColorSchema,
  crestKey: idSchema.nullable().default(null),
});
export type TeamSettings = z.infer<typeof teamSettingsSchema>;

export const memberSettingsSchema = z.object({
  role: z.enum(TEAM_ROLES),
  shirtNumber: z.int().min(MIN_SHIRT_NUMBER).max(MAX_SHIRT_NUMBER).nullable().default(null),
});
export type MemberSettings = z.infer<typeof memberSettingsSchema>;

/** `role` and `shirtNumber` are those of the creator, who becomes the captain. */
export const createTeamSchema = teamSettingsSchema.extend({
  ...memberSettingsSchema.shape,
  ...idempotencyShape,
});
export type CreateTeamRequest = z.infer<typeof createTeamSchema>;

/** `memberId` is a user id. */
export const memberIdSchema = z.object({ memberId: idSchema });

export const teamSearchSchema = pageQuerySchema.extend({
  name: createSingleLineSchema(MAX_NAME_LENGTH).min(1),
});
export type TeamSearchQuery = z.infer<typeof teamSearchSchema>;

export interface TeamSummary extends TeamSettings {
  id: string;
  captainId: string;
  memberCount: number;
}

export interface TeamSearchResult extends TeamSummary {
  /** Tells apart teams of the same name. */
  captainName: string;
}

export interface TeamMember extends MemberSettings {
  user: UserSummary;
}

export interface TeamDetail extends VersionedRecord, TeamSettings {
  captainId: string;
  /** The active members, by role and then by shirt number. */
  members: TeamMember[];
}

export interface JoinRequest {
  user: UserSummary;
  requestedAt: string;
}

export interface OwnTeam extends TeamSummary {
  status: 'active' | 'requested';
  /** Zero for anyone but the captain. */
  joinRequestCount: number;
}

/** A team's registration in a tournament that is not drawn yet. */
export interface UndrawnRegistration {
  registrationId: string;
  status: RegistrationStatus;
  tournamentId: string;
  tournamentName: string;
  startDate: string;
  endDate: string;
}

export interface TeamHistory {
  /** Soonest first. A pending or refused one is sent only to the captain and its squad. */
  undrawnRegistrations: UndrawnRegistration[];
  /** The drawn tournaments that the team entered, latest first. */
  tournaments: { id: string; name: string; registrationId: string }[];
  /** The outcomes of its fixtures in them, latest first. */
  outcomes: MatchOutcome[];
}

export interface TeamTopics {
  team: TeamDetail;
}

export type TeamErrorCode =
  | 'TEAM_NOT_FOUND'
  | 'NOT_TEAM_CAPTAIN'
  | 'NOT_TEAM_MEMBER'
  | 'TEAM_MEMBER_NOT_FOUND'
  | 'JOIN_REQUEST_NOT_FOUND'
  | 'SHIRT_NUMBER_TAKEN'
  | 'ROLE_NOT_IN_SPORT'
  | 'ROSTER_FULL'
  | 'CAPTAIN_MUST_TRANSFER'
  | 'TEAM_SPORT_LOCKED';
