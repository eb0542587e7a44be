import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { insertVenue } from './venueQueries';

const server = await setUpTestServer();
const stranger = await createTestUser(server);
const BOLOGNA = { latitude: 44.4938, longitude: 11.3388 };
const ROME = { latitude: 41.8919, longitude: 12.5113 };

async function getSuggestions(user, params) {
  return (await user.api.get('/venues', { params })).data;
}

async function listNearbyNames(params) {
  return (await getSuggestions(stranger, params)).nearby.map((venue) => venue.name);
}

async function createTypedVenue(name) {
  const creator = await createTestUser(server);
  const { data: venue } = await creator.api.post('/venues', buildVenueRequest({ name }));
  return { creator, venue };
}

describe('nearby venues', () => {
  it('lists the starter pitches, nearest first', async () => {
    const names = await listNearbyNames({ latitude: 44.512, longitude: 11.3 });

    expect(names.slice(0, 2)).toEqual(['Centro Sportivo Pontelungo', 'Centro Sportivo Lelli']);
  });

  it('lists nothing in a city without pitches', async () => {
    expect(await listNearbyNames(ROME)).toEqual([]);
  });

  it('keeps only the pitches for the sport', async () => {
    const names = await listNearbyNames({ ...BOLOGNA, sport: 'basketball' });

    expect(names).toContain('Centro Sportivo Baratti');
    expect(names).not.toContain('Centro Sportivo Pontelungo');
  });

  it.each([{ latitude: 91 }, { latitude: '' }, { longitude: 'NaN' }])('rejects %j', async (params) => {
    const response = await stranger.api.get('/venues', { params: { ...BOLOGNA, ...params } });

    expect(response.status).toBe(400);
  });
});

describe('search by text', () => {
  it.each([
    ['PONTEL', 'Centro Sportivo Pontelungo'],
    ['cere', 'Centro Sportivo Cerè'],
    ['via agucchi, 121/2', 'Centro Sportivo Pontelungo'],
    ['gama vasco', 'Centro Sportivo Vasco de Gama'],
    ["barca':* | !%", 'Centro Sportivo Barca'],
  ])('finds %j at any distance', async (text, expectedName) => {
    expect(await listNearbyNames({ ...ROME, text })).toEqual([expectedName]);
  });

  it.each([
    { word: 'alpha', nearbyCount: 29, expectedLastName: 'alpha distant' },
    { word: 'beta', nearbyCount: 31, expectedLastName: 'beta 30' },
  ])(
    'ends with $expectedLastName if $nearbyCount nearby venues match',
    async ({ word, nearbyCount, expectedLastName }) => {
      const venue = { cityName: 'Oslo', longitude: 10, timeZone: 'Europe/Oslo', source: 'list' } as const;
      await insertVenue(server.database, { ...venue, name: `${word} distant`, latitude: 65 });
      for (let number = 1; number <= nearbyCount; number++) {
        await insertVenue(server.database, {
          ...venue,
          name: `${word} ${number}`,
          latitude: 60 + number / 1000,
        });
      }

      const names = await listNearbyNames({ latitude: 60, longitude: 10, text: word });

      expect(names).toHaveLength(30);
      expect(names.at(-1)).toBe(expectedLastName);
    },
  );

  it('works without a position', async () => {
    expect(await listNearbyNames({ text: 'dozza' })).toEqual(['Centro Sportivo La Dozza']);
  });
});

describe('recent venues', () => {
  it('lists each venue once, last used first', async () => {
    const { host, match: firstMatch } = await createTestMatch(server);
    const { match: secondMatch } = await createTestMatch(server, { host });
    await createTestMatch(server, { host, venueId: firstMatch.venue.id });

    expect((await getSuggestions(host)).recent).toEqual([firstMatch.venue, secondMatch.venue]);
  });

  it('includes the venue of a match that the user joined', async () => {
    const { match, players } = await createTestMatch(server, { participantCount: 2 });

    expect((await getSuggestions(players[0])).recent).toEqual([match.venue]);
  });

  it('does not repeat a recent venue as a nearby one', async () => {
    const { host, match } = await createTestMatch(server);

    expect((await getSuggestions(host, BOLOGNA)).nearby).not.toContainEqual(match.venue);
  });
});

describe('a typed venue', () => {
  it('is recent for its creator', async () => {
    const { creator, venue } = await createTypedVenue('Cortile di Anna');

    expect((await getSuggestions(creator)).recent).toEqual([venue]);
  });

  it.each([BOLOGNA, { text: 'giardino' }])(
    'of a private match is hidden from the search %j',
    async (params) => {
      const { creator, venue } = await createTypedVenue('Giardino di Marco');
      await createTestMatch(server, { host: creator, venueId: venue.id, visibility: 'private' });

      expect(await listNearbyNames(params)).not.toContain(venue.name);
    },
  );

  it('of a public match is listed for strangers', async () => {
    const { creator, venue } = await createTypedVenue('Oratorio San Luca');
    await createTestMatch(server, { host: creator, venueId: venue.id, visibility: 'public' });

    expect(await listNearbyNames({ ...BOLOGNA, sport: 'handball' })).toContain(venue.name);
  });

  it('that two hosts entered is listed once', async () => {
    for (const name of ['Campo Salesiani', 'campo salesiani']) {
      const { creator, venue } = await createTypedVenue(name);
      await createTestMatch(server, { host: creator, venueId: venue.id, visibility: 'public' });
    }

    expect(await listNearbyNames({ text: 'salesiani' })).toHaveLength(1);
  });

  it('that 30 hosts entered does not displace the other pitches', async () => {
    const pin = { latitude: 44.42, longitude: 11.42 };
    const pitchNames = await listNearbyNames(pin);
    for (let hostIndex = 0; hostIndex < 30; hostIndex++) {
      const host = await createTestUser(server);
      const { data: venue } = await host.api.post(
        '/venues',
        buildVenueRequest({ name: 'Campo Farneto', pin }),
      );
      await createTestMatch(server, { host, venueId: venue.id, visibility: 'public' });
    }

    expect((await listNearbyNames(pin)).slice(0, 3)).toEqual(['Campo Farneto', pitchNames[0], pitchNames[1]]);
  });

  it.each([
    { kind: 'public', options: {}, isListed: true },
    { kind: 'draft', options: { isDraft: true }, isListed: false },
    { kind: 'private', options: { visibility: 'private' }, isListed: false },
  ])('of a $kind tournament is listed for strangers: $isListed', async ({ kind, options, isListed }) => {
    const { creator, venue } = await createTypedVenue(`Arena ${kind}`);
    await createTestTournament(server, { ...options, organizer: creator, venueId: venue.id });

    expect((await listNearbyNames(BOLOGNA)).includes(venue.name)).toBe(isListed);
  });
});
