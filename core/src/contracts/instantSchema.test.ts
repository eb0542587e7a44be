import { describe, expect, it } from 'vitest';

import { instantSchema } from './common';

describe('instantSchema', () => {
  it.each(['2030-01-01T20:00:00Z', '2030-01-01T20:00:00.123456+14:00', '2030-01-01T20:00:00-03:30'])(
    'accepts %s',
    (instant) => {
      expect(instantSchema.parse(instant)).toBe(instant);
    },
  );

  it.each([
    ['an offset that no time zone has', '2030-01-01T20:00:00-23:59'],
    ['a fraction of 200 digits', `2030-01-01T20:00:00.${'9'.repeat(200)}Z`],
  ])('rejects %s', (_description, instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  });
});
