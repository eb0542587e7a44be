import type { SocialProvider } from '@cinque/core';
import type { Generated } from 'kysely';

/** Identifies an emailed code, which is valid for its purpose only. */
export interface EmailCodeKey {
  email: string;
  purpose: 'sign_in' | 'account_deletion';
}

export interface AuthTables {
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; createdAt: Date };
  emailCodes: EmailCodeKey & { codeHash: Buffer; attemptCount: number; expiresAt: Date };
  socialIdentities: {
    provider: SocialProvider;
    subject: string;
    userId: string;
    /** Apple's, kept only to revoke it when the account is deleted. */
    encryptedRefreshToken: Buffer | null;
    createdAt: Date;
  };
}
