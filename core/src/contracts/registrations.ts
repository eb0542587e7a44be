import * as z from 'zod';

import type { TeamRole } from '../rules/sports';
import { createMultilineSchema, idSchema, publicNameSchema } from './common';
import { MAX_ROSTER_SIZE } from './teams';
import { MAX_TOURNAMENT_TEAMS, type TournamentTeam } from './tournaments';
import type { UserSummary } from './users';

const MAX_REFUSAL_REASON_LENGTH = 200;

const teamNameSchema = publicNameSchema.min(1);

export const registrationParamsSchema = z.object({ id: idSchema, registrationId: idSchema });

export const squadSchema = z.object({
  playerIds: z
    .array(idSchema)
    .max(MAX_ROSTER_SIZE)
    .overwrite((playerIds) => [...new Set(playerIds)]),
});

/** Without `playerIds`, the squad is the whole active roster. */
export const registerTeamSchema = squadSchema.partial().extend({ teamId: idSchema });
export type RegisterTeamRequest = z.infer<typeof registerTeamSchema>;

export const namedTeamsSchema = z.object({
  names: z.array(teamNameSchema).min(1).max(MAX_TOURNAMENT_TEAMS),
  /** Lets `maxTeams` grow to fit `names`. */
  canRaiseMaxTeams: z.boolean().optional(),
});
export type NamedTeamsRequest = z.infer<typeof namedTeamsSchema>;

export const renameNamedTeamSchema = z.object({ name: teamNameSchema });

export const refuseRegistrationSchema = z.object({
  reason: createMultilineSchema(MAX_REFUSAL_REASON_LENGTH).min(1),
});

export type RegistrationStatus = 'pending' | 'approved' | 'refused' | 'withdrawn';

export type DocumentStatus = 'missing' | 'not_shared' | 'shared';

export interface SquadMember {
  user: UserSummary;
  role: TeamRole | null;
  shirtNumber: number | null;
  /** Sent only to the organizers and the captain, for an active registration in an official tournament. */
  documentStatus?: DocumentStatus;
}

export interface Registration extends Omit<TournamentTeam, 'status' | 'seed' | 'groupLabel' | 'playerIds'> {
  status: RegistrationStatus;
  refusalReason: string | null;
  submittedAt: string;
  squad: SquadMember[];
}

export type RegistrationErrorCode =
  | 'REGISTRATION_NOT_FOUND'
  | 'REGISTRATION_DEADLINE_PASSED'
  | 'REGISTRATION_NOT_ACTIVE'
  | 'TOURNAMENT_FULL'
  | 'TEAM_SPORT_MISMATCH'
  | 'SQUAD_TOO_SMALL'
  | 'SQUAD_TRIM_NOT_ALLOWED'
  | 'SQUAD_PLAYER_NOT_ON_ROSTER'
  | 'PLAYER_IN_OTHER_SQUAD'
  | 'SQUAD_DOCUMENTS_MISSING'
  | 'ADDED_PLAYER_DOCUMENTS_MISSING'
  | 'NAMED_TEAMS_NOT_ALLOWED'
  | 'NAMED_TEAM_DUPLICATE'
  | 'REGISTERED_TEAM_NOT_RENAMABLE';
