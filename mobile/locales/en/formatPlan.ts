export const formatPlan = {
  oneTable: 'One table of {{count}}',
  equalGroups: '{{count}} groups of {{size}}',
  unequalGroups: '{{count}} groups of {{smallestSize}} or {{size}}',
  twoLegs: 'two legs',
  knockout: 'Knockout with {{count}} teams',
  advancing: 'top {{advancing}}',
  withBestSeconds_one: 'top {{advancing}} and the best runner-up',
  withBestSeconds_other: 'top {{advancing}} and {{count}} best runners-up',
  withBestThirds_one: 'top {{advancing}} and the best third',
  withBestThirds_other: 'top {{advancing}} and {{count}} best thirds',
  withBestOthers_one: 'top {{advancing}} and the next best',
  withBestOthers_other: 'top {{advancing}} and the {{count}} next best',
  byes_one: '1 bye',
  byes_other: '{{count}} byes',
  thirdPlace: 'third-place match',
  matches_one: '1 match',
  matches_other: '{{count, number}} matches',
};

export const formatPlanErrors = {
  FORMAT_TOO_FEW_TEAMS: 'The draw needs at least 2 teams.',
  FORMAT_GROUP_SETTINGS_MISSING: 'Set the group size and how many teams advance.',
  FORMAT_GROUP_TOO_SMALL: 'One team would be alone in its group. Use larger groups.',
  FORMAT_TOO_MANY_ADVANCE: 'More teams would advance than the smallest group has.',
  FORMAT_TOO_FEW_QUALIFIERS: 'The knockout needs at least 2 teams. Let more advance.',
  FORMAT_TOO_MANY_NEXT_PLACED: "The groups don't have that many next-placed teams.",
  FORMAT_THIRD_PLACE_IMPOSSIBLE: 'A third-place match needs at least 4 teams in the knockout.',
};
