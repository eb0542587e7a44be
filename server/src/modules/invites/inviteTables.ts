import type { InviteTarget } from '@cinque/core';
import type { Generated } from 'kysely';

export type InviteCodeStatus = 'active' | 'replaced' | 'closed';

export interface InviteTables {
  inviteCodes: InviteTarget & { code: string; status: Generated<InviteCodeStatus> };
  /** A row lets a user view the private record whose code they entered. */
  inviteRedemptions: { targetId: string; userId: string; redeemedAt: Date };
}
