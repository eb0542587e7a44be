import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; createdAt: Date };
  signInCodes: { email: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
}
