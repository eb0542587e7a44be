import * as z from 'zod';

import { idSchema } from './common';
import type { MatchFacts } from './matches';
import type { UserSummary } from './users';

export const MAX_INVITATION_CANDIDATES = 300;

export const invitationTargetSchema = z.object({
  targetType: z.enum(['match', 'tournament', 'team']),
  targetId: idSchema,
});

export const sendInvitationsSchema = invitationTargetSchema.extend({
  userIds: z.array(idSchema).min(1).max(MAX_INVITATION_CANDIDATES),
});
export type SendInvitationsRequest = z.infer<typeof sendInvitationsSchema>;

/** A teammate or recent co-player of the caller. */
export interface InvitationCandidate {
  user: UserSummary;
  sharedTeams: { id: string; name: string }[];
  sharedMatchCount: number;
  status: 'available' | 'invited' | 'member';
}

/** An invitation whose user neither plays nor waits: unanswered, or answered Out. */
export interface MatchInvitation {
  user: UserSummary;
  inviter: UserSummary;
  isDeclined: boolean;
  isReminded: boolean;
}

/** A match whose invitation the caller has not answered. */
export interface InvitedMatch extends MatchFacts {
  inviter: UserSummary;
}

export type InvitationErrorCode = 'INVITER_NOT_MEMBER' | 'INVITEE_NOT_CONTACT';
