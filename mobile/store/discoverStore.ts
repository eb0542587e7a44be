import {
  citySchema,
  coordinatesSchema,
  DEFAULT_DISCOVER_RADIUS_KM,
  discoverEventSchema,
  discoverOrderSchema,
  discoverRadiusSchema,
  levelSchema,
  sportSchema,
} from '@cinque/core';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

const filtersSchema = z.object({
  sport: sportSchema.nullable(),
  radiusKm: discoverRadiusSchema,
  minLevel: levelSchema,
  maxLevel: levelSchema,
  order: discoverOrderSchema,
});
export type DiscoverFilters = z.infer<typeof filtersSchema>;

const resultsSchema = z.object({
  center: coordinatesSchema,
  filters: filtersSchema,
  events: z.array(discoverEventSchema),
  fetchedAtMs: z.number(),
});
export type DiscoverResults = z.infer<typeof resultsSchema>;

const stateSchema = z.object({
  /** The centre of Discover and of the venue picker. Null follows the phone's position. */
  city: citySchema.nullable(),
  filters: filtersSchema,
  // Results stored by an earlier release may have another shape, which must not reset the city and filters.
  lastResults: resultsSchema.nullable().catch(null),
});
type DiscoverState = z.infer<typeof stateSchema>;
type StatesByUserId = Record<string, DiscoverState>;

export const DEFAULT_DISCOVER_FILTERS: DiscoverFilters = {
  sport: null,
  radiusKm: DEFAULT_DISCOVER_RADIUS_KM,
  minLevel: 1,
  maxLevel: 5,
  order: 'soonest',
};
const INITIAL_STATE: DiscoverState = { city: null, filters: DEFAULT_DISCOVER_FILTERS, lastResults: null };

export const useDiscoverStore = create<StatesByUserId>()(
  persist((): StatesByUserId => ({}), createPersistOptions('discover', z.record(z.string(), stateSchema))),
);

export function useDiscoverState<Selection>(
  userId: string,
  select: (state: DiscoverState) => Selection,
): Selection {
  return useDiscoverStore((states) => select(states[userId] ?? INITIAL_STATE));
}

export function updateDiscoverState(userId: string, changes: Partial<DiscoverState>): void {
  useDiscoverStore.setState((states) => ({ [userId]: { ...INITIAL_STATE, ...states[userId], ...changes } }));
}

export function deleteDiscoverState(userId: string): void {
  useDiscoverStore.setState(({ [userId]: _deletedState, ...otherStates }) => otherStates, true);
}
