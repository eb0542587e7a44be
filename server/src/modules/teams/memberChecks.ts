import { type Sport, SPORT_DEFINITIONS, type TeamRole } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { NamedMember } from './memberQueries';

export function assertRoleInSport(role: TeamRole, sport: Sport): void {
  if (!SPORT_DEFINITIONS[sport].roles.includes(role)) {
    throw new ApiError(400, 'ROLE_NOT_IN_SPORT', `sport ${sport} has no role ${role}`, { field: 'role' });
  }
}

export function assertShirtNumberFree(
  members: NamedMember[],
  memberId: string,
  shirtNumber: number | null,
): void {
  const holder = members.find((member) => member.shirtNumber === shirtNumber && member.userId !== memberId);
  if (shirtNumber !== null && holder !== undefined) {
    throw new ApiError(
      409,
      'SHIRT_NUMBER_TAKEN',
      `shirtNumber ${shirtNumber} belongs to user ${holder.userId}`,
      {
        field: 'shirtNumber',
        shirtNumber,
        displayName: holder.displayName,
      },
    );
  }
}

export function getMember(members: NamedMember[], memberId: string): NamedMember {
  const member = members.find(({ userId }) => userId === memberId);
  if (member === undefined) {
    throw new ApiError(404, 'TEAM_MEMBER_NOT_FOUND', `user ${memberId} is not an active member of the team`);
  }
  return member;
}
