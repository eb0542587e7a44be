import { describe, expect, it } from 'vitest';

import { messageContentSchema } from '../contracts/chat';
import { matchSettingsSchema } from '../contracts/matches';
import { ratingSchema } from '../contracts/ratings';
import { reportSchema } from '../contracts/safety';
import { profileSchema } from '../contracts/users';
import { findAbusiveTerm } from './abusiveText';

describe('findAbusiveTerm', () => {
  it.each(['sieg heil', 'SIEG-HEIL!', 'ok,\nsìeg   heil'])('finds the term in %j', (text) => {
    expect(findAbusiveTerm(text)).toBe('sieg heil');
  });

  it.each(['Paolo Negro', 'Via Ada Negri', 'Riccione', 'He sniggers', 'Che partita di merda'])(
    'allows %j',
    (text) => {
      expect(findAbusiveTerm(text)).toBeUndefined();
    },
  );
});

describe('an abusive term', () => {
  it.each([
    { field: 'message', schema: messageContentSchema.shape.text },
    { field: 'rating comment', schema: ratingSchema.shape.comment },
    { field: 'display name', schema: profileSchema.shape.displayName },
    { field: 'match title', schema: matchSettingsSchema.shape.title },
  ])('is rejected and named in a $field', ({ schema }) => {
    expect(schema.safeParse('Sieg Heil').error.issues).toMatchObject([
      { params: { errorCode: 'TEXT_ABUSIVE', term: 'sieg heil' } },
    ]);
  });

  it('can be quoted in a report', () => {
    expect(reportSchema.shape.note.safeParse('He wrote Sieg Heil').success).toBe(true);
  });
});
