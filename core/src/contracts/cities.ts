import * as z from 'zod';

import { createSingleLineSchema } from './common';
import type { Language } from './users';

export const MIN_CITY_SEARCH_LENGTH = 2;
export const MAX_PLACE_SEARCH_LENGTH = 100;

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

// z.coerce.number() would read an empty parameter as 0, which is a valid coordinate.
const decimalParameterSchema = z
  .string()
  .regex(/^-?\d{1,3}(\.\d{1,20})?$/)
  .transform(Number);

export const coordinatesQuerySchema = z.object({
  latitude: decimalParameterSchema.pipe(coordinatesSchema.shape.latitude),
  longitude: decimalParameterSchema.pipe(coordinatesSchema.shape.longitude),
});

/** A GeoNames id. */
export const cityIdSchema = z.int32().positive();

export const citySchema = coordinatesSchema.extend({
  id: cityIdSchema,
  name: z.string(),
  regionName: z.string().nullable(),
  /** An ISO 3166-1 alpha-2 code. */
  countryCode: z.string(),
});
export type City = z.infer<typeof citySchema>;

export const citySearchQuerySchema = z.object({
  text: createSingleLineSchema(MAX_PLACE_SEARCH_LENGTH),
  /** The phone's region. Its cities rank higher. */
  countryCode: createSingleLineSchema(3).toUpperCase().default(''),
});
export type CitySearchQuery = z.infer<typeof citySearchQuerySchema>;

export interface CitySuggestion extends City {
  /** The server translates `countryCode`, because Hermes lacks `Intl.DisplayNames`. */
  countryNames: Record<Language, string>;
}

export interface CityList {
  /** Best match first. */
  cities: CitySuggestion[];
}

export interface EnclosingCity {
  /** Null far from any town. */
  city: City | null;
}

export type CityErrorCode = 'CITY_NOT_FOUND';
