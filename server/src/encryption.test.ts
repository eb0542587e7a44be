import { expect, it } from 'vitest';

import { decryptBytes, encryptBytes } from './encryption';

const KEY = 'ab'.repeat(32);
const PLAINTEXT = Buffer.from('CA12345AB');

it('decrypts to the plaintext', () => {
  expect(decryptBytes(KEY, encryptBytes(KEY, PLAINTEXT, 'record-1'), 'record-1')).toEqual(PLAINTEXT);
});

it('encrypts equal plaintexts differently', () => {
  expect(encryptBytes(KEY, PLAINTEXT, 'record-1')).not.toEqual(encryptBytes(KEY, PLAINTEXT, 'record-1'));
});

it('rejects another key', () => {
  expect(() => decryptBytes('cd'.repeat(32), encryptBytes(KEY, PLAINTEXT, 'record-1'), 'record-1')).toThrow();
});

it('rejects the ciphertext of another record', () => {
  expect(() => decryptBytes(KEY, encryptBytes(KEY, PLAINTEXT, 'record-1'), 'record-2')).toThrow();
});

it('rejects an altered ciphertext', () => {
  const encrypted = encryptBytes(KEY, PLAINTEXT, 'record-1');
  encrypted.writeUInt8(encrypted.readUInt8(14) ^ 1, 14);

  expect(() => decryptBytes(KEY, encrypted, 'record-1')).toThrow();
});
