export const overview = {
  follow: 'Follow this tournament',
  followHint: 'Keeps it on your Home',
  findTournament: 'Find one near you',
  beforeDraw: 'Coming up',
  groupStage: 'Group stage',
  knockoutStage: 'Knockout',
  allPlayed: 'All matches played',
  matchesFailed: "Couldn't load the matches.",
  nextMatches: 'Up next',
  seeAllMatches: 'See all matches',
  latestResults: 'Latest results',
};
