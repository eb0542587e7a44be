import { randomBytes } from 'node:crypto';

import { type Account, DEFAULT_SPORT, type Language, type ProfileRequest } from '@cinque/core';
import { createSession } from '@cinque/server/modules/auth/sessionService';
import { findOrCreateAccount, saveProfile } from '@cinque/server/modules/users/userService';
import type { AxiosInstance } from 'axios';

import { getDemoName } from '../../seed/demoNames';
import { createApiClient, type TestServer } from '../testServer';

export interface TestUser extends Account {
  token: string;
  api: AxiosInstance;
}

let nextNameIndex = 0;

export function generateEmail(): string {
  return `player.${randomBytes(5).toString('hex')}@cinque.test`;
}

/** Creates a signed-in user. An empty `displayName` gives an account before Profile setup. */
export async function createTestUser(
  server: TestServer,
  options: Partial<ProfileRequest & { email: string; language: Language }> = {},
): Promise<TestUser> {
  const {
    email = generateEmail(),
    language = 'en',
    displayName = getDemoName(nextNameIndex++),
    ...profile
  } = options;
  const { id: userId } = await findOrCreateAccount(server.context, { email, language });
  const account = await saveProfile(server.context, {
    userId,
    displayName,
    sports: [DEFAULT_SPORT],
    level: 3,
    ...profile,
  });
  const token = await createSession(server.context, userId);
  return { ...account, token, api: createApiClient(server.url, token) };
}

export function createTestUsers(server: TestServer, userCount: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(server)));
}
