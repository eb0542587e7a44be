import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** `rotateEncryptionKey` must cover each of these. */
export type EncryptedFieldName = 'documentNumber' | 'taxCode' | 'refreshToken';

/**
 * Returns nonce, ciphertext and authentication tag, concatenated. `associatedData` identifies the record
 * that holds the result, so that a ciphertext copied to another record fails to decrypt.
 */
export function encryptBytes(hexKey: string, plaintext: Buffer, associatedData: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce, { authTagLength: TAG_BYTES });
  cipher.setAAD(Buffer.from(associatedData));
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Reverses `encryptBytes`. Throws if `hexKey` or `associatedData` differs, or `encrypted` was altered. */
export function decryptBytes(hexKey: string, encrypted: Buffer, associatedData: string): Buffer {
  const nonce = encrypted.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(hexKey, 'hex'), nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(encrypted.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

/** Returns the `associatedData` of a column that holds a secret of `userId`. */
export function buildAssociatedData(userId: string, fieldName: EncryptedFieldName): string {
  return `${userId}:${fieldName}`;
}
