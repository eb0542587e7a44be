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

const discoverFactsSchema = z.object({
  id: idSchema,
  /** Empty for a match without a title. */
  title: z.string(),
  sport: sportSchema,
  /** Null for a tournament that is open to every level. */
  level: levelSchema.nullable(),
  venue: venueSchema,
  distanceKm: z.number(),
});

const discoverMatchSchema = discoverFactsSchema.extend({
  type: z.literal('match'),
  startsAt: instantSchema,
  openSpotCount: z.int(),
});
export type DiscoverMatch = z.infer<typeof discoverMatchSchema>;

const discoverTournamentSchema = discoverFactsSchema.extend({
  type: z.literal('tournament'),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  registrationDeadline: instantSchema,
  status: z.enum(['registration', 'running']),
  approvedTeamCount: z.int(),
  maxTeams: z.int(),
  /** Results that an earlier release stored on the phone lack it. */
  isOfficial: z.boolean().default(false),
});
export type DiscoverTournament = z.infer<typeof discoverTournamentSchema>;

export const discoverEventSchema = z.discriminatedUnion('type', [
  discoverMatchSchema,
  discoverTournamentSchema,
]);
export type DiscoverEvent = z.infer<typeof discoverEventSchema>;
