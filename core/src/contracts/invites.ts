import * as z from 'zod';

import { parseInviteCode } from '../rules/inviteCodes';
import { languageSchema } from './users';

const MAX_INVITE_TEXT_LENGTH = 2000;

export const redeemInviteSchema = z.object({
  code: z
    .string()
    .max(MAX_INVITE_TEXT_LENGTH)
    .transform((input, context) => {
      const code = parseInviteCode(input);
      if (code === null) {
        context.issues.push({ code: 'custom', input, params: { errorCode: 'INVITE_CODE_MALFORMED' } });
        return z.NEVER;
      }
      return code;
    }),
});

/** The record that an invite code opens. */
export interface InviteTarget {
  targetType: 'match' | 'tournament' | 'team';
  targetId: string;
}

export interface Invite {
  code: string;
  url: string;
}

export const invitePreviewQuerySchema = z.object({ language: languageSchema.default('en') });

/** What anyone who holds the code may read, as text in the requested language. It names no player. */
export interface InvitePreview {
  code: string;
  /** Names the type of the target, as in "Match invite". */
  heading: string;
  name: string;
  facts: string[];
  publicPageUrl?: string | null;
}

export type InviteErrorCode =
  'INVITE_CODE_MALFORMED' | 'INVITE_CODE_NOT_FOUND' | 'INVITE_CODE_REPLACED' | 'EVENT_CLOSED';
