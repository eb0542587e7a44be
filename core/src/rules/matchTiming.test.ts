import { describe, expect, it } from 'vitest';

import { getMatchPhase, getNextWeeklyStart } from './matchTiming';

describe('getMatchPhase', () => {
  it.each([
    ['open', '19:59', 'upcoming'],
    ['full', '20:00', 'live'],
    ['open', '21:00', 'ended'],
    ['finished', '20:30', 'finished'],
    ['cancelled', '19:00', 'cancelled'],
  ])('reads status %s of a match from 20:00 to 21:00 at %s as %s', (status, time, expectedPhase) => {
    const match = { status, startsAt: '2026-01-15T20:00:00Z', durationMinutes: 60 };

    expect(getMatchPhase(match, new Date(`2026-01-15T${time}:00Z`))).toBe(expectedPhase);
  });
});

describe('getNextWeeklyStart', () => {
  it.each([
    ['Europe/Rome', '2026-03-26T21:00+01:00', '2026-04-02T21:00+02:00'],
    ['Europe/Rome', '2026-10-22T21:00+02:00', '2026-10-29T21:00+01:00'],
    ['Europe/Rome', '2026-12-31T00:30+01:00', '2027-01-07T00:30+01:00'],
    ['America/New_York', '2026-03-01T23:00-05:00', '2026-03-08T23:00-04:00'],
    ['Australia/Lord_Howe', '2026-04-01T19:00+11:00', '2026-04-08T19:00+10:30'],
  ])('keeps the wall-clock time in %s after %s', (timeZone, startsAt, expectedStart) => {
    expect(getNextWeeklyStart(startsAt, timeZone, new Date(startsAt))).toEqual(new Date(expectedStart));
  });

  it('skips the weeks that precede now', () => {
    const nextStart = getNextWeeklyStart('2026-01-01T20:00Z', 'Europe/Rome', new Date('2026-01-15T20:00Z'));

    expect(nextStart).toEqual(new Date('2026-01-22T20:00Z'));
  });
});
