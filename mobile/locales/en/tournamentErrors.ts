export const tournamentErrors = {
  TOURNAMENT_NOT_FOUND: 'This tournament is private or no longer exists. Ask an organizer for the code.',
  NOT_ORGANIZER: 'Only an organizer of this tournament can do this.',
  TOURNAMENT_NOT_OPEN: "This tournament hasn't opened yet.",
  TOURNAMENT_NOT_STARTED: "The draw hasn't been made yet.",
  TOURNAMENT_STARTED: 'The draw has already been made.',
  START_DATE_IN_PAST: 'Choose today or a later day.',
  END_BEFORE_START: "The last day can't be before the first.",
  DEADLINE_IN_PAST: 'The registration deadline has passed. Choose a later one.',
  DEADLINE_AFTER_START: 'Registration must close by the first day.',
  MAX_TEAMS_BELOW_APPROVED: '{{approvedCount}} teams are already in. Remove some first.',
  SETTING_LOCKED_BY_TEAMS: "This can't change while the teams already entered are in.",
  SETTING_LOCKED_BY_DRAW: "This can't change after the draw.",
  LAST_ORGANIZER: "You're the only organizer. Appoint another one first.",
  TOO_MANY_ORGANIZERS: 'A tournament can have up to {{maxCount}} organizers.',
  ORGANIZER_CANDIDATE_NOT_FOUND: 'Send them the invite first. You can appoint them once they open it.',
};

export const registrationErrors = {
  REGISTRATION_NOT_FOUND: 'This team is no longer in the tournament.',
  REGISTRATION_DEADLINE_PASSED: 'Registration has closed.',
  REGISTRATION_NOT_ACTIVE: 'This registration was refused or withdrawn.',
  TOURNAMENT_FULL: 'This tournament has room for {{maxTeams}} teams and no more.',
  TEAM_SPORT_MISMATCH: 'This team plays a different sport.',
  SQUAD_TOO_SMALL: 'A squad needs at least {{teamSize}} players. This one has {{playerCount}}.',
  SQUAD_TRIM_NOT_ALLOWED: "In an official tournament, players can't be left out of the squad.",
  SQUAD_PLAYER_NOT_ON_ROSTER: 'One of these players has left the team. Check the squad again.',
  PLAYER_IN_OTHER_SQUAD: '{{playerName}} already plays for {{teamName}} in this tournament.',
  SQUAD_DOCUMENTS_MISSING: "Can't approve yet: no document on file for {{playerNames}}.",
  ADDED_PLAYER_DOCUMENTS_MISSING:
    "Can't add yet: no document on file for {{playerNames}}. They can add one in Settings.",
  NAMED_TEAMS_NOT_ALLOWED: 'In an official tournament, each captain registers their own team.',
  NAMED_TEAM_DUPLICATE: 'Another team in this tournament has this name.',
  REGISTERED_TEAM_NOT_RENAMABLE: 'Only its captain can rename this team.',
};

export const documentErrors = {
  TAX_CODE_CHECK_LETTER: "The last letter doesn't match the rest of the code. Check it for a typo.",
  DOCUMENTS_NOT_ON_FILE: 'Add your documents first.',
  DOCUMENTS_NOT_REQUESTED: 'This tournament no longer needs your documents.',
  DOCUMENTS_NOT_ACCESSIBLE: "These documents aren't shared with you.",
};
