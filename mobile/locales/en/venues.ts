export const venueErrors = { VENUE_NOT_FOUND: 'This pitch is no longer listed. Pick another.' };
