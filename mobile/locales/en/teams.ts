export const teamErrors = {
  TEAM_NOT_FOUND: 'This team no longer exists',
  NOT_TEAM_CAPTAIN: 'Only the captain can do this',
  TEAM_MEMBER_NOT_FOUND: 'This player is no longer in the team',
  JOIN_REQUEST_NOT_FOUND: 'This request was withdrawn or already answered',
  SHIRT_NUMBER_TAKEN: 'Number {{shirtNumber}} is already taken by {{displayName}}',
  ROLE_NOT_IN_SPORT: "Choose one of this sport's roles",
  ROSTER_FULL: 'A team can have at most {{maxCount}} members',
  CAPTAIN_MUST_TRANSFER: 'Make someone else captain before you leave',
  TEAM_SPORT_LOCKED: "The sport can't change while the team is entered in a tournament",
};
