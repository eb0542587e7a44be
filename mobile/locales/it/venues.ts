export const venueErrors = { VENUE_NOT_FOUND: 'Questo campo non è più in elenco. Scegline un altro.' };
