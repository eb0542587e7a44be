export const scorers = {
  title: 'Scorers',
  top: 'Top scorers',
  seeAll: 'See all scorers',
  leader: 'Top scorer',
  goalCount_one: '1 goal',
  goalCount_other: '{{count}} goals',
  goalUnit_one: 'goal',
  goalUnit_other: 'goals',
  add: 'Add scorers',
  goalsOf: 'goals by {{name}}',
  assigned: '{{assignedCount}} of {{score}}',
  unavailable: "The squads can't be loaded now. Save the result and add its scorers later.",
  emptyTitle: 'No scorers yet',
  emptyMessage: 'Organizers add them when they enter a result.',
};

export const scorerErrors = {
  SCORERS_EXCEED_SCORE: 'The scorers have more goals than the score.',
  SCORER_NOT_IN_SQUAD: 'One of the scorers is no longer in the squad.',
  SCORERS_NOT_SUPPORTED: 'This sport has no scorers.',
};
