import { describe, expect, it } from 'vitest';

import { buildInviteUrl, parseInviteCode } from './inviteCodes';

describe('parseInviteCode', () => {
  it.each([
    ['lower case', 'k7m4qx'],
    ['spaces and hyphens', ' K7M - 4QX\n'],
    ['an en dash', 'K7M–4QX'],
    ['a link', buildInviteUrl('https://cinque.example', 'K7M4QX')],
    ['a link with a query', 'https://cinque.example/join/k7m4qx/?utm_source=chat'],
    ['a message that contains a link', 'Friday at 21:00!\nJoin: https://cinque.example/join/K7M4QX.'],
  ])('accepts %s', (_description, input) => {
    expect(parseInviteCode(input)).toBe('K7M4QX');
  });

  it('reads 0 as O and 1 as I', () => {
    expect(parseInviteCode('G0AL1E')).toBe('GOALIE');
  });

  it.each(['', 'K7M4Q', 'K7M4QXA', 'K7M4Q!', 'https://cinque.example/join/K7M4QXA', 'see you Friday'])(
    'returns null for %j',
    (input) => {
      expect(parseInviteCode(input)).toBeNull();
    },
  );
});
