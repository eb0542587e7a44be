export const matches = {
  players: 'Players',
  youAreIn: "You're in",
  full: 'Full',
  spots_one: '1 spot',
  spots_other: '{{count}} spots',
  spotsLeft_one: '1 spot left',
  spotsLeft_other: '{{count}} spots left',
  waitingPosition_ordinal_one: 'Waiting · {{count}}st',
  waitingPosition_ordinal_two: 'Waiting · {{count}}nd',
  waitingPosition_ordinal_few: 'Waiting · {{count}}rd',
  waitingPosition_ordinal_many: 'Waiting · {{count}}th',
  waitingPosition_ordinal_other: 'Waiting · {{count}}th',
  playingNow: 'Playing now',
  startsIn: 'In {{duration}}',
  startsInDays_one: 'In 1 day',
  startsInDays_other: 'In {{count}} days',
  phases: { live: 'Live', ended: 'No score yet', finished: 'Finished', cancelled: 'Cancelled' },
  outcomes: { won: 'Won {{score}}', drawn: 'Drew {{score}}', lost: 'Lost {{score}}', watched: '{{score}}' },
};

export const matchErrors = {
  MATCH_NOT_FOUND: 'This match is private or no longer exists. Ask the host for the code.',
  MATCH_FULL: 'Match full',
  MATCH_STARTED: 'The match has already kicked off.',
  MATCH_ENDED: 'This match is over.',
  START_IN_PAST: 'Pick a time in the future.',
};
