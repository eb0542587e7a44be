import type { InviteTarget } from '@cinque/core';
import type { Generated } from 'kysely';

export type InviteCodeStatus = 'active' | 'replaced' | 'closed';

export interface InviteTables {
  inviteCodes: InviteTarget & { code: string; status: Generated<InviteCodeStatus> };
  /** A row lets a user view a private record. `code` is null if they were invited in person. */
  inviteRedemptions: { targetId: string; userId: string; code: string | null; redeemedAt: Date };
}
