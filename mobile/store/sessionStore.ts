import * as z from 'zod';
import { create } from 'zustand';

import type { SecureStorageAdapter } from '../adapters/secureStorage';

const SESSION_STORAGE_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), hasProfile: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  session: Session | null;
  /** True if the server, and not the user, ended the last session. */
  hasExpired: boolean;
  /** True once the user has asked to end the session. A 401 then means that the reply to that request was lost. */
  isEndRequested: boolean;
  /** True if the last session ended with the deletion of its account on this phone. */
  isAccountDeleted: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
  isEndRequested: false,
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
  useSessionStore.setState({ session: null, hasExpired, isEndRequested: false });
  await secureStorage.removeItem(SESSION_STORAGE_KEY);
}
