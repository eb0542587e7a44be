import { type Sport, SPORT_DEFINITIONS, type TeamRole } from './sports';

export const MIN_SHIRT_NUMBER = 1;
export const MAX_SHIRT_NUMBER = 99;

/** Returns the role that forms start with, and that replaces a role which `sport` lacks. */
export function getDefaultRole(sport: Sport): TeamRole {
  return SPORT_DEFINITIONS[sport].roles.includes('player') ? 'player' : 'midfielder';
}

/** Returns the shirt numbers that none of `members` wears, in ascending order. */
export function listFreeShirtNumbers(members: { shirtNumber: number | null }[]): number[] {
  return Array.from({ length: MAX_SHIRT_NUMBER }, (_, index) => MIN_SHIRT_NUMBER + index).filter(
    (shirtNumber) => !members.some((member) => member.shirtNumber === shirtNumber),
  );
}

export function isTeamMember(team: { members: { user: { id: string } }[] }, userId: string): boolean {
  return team.members.some((member) => member.user.id === userId);
}
