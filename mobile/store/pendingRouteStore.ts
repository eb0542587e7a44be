import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

const pendingRouteStateSchema = z.object({
  route: z
    .object({
      href: z.string(),
      /** Restricts the route to the account whose session expired on it. */
      userId: z.string().optional(),
      /** Set if `href` redeems an invite link, which Sign-in then previews. */
      inviteCode: z.string().optional(),
    })
    .nullable(),
});
type PendingRouteState = z.infer<typeof pendingRouteStateSchema>;

/** The screen to open after sign-in. It is stored because the phone may end the app while the user reads the mail. */
export const usePendingRouteStore = create<PendingRouteState>()(
  persist(
    (): PendingRouteState => ({ route: null }),
    createPersistOptions('pending-route', pendingRouteStateSchema),
  ),
);
