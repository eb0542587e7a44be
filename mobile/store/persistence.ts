import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Returns Zustand options that keep a store in AsyncStorage and parse it with `schema` on `rehydrate()`. */
export function createPersistOptions<State>(name: string, schema: z.ZodType<State>): PersistOptions<State> {
  return {
    name,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
  };
}
