export const matchForm = {
  createTitle: 'New match',
  create: 'Create match',
  editTitle: 'Edit match',
  changeNote: 'Was: {{previousFacts}}. Everyone will be told.',
  playAgainNote: 'Everyone from last time gets an invite.',
  sport: 'Sport',
  date: 'Date',
  time: 'Kick-off',
  venue: 'Pitch',
  duration: 'Duration',
  visibility: 'Who can join',
  private: 'Private',
  privateHint: 'Only people with your link or code.',
  public: 'Public',
  publicHint: 'Anyone nearby can find it and join.',
  title: 'Title',
  titlePlaceholder: 'Optional, like Thursday five',
};

export const matchHost = {
  menu: 'Manage match',
  actions: {
    edit: 'Edit match',
    score: 'Correct the score',
    cost: 'Pitch cost',
    skipWeek: 'Skip this week',
    handOver: 'Hand over to another player',
    replaceCode: 'Replace invite code',
    cancel: 'Cancel match',
  },
  noCandidate: 'Nobody else has joined yet',
  pickHost: 'Choose the new host',
  pickHostHint: 'They manage the match instead of you.',
  makeHost: 'Make host',
  handOverTitle: 'Make {{name}} the host?',
  handOverMessage: 'Only they will be able to edit the match, manage the players and enter the score.',
};

export const matchConfirmations = {
  leave: {
    title: 'Leave this match?',
    message: 'Someone else can take your spot, and you leave the chat.',
    confirm: 'Leave',
    dismiss: 'Stay in',
  },
  stepOut: {
    title: 'Step out of the line-up?',
    message: 'You stay the host, and someone else can take your spot.',
    confirm: 'Step out',
    dismiss: 'Stay in',
  },
  leaveWaitlist: {
    title: 'Leave the waiting list?',
    message: 'If you come back, you start at the end of the line.',
    confirm: 'Leave waiting list',
    dismiss: 'Keep waiting',
  },
  replaceCode: {
    title: 'Replace the invite code?',
    message:
      'The old code, link and QR code stop working. Players who are in, waiting or invited keep their access.',
    confirm: 'Replace code',
    dismiss: 'Keep code',
  },
  skipWeek: {
    title: 'Skip this week?',
    message: "This match is cancelled and everyone is invited to next week's. The link stays the same.",
    confirm: 'Skip this week',
    dismiss: 'Keep match',
  },
  cancel: {
    title: 'Cancel this match?',
    message: "Everyone is told and nobody can join. This can't be undone.",
    confirm: 'Cancel match',
    dismiss: 'Keep match',
  },
  cancelSeries: {
    title: 'Cancel this match and the next ones?',
    message:
      'Everyone is told, no more matches follow and the link closes. To miss only this one, skip the week instead.',
    confirm: 'Cancel all',
    dismiss: 'Keep match',
  },
};

export const matchSeries = {
  repeat: 'Repeat every week',
  repeatHint: 'Same time, same link, everyone invited again.',
  repeatDone: 'This match now repeats every week',
  stop: 'Stop repeating',
  stopHint: 'This match goes ahead as the last one.',
  stopDone: 'This match no longer repeats',
  repeats: 'Repeats every week',
  repeatsHint: 'The link always opens the next match',
  scope: 'Apply to',
  oneOff: 'This match',
  oneOffHint: 'The next match goes back to the usual settings.',
  everyWeek: 'Every week',
  everyWeekHint: 'The next matches use everything below.',
  skippedNotice: 'The host skipped this week. The match is back next week.',
  ownSkippedNotice: 'You skipped this week. Everyone is invited to the next match.',
  openNext: 'Next match',
};

export const matchCost = {
  title: 'Pitch cost',
  total: 'Total',
  placeholder: 'Total in euros',
  hint: 'Split evenly among the players. No money moves through Cinque.',
  none: 'No cost set',
  noneHint: "Enter the total to see everyone's share",
  each: '{{amount}} each',
  ownShare: 'Your share: {{amount}}',
  split_one: '{{amount}} for 1 player',
  split_other: '{{amount}} split {{count}} ways',
  payments: 'Who paid',
  paymentsHint: 'Only you see these ticks.',
  remainder: 'Paid {{paid}}, owes {{owed}}',
  paidCount: '{{paidCount}} of {{payerCount}} paid',
  collected: '{{collected}} of {{total}} collected',
};

export const matchScore = {
  title: 'Final score',
  enter: 'Enter final score',
  finish: 'Finish match',
  units: {
    goals: 'Goals scored by each side',
    points: 'Points scored by each side',
    sets: 'Sets won by each side',
  },
  attendance: 'Who played',
  attendanceHint: "Untick no-shows. They won't rate or be rated.",
  awaited: 'Waiting for the host to enter the score.',
};
