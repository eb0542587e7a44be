import * as z from 'zod';

import { coordinatesQuerySchema } from './cities';
import { idSchema, instantSchema, levelSchema, pageQuerySchema, sportSchema } from './common';
import { venueSchema } from './venues';

export const MIN_DISCOVER_RADIUS_KM = 1;
export const MAX_DISCOVER_RADIUS_KM = 50;
export const DEFAULT_DISCOVER_RADIUS_KM = 10;

export const discoverRadiusSchema = z.number().min(MIN_DISCOVER_RADIUS_KM).max(MAX_DISCOVER_RADIUS_KM);
export const discoverOrderSchema = z.enum(['soonest', 'nearest']);

export const discoverQuerySchema = z
  .object({
    ...coordinatesQuerySchema.shape,
    ...pageQuerySchema.shape,
    radiusKm: z.coerce.number().pipe(discoverRadiusSchema).default(DEFAULT_DISCOVER_RADIUS_KM),
    sport: sportSchema.optional(),
    minLevel: z.coerce.number().pipe(levelSchema).default(1),
    maxLevel: z.coerce.number().pipe(levelSchema).default(5),
    order: discoverOrderSchema.default('soonest'),
  })
  .refine(({ minLevel, maxLevel }) => minLevel <= maxLevel, {
    path: ['minLevel'],
    message: 'minLevel exceeds maxLevel',
  });
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export const discoverEventSchema = z.object({
  type: z.enum(['match', 'tournament']),
  id: idSchema,
  /** Empty for a match without a title. */
  title: z.string(),
  sport: sportSchema,
  /** Null for a tournament that is open to every level. */
  level: levelSchema.nullable(),
  /** For a tournament, the start of its first day in the venue's time zone. */
  startsAt: instantSchema,
  venue: venueSchema,
  distanceKm: z.number(),
  /** The players of a match, or the approved teams of a tournament. */
  entrantCount: z.int(),
  capacity: z.int(),
  /** `closed` is a tournament past its registration deadline that has not started. */
  availability: z.enum(['open', 'full', 'closed', 'running']),
});
export type DiscoverEvent = z.infer<typeof discoverEventSchema>;
