export const profile = {
  setupTitle: 'Your profile',
  setupHint: 'This is how other players see you.',
  editTitle: 'Edit profile',
  displayName: 'Name',
  displayNamePlaceholder: 'First and last name',
  sports: 'Sports you play',
  start: "Let's play",
};

export const profileErrors = {
  PROFILE_REQUIRED: 'Set up your profile first.',
};
