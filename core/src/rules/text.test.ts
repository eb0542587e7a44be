import { describe, expect, it } from 'vitest';

import { normalizeMultilineText, normalizeSingleLineText } from './text';

describe('normalizeSingleLineText', () => {
  it('collapses tabs, line breaks and non-breaking spaces', () => {
    expect(normalizeSingleLineText(' Real\t\u00A0Pratello\r\nFC ')).toBe('Real Pratello FC');
  });

  it('removes NUL bytes, unpaired surrogates and direction marks', () => {
    expect(normalizeSingleLineText('\u200ESa\u0000ra\uD83D')).toBe('Sara');
  });

  it('keeps emoji sequences', () => {
    expect(normalizeSingleLineText('Sara 🤾‍♀️')).toBe('Sara 🤾‍♀️');
  });

  it('composes accents', () => {
    expect(normalizeSingleLineText('Forli\u0300')).toBe('Forlì');
  });
});

describe('normalizeMultilineText', () => {
  it('converts CRLF to LF', () => {
    expect(normalizeMultilineText('one\r\ntwo\r\n')).toBe('one\ntwo');
  });
});
