import * as z from 'zod';

import { cityIdSchema, coordinatesQuerySchema, coordinatesSchema, MAX_PLACE_SEARCH_LENGTH } from './cities';
import { createSingleLineSchema, idempotencyShape, idSchema, rejectAbusiveText, sportSchema } from './common';

const MAX_VENUE_NAME_LENGTH = 60;
const MAX_VENUE_ADDRESS_LENGTH = 120;
export const NEARBY_VENUE_RADIUS_KM = 25;

export const venueSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string().nullable(),
  cityName: z.string(),
  /** An IANA time zone, in which the times of events at this venue are shown. */
  timeZone: z.string(),
  /** True for a typed venue without a map pin, whose coordinates are those of its city. */
  isApproximate: z.boolean(),
});
export type Venue = z.infer<typeof venueSchema>;

/** For a form field that starts as null and must hold a venue on submission. */
export const requiredVenueSchema = venueSchema.nullable().pipe(venueSchema);

export const typedVenueSchema = z.object({
  name: createSingleLineSchema(MAX_VENUE_NAME_LENGTH).check(rejectAbusiveText).min(1),
  address: createSingleLineSchema(MAX_VENUE_ADDRESS_LENGTH).check(rejectAbusiveText),
  cityId: cityIdSchema,
  pin: coordinatesSchema.nullable(),
});

export const createVenueSchema = typedVenueSchema.extend(idempotencyShape);
export type CreateVenueRequest = z.infer<typeof createVenueSchema>;

export const venueSearchQuerySchema = coordinatesQuerySchema.partial().extend({
  /** Matches the start of words in the name, address and city, at any distance and for any sport. */
  text: createSingleLineSchema(MAX_PLACE_SEARCH_LENGTH).default(''),
  sport: sportSchema.optional(),
});
export type VenueSearchQuery = z.infer<typeof venueSearchQuerySchema>;

export interface VenueSuggestions {
  /** The caller's own venues, last used first. */
  recent: Venue[];
  /** Listed pitches and venues of public events, nearest first, without those in `recent`. */
  nearby: Venue[];
}

export type VenueErrorCode = 'VENUE_NOT_FOUND' | 'PIN_FAR_FROM_CITY';
