export const discover = {
  searchArea: 'Search area',
  prompts: {
    undetermined: 'Use your location or type a city to see the matches and tournaments nearby.',
    denied: 'Cinque has no access to your location. Type a city to see the matches around it.',
    unavailable: "Your phone can't tell where you are. Type a city to see the matches around it.",
  },
  order: 'Order',
  orders: { soonest: 'Soonest', nearest: 'Nearest' },
  until: 'Until {{date}}',
  updated: 'updated {{age}}',
  refreshFailed: "Couldn't refresh. These results may be out of date.",
  noEvents: 'No matches within {{distance}}',
  noEventsHint: 'Start a public match of your own, and players nearby will find it here.',
  widen: 'Search within {{distance}}',
  clearFilters: 'Show all sports and levels',
};

export const filters = {
  sport: 'Sport',
  allSports: 'All sports',
  distance: 'Distance',
  levelHint: 'Tap a level, then another for a range.',
  reset: 'Reset',
  apply: 'Show matches',
  anyLevel: 'Any level',
};
