import { imagePurposeSchema } from '@cinque/core';
import * as z from 'zod';
import { create, createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalImage } from '../adapters/localFiles';
import { createPersistOptions } from './persistence';

const pickOriginSchema = z.object({
  userId: z.string(),
  pathname: z.string(),
  queryString: z.string(),
  purpose: imagePurposeSchema,
});
type PickOrigin = z.infer<typeof pickOriginSchema>;

const activePickSchema = z.object({ origin: pickOriginSchema.nullable() });
type ActivePick = z.infer<typeof activePickSchema>;

/** The screen that opened the camera or library. It is stored because Android may end the app meanwhile. */
export const activePickStore = createStore<ActivePick>()(
  persist((): ActivePick => ({ origin: null }), createPersistOptions('active-image-pick', activePickSchema)),
);

/** The images of an interrupted pick, held in memory until the screen that requested them mounts. */
export const useRecoveredPickStore = create<{ pick: (PickOrigin & { images: LocalImage[] }) | null }>()(
  () => ({
    pick: null,
  }),
);
