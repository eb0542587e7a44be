import { normalizeSingleLineText } from './text';

export const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const INVITE_LINK_PATTERN = new RegExp(`/join/([a-z0-9]{${INVITE_CODE_LENGTH}})(?![a-z0-9])`, 'i');
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/**
 * Extracts the invite code from a typed code, a link, or a message that contains a link.
 * Ignores case, spaces and hyphens, and reads 0 as O and 1 as I. Returns null if `input` holds no code.
 */
export function parseInviteCode(input: string): string | null {
  const text = normalizeSingleLineText(input);
  const candidate = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  const code = candidate.replace(SEPARATOR_PATTERN, '').toUpperCase().replace(/0/g, 'O').replace(/1/g, 'I');
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the link that opens `inviteCode`. `publicUrl` has no trailing slash. */
export function buildInviteUrl(publicUrl: string, inviteCode: string): string {
  return `${publicUrl}/join/${inviteCode}`;
}
