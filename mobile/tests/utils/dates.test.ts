import { formatDateTime, formatDuration, formatTimeZoneNote, toInstant } from '../../utils/dates';

const now = new Date('2027-01-14T17:42:00Z');

it.each([
  ['2027-01-14T09:00:00Z', 'Today, 10:00'],
  ['2027-01-14T20:00:00Z', 'Tonight, 21:00'],
  ['2027-01-14T23:30:00Z', 'Tomorrow, 00:30'],
  ['2027-01-16T09:30:00Z', 'Sat 16 Jan, 10:30'],
  ['2026-07-02T19:00:00Z', '2 Jul 2026, 21:00'],
])('formats %s in the time zone of the venue as %s', (instant, expectedText) => {
  expect(formatDateTime(instant, 'Europe/Rome', now)).toBe(expectedText);
});

it('reads a wall-clock time in the time zone of the venue', () => {
  expect(toInstant({ date: '2027-04-01', time: '21:00' }, 'Europe/London')).toBe('2027-04-01T20:00:00.000Z');
});

it.each([
  ['Europe/London', 'London', 'London time'],
  ['Europe/Paris', 'Paris', null],
])('names %s on a phone in Rome only if its offset differs', (timeZone, cityName, expectedNote) => {
  expect(formatTimeZoneNote(now, { timeZone, cityName })).toBe(expectedNote);
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [138, '2 h 18 min'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
