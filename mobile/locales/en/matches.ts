export const matchErrors = {
  MATCH_NOT_FOUND: 'This match is private or no longer exists. Ask the host for the code.',
  MATCH_FULL: 'Match full',
  MATCH_STARTED: 'The match has already kicked off.',
  MATCH_ENDED: 'This match is over.',
  START_IN_PAST: 'Pick a time in the future.',
};
