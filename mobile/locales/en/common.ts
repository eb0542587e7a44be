export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  remove: 'Remove',
  retry: 'Retry',
  tryAgain: 'Try again',
  seeAll: 'See all',
  moreActions: 'More actions',
  moreOptions: 'More options',
  outOf: 'of',
  loading: 'Loading',
  goHome: 'Go to Home',
  openSettings: 'Open settings',
  increase: 'Increase {{label}}',
  decrease: 'Decrease {{label}}',
  draftRestored: 'You have unsaved changes.',
  discardDraft: 'Discard',
  loadFailed: "Couldn't load this",
  linkFailed: 'No app on this phone opens that link.',
  notFound: "There's nothing here",
  notFoundHint: 'The link may be incomplete or out of date.',
  deletedUser: 'Former player',
  unreadCount: '{{label}}, {{count}} new',
};

export const offline = {
  title: "You're offline",
  message_one: '1 message waiting',
  message_other: '{{count}} messages waiting',
  result_one: '1 result waiting',
  result_other: '{{count}} results waiting',
};

export const tabs = {
  home: 'Home',
  discover: 'Discover',
  chats: 'Chats',
  leaderboard: 'Leaderboard',
  profile: 'Profile',
};

export const dates = {
  localeTag: 'en-GB',
  today: 'Today',
  tonight: 'Tonight',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'just now',
  cityTime: '{{city}} time',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};

export const validation = {
  required: 'Fill this in.',
  chooseOne: 'Choose one to continue.',
  invalid: "This doesn't look right.",
  email: 'Enter an email like name@example.com.',
  minimum: {
    string: 'Use at least {{limit}} characters.',
    array: 'Choose at least {{limit}}.',
    number: 'The minimum is {{limit}}.',
  },
  maximum: {
    string: 'Use at most {{limit}} characters.',
    array: 'Choose at most {{limit}}.',
    number: 'The maximum is {{limit}}.',
  },
};

export const commonErrors = {
  NETWORK_ERROR: "Can't reach Cinque. Check your connection.",
  VALIDATION_FAILED: "Something here doesn't look right. Check it and try again.",
  UNAUTHENTICATED: 'Sign in again to continue.',
  FORBIDDEN: "You aren't allowed to do this.",
  NOT_FOUND: 'This is no longer available.',
  PAYLOAD_TOO_LARGE: "That's too large to send.",
  RATE_LIMITED: 'Too many attempts. Try again in {{retryAfterMinutes}} min.',
  INTERNAL_ERROR: 'Something went wrong on our side.',
};
