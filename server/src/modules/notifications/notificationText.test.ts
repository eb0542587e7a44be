import { notificationEventSchema } from '@cinque/core';
import { describe, expect, it } from 'vitest';

import { getNotificationTarget } from './notificationTarget';
import { buildNotificationText } from './notificationText';

const values = {
  match: {
    id: 'm',
    title: '',
    startsAt: '2027-07-15T19:00:00Z',
    venue: { name: 'Arcoveggio', timeZone: 'Europe/Rome' },
  },
  team: { id: 'e', name: 'Real Pratello' },
  tournament: { id: 't', name: 'Coppa dei Portici' },
  fixture: { id: 'f', teamAName: 'Real Pratello', teamBName: 'Borgo City' },
  teamName: 'Borgo City',
  reason: 'The fee is unpaid',
  delayMinutes: 15,
  startsAt: '2027-07-15T19:00:00Z',
  timeZone: 'Europe/Rome',
  venue: { name: 'Arcoveggio', timeZone: 'Europe/Rome' },
  scoreA: 3,
  scoreB: 2,
};
const actor = { displayName: 'Sara Conti' };
const allTypes = notificationEventSchema.options.flatMap(
  ({ shape }) => shape.type.options ?? shape.type.value,
);

function buildEvent(type: string) {
  return notificationEventSchema.parse({ ...values, type });
}

describe('buildNotificationText', () => {
  it.each(['en', 'it'])('fills every value of every type in %s', (language) => {
    const bodies = allTypes.map((type) => buildNotificationText(buildEvent(type), actor, language).body);

    expect(bodies.filter((body) => /\b(undefined|null|NaN)\b/.test(body))).toEqual([]);
  });

  it("gives the kick-off in the venue's time zone", () => {
    expect(buildNotificationText(buildEvent('match_changed'), actor, 'it').body).toBe(
      'La partita è stata spostata.\nGio 15 lug, 21:00 · Arcoveggio',
    );
  });

  it('names a match without a title after its venue', () => {
    expect(buildNotificationText(buildEvent('match_changed'), actor, 'en').title).toBe('Match · Arcoveggio');
  });

  it('does not name an actor whose account is deleted', () => {
    expect(buildNotificationText(buildEvent('team_join_requested'), { displayName: '' }, 'en').body).toBe(
      'Someone asked to join the team.',
    );
  });
});

describe('getNotificationTarget', () => {
  it.each([
    { type: 'match_cancelled', kind: 'invite', route: '/matches/m' },
    { type: 'match_removed', kind: 'invite', route: '/matches' },
    { type: 'team_join_requested', kind: 'invite', route: '/teams/e' },
    { type: 'tournament_invited', kind: 'invite', route: '/tournaments/t' },
    { type: 'registration_submitted', kind: 'tournament', route: '/tournaments/t/console' },
    { type: 'mvp_voting_opened', kind: 'tournament', route: '/tournaments/t?tab=mvp' },
    { type: 'fixture_kick_off_reminder', kind: 'invite', route: '/fixtures/f' },
    { type: 'result_entered', kind: 'tournament', route: '/fixtures/f' },
  ])('sends $type as $kind, opening $route', ({ type, ...expected }) => {
    expect(getNotificationTarget(buildEvent(type))).toMatchObject(expected);
  });
});
