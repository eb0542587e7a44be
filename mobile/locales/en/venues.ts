export const venues = {
  choose: 'Choose a pitch',
  search: 'Search by name or street',
  recent: 'Recent',
  findNearby: 'Find pitches nearby',
  noMatch: 'No pitch with that name',
  noMatchHint: 'Check the spelling, or add it yourself.',
  noneNearby: 'No listed pitches here yet',
  noneNearbyHint: 'Add the one where you play. It will be in your recent pitches next time.',
  credit: 'Pitch data: Comune di Bologna, © OpenStreetMap contributors',
  add: 'Add a pitch',
  addHint: 'Others find it only once it hosts a public event.',
  name: 'Pitch name',
  namePlaceholder: 'What your players call it',
  address: 'Address',
  addressPlaceholder: 'Street and number (optional)',
  pin: 'Map pin',
  pinHint: 'Optional. Without a pin, the location shows as approximate.',
  placePin: 'Place it on the map',
  placePinHint: 'Tap the map where the pitch is.',
  pinPlaced: 'Pin placed',
  pinPlacedHint: 'Directions lead players right here.',
  confirmPin: 'Confirm pin',
  removePin: 'Remove pin',
  use: 'Use this pitch',
  approximate: 'Approximate location',
  directionsTo: 'Directions to {{name}}',
  noMapsApp: "Couldn't open a maps app.",
};

export const cities = {
  city: 'City',
  choose: 'Choose a city',
  remove: 'Remove city',
  searchPlaceholder: 'Search for a city or town',
  noMatch: 'No city has that name',
  noMatchHint: 'Check the spelling or try a town nearby.',
  homeCity: 'Home city',
  homeCityHint:
    'Optional. It puts you on the leaderboard for your area, so other players can tell which city it is.',
};

export const searchArea = {
  title: 'Where do you want to play?',
  nearYou: 'Near you',
  nearCity: 'Near {{city}}',
  change: 'Change',
  usePosition: 'Use my location',
  positionStatus: {
    pending: 'Finding where you are…',
    found: 'Search around where you are now',
    undetermined: 'Other players never see where you are',
    denied: 'Allow location to search around you',
    unavailable: "Can't find you. Check that location is on, then tap to try again.",
  },
};

export const venueErrors = {
  VENUE_NOT_FOUND: 'This pitch is no longer listed. Pick another.',
  CITY_NOT_FOUND: 'This city is no longer listed. Pick another.',
  PIN_FAR_FROM_CITY: 'The pin is {{distanceKm}} km from {{cityName}}. Move it or change the city.',
};
