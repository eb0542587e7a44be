import { createPrivateKey } from 'node:crypto';

import * as z from 'zod';

/** A PEM key whose line breaks may be written as `\n`, as they are in a service account file. */
export const privateKeySchema = z
  .string()
  .overwrite((pem) => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'not a private key in PEM format');

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}
