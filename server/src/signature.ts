import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA-256 of `text`. Start `text` with its purpose, so that a signature is valid for no other. */
export function signText(signingSecret: string, text: string): Buffer {
  return createHmac('sha256', signingSecret).update(text).digest();
}
