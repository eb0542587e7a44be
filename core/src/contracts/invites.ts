import * as z from 'zod';

import { parseInviteCode } from '../rules/inviteCodes';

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

export type InviteErrorCode =
  'INVITE_CODE_MALFORMED' | 'INVITE_CODE_NOT_FOUND' | 'INVITE_CODE_REPLACED' | 'EVENT_CLOSED';
