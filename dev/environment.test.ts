import { expect, it } from 'vitest';

import { assertNoProductionKeys } from './environment';

it.each(['SIGNING_SECRET', 'ENCRYPTION_KEY'])('rejects an environment that sets %s', (variableName) => {
  expect(() => assertNoProductionKeys({ [variableName]: 'a'.repeat(64) })).toThrow(variableName);
});

it('treats an empty key as unset', () => {
  expect(() => assertNoProductionKeys({ SIGNING_SECRET: '', ENCRYPTION_KEY: '' })).not.toThrow();
});
