import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://cinque@127.0.0.1/cinque',
  PUBLIC_URL: 'https://cinque.example/',
  SIGNING_SECRET: 's'.repeat(32),
  ENCRYPTION_KEY: 'a'.repeat(64),
  SUPPORT_EMAIL: 'support@cinque.example',
};

describe('parseConfig', () => {
  it.each(Object.keys(environment))('names %s when it is empty', (name) => {
    expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(`${name}: not set`);
  });

  it('rejects a short SIGNING_SECRET', () => {
    expect(() => parseConfig({ ...environment, SIGNING_SECRET: 'short' })).toThrow('SIGNING_SECRET');
  });

  it('rejects a SHA-1 fingerprint in ANDROID_CERT_FINGERPRINTS', () => {
    const androidApp = {
      ANDROID_PACKAGE: 'app.cinque',
      ANDROID_CERT_FINGERPRINTS: Array(20).fill('A1').join(':'),
    };

    expect(() => parseConfig({ ...environment, ...androidApp })).toThrow('ANDROID_CERT_FINGERPRINTS');
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(environment).PUBLIC_URL).toBe('https://cinque.example');
  });
});
