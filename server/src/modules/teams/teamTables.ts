import type { TeamRole, TeamSettings } from '@cinque/core';
import type { Generated } from 'kysely';

export interface TeamTables {
  teams: TeamSettings & {
    id: string;
    /** `name` in the form that searches compare. */
    searchName: string;
    captainId: string;
    inviteCode: string;
    version: Generated<number>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  teamMembers: {
    teamId: string;
    userId: string;
    status: 'requested' | 'active' | 'refused' | 'removed';
    /** Never null for an active member. */
    role: TeamRole | null;
    shirtNumber: number | null;
    statusChangedAt: Date;
  };
}
