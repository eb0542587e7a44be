export const players = {
  title: 'Player',
  viewProfile: "View {{name}}'s profile",
  reputation: 'Reputation',
  ratingCount_zero: 'No ratings yet',
  ratingCount_one: '1 rating',
  ratingCount_other: '{{count}} ratings',
  totals: { matches: 'Played', wins: 'Won', goals: 'Goals', mvpAwards: 'MVP' },
  recentForm: 'Recent form',
  against: 'v {{team}}',
  noResults: 'No public matches yet',
  privacyNote: 'Private matches and tournaments never show on a profile.',
  teams: 'Teams',
  mvpAwards: 'MVP awards',
  comments: 'What players say',
  commentsHint: 'Only you see these. They are anonymous, and arrive 7 days after the match.',
  noComments: 'No comments yet',
};

export const playerErrors = {
  PLAYER_NOT_FOUND: "This player's profile is no longer available.",
};
