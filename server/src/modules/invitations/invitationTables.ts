import type { InviteTarget } from '@cinque/core';
import type { Generated } from 'kysely';

export interface InvitationTables {
  /** A row lets its user view a private target. Acceptance is derived from the target's members. */
  invitations: InviteTarget & {
    userId: string;
    inviterId: string;
    isDeclined: Generated<boolean>;
    isReminded: Generated<boolean>;
    createdAt: Date;
  };
}
