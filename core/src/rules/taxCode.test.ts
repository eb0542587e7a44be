import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTaxCode } from './taxCode';

describe('parseTaxCode', () => {
  it.each(['RSSMRA85T10A562S', 'RSSMRA85T10A56NH'])(
    'accepts %s, whose check letter is correct',
    (taxCode) => {
      expect(parseTaxCode(taxCode)).toBe(taxCode);
    },
  );

  it.each(['rssmra85t10a562s', 'RSS MRA 85T10 A562S', 'RSS-MRA-85T10-A562S'])('normalizes %s', (input) => {
    expect(parseTaxCode(input)).toBe('RSSMRA85T10A562S');
  });

  it.each(['RSSMRA85T10A562T', 'RSSMRA58T10A562S', 'RSSMRA85T10A56NS'])(
    'rejects %s, whose check letter is wrong',
    (taxCode) => {
      expect(parseTaxCode(taxCode)).toBeNull();
    },
  );

  it.each(['123-45-6789', 'qq 12 34 56 c', '1850578006048'])(
    'returns the foreign code %s as typed',
    (taxCode) => {
      expect(parseTaxCode(taxCode)).toBe(taxCode);
    },
  );

  it('accepts exactly one check letter for any payload of the Italian shape', () => {
    const property = fc.property(fc.stringMatching(/^[A-Z]{6}\d{2}[A-Z]\d{2}[A-Z]\d{3}$/), (payload) => {
      const acceptedLetters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].filter((letter) =>
        parseTaxCode(payload + letter),
      );

      expect(acceptedLetters).toHaveLength(1);
    });

    fc.assert(property, { seed: 16 });
  });
});
