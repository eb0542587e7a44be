import * as z from 'zod';
import { create } from 'zustand';

import type { SecureStorageAdapter } from '../adapters/secureStorage';

const SESSION_STORAGE_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), hasProfile: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

export type EndRequestStatus = 'none' | 'pending' | 'unconfirmed';

interface SessionState {
  session: Session | null;
  /** True if the server, and not the user, ended the last session. */
  hasExpired: boolean;
  /** The state of the user's request to end the session. Unless it is `none`, a 401 is that request's effect. */
  endRequestStatus: EndRequestStatus;
  /** True if the last session ended with the deletion of its account on this phone. */
  isAccountDeleted: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
  endRequestStatus: 'none',
  isAccountDeleted: false,
}));

export async function restoreSession(secureStorage: SecureStorageAdapter): Promise<void> {
  const json = await secureStorage.getItem(SESSION_STORAGE_KEY);
  useSessionStore.setState({ session: json === null ? null : sessionSchema.parse(JSON.parse(json)) });
}

export async function saveSession(secureStorage: SecureStorageAdapter, session: Session): Promise<void> {
  await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, hasExpired: false, isAccountDeleted: false });
}

export async function clearSession(
  secureStorage: SecureStorageAdapter,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired, endRequestStatus: 'none' });
  await secureStorage.removeItem(SESSION_STORAGE_KEY);
}
