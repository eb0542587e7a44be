import { findNextEvent, getOwnOutcome, listUpcomingEvents } from '../../utils/ownEvents';

const NOW = new Date('2026-03-26T12:00:00Z');
const match = { startsAt: '2026-03-26T20:00:00Z', durationMinutes: 60, waitlistPosition: null };
const fixture = { tournamentId: 'cup', startsAt: '2026-03-28T09:00:00Z', durationMinutes: 25 };
const untimedFixture = { ...fixture, startsAt: null, durationMinutes: null };

describe('listUpcomingEvents', () => {
  it('orders matches and fixtures by kick-off', () => {
    const laterMatch = { ...match, startsAt: '2026-04-02T19:00:00Z' };

    expect(listUpcomingEvents([match, laterMatch], [fixture])).toEqual([match, fixture, laterMatch]);
  });

  it('sorts a fixture without a kick-off last', () => {
    expect(listUpcomingEvents([], [untimedFixture, fixture])).toEqual([fixture, untimedFixture]);
  });
});

describe('findNextEvent', () => {
  it('returns a match that is being played', () => {
    expect(findNextEvent([match, fixture], new Date('2026-03-26T20:59:00Z'))).toBe(match);
  });

  it.each([
    ['a match that has ended', { ...match, startsAt: '2026-03-26T11:00:00Z' }],
    ['a match that the user waits for', { ...match, waitlistPosition: 1 }],
    ['a fixture without a kick-off', untimedFixture],
  ])('skips %s', (_description, event) => {
    expect(findNextEvent([event, fixture], NOW)).toBe(fixture);
  });
});

describe('getOwnOutcome', () => {
  it.each([
    [6, 4, 'A', 'won'],
    [6, 4, 'B', 'lost'],
    [4, 6, 'B', 'won'],
    [5, 5, 'A', 'drawn'],
    [6, 4, 'none', null],
    [null, null, 'A', null],
  ])('reads %s–%s on side %s as %s', (scoreA, scoreB, ownSide, expected) => {
    expect(getOwnOutcome({ scoreA, scoreB, ownSide })).toBe(expected);
  });
});
