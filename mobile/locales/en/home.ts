export const home = {
  create: 'Create',
  createMatch: 'Create a match',
  emptyTitle: 'No matches yet',
  emptyMessage: 'Pick a time and a pitch, share the link, and watch the spots fill up.',
};
