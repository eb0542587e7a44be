import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenueAt } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addDays } from 'date-fns/addDays';
import { fromZonedTime } from 'date-fns-tz';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const viewer = await createTestUser(server);

// Each test searches its own area, so it does not see the events of the others.
const center = { latitude: 44.5, longitude: 0 };
beforeEach(() => {
  center.longitude += 2;
});

async function createMatch({ eastKm = 0, northKm = 0, ...options } = {}) {
  return createTestMatch(server, {
    ...options,
    venueId: await createTestVenueAt(server, { eastKm, northKm }, center),
  });
}

async function createTournament({ northKm = 0, ...options } = {}) {
  return createTestTournament(server, {
    ...options,
    venueId: await createTestVenueAt(server, { northKm }, center),
  });
}

function requestPage(params) {
  return viewer.api.get('/discover', { params: { ...center, ...params } });
}

async function listEvents(params) {
  return (await requestPage(params)).data.items;
}

async function listTitles(params) {
  return (await listEvents(params)).map((event) => event.title);
}

function getInstantInDays(dayCount) {
  return addDays(server.clock.now(), dayCount).toISOString();
}

describe('radius', () => {
  it.each([
    ['north', 0, 1],
    ['west', -1, 0],
    ['south-east', Math.SQRT1_2, -Math.SQRT1_2],
  ])('ends at 10 km to the %s by default', async (_direction, east, north) => {
    await createMatch({ title: 'Inside', eastKm: 9.99 * east, northKm: 9.99 * north });
    await createMatch({ title: 'Outside', eastKm: 10.01 * east, northKm: 10.01 * north });

    expect(await listTitles()).toEqual(['Inside']);
  });

  it.each([1, 50])('of %d km applies to tournaments', async (radiusKm) => {
    await createTournament({ name: 'Inside', northKm: radiusKm - 0.001 });
    await createTournament({ name: 'Outside', northKm: radiusKm + 0.001 });

    expect(await listTitles({ radiusKm })).toEqual(['Inside']);
  });

  it('reaches across the antimeridian', async () => {
    const venueId = await createTestVenueAt(server, {}, { latitude: -16.8, longitude: -179.99 });
    await createTestMatch(server, { title: 'Taveuni', venueId });

    expect(await listTitles({ latitude: -16.8, longitude: 179.99 })).toEqual(['Taveuni']);
  });
});

describe('a match', () => {
  it('is listed with its distance and open spots, and without its code or players', async () => {
    const { match } = await createMatch({ northKm: 2.4, capacity: 10, participantCount: 3 });
    const { id, title, sport, level, startsAt, venue } = match;

    expect(await listEvents()).toEqual([
      {
        type: 'match',
        id,
        title,
        sport,
        level,
        startsAt,
        venue,
        distanceKm: expect.closeTo(2.4),
        openSpotCount: 7,
      },
    ]);
  });

  it('is listed when full', async () => {
    await createMatch({ capacity: 2, participantCount: 2 });

    expect(await listEvents()).toMatchObject([{ openSpotCount: 0 }]);
  });

  it('is not listed when private, even for its host', async () => {
    await createMatch({ host: viewer, visibility: 'private' });

    expect(await listEvents()).toEqual([]);
  });

  it('is not listed when cancelled', async () => {
    const { match, host } = await createMatch();

    await host.api.post(`/matches/${match.id}/cancellation`, {});

    expect(await listEvents()).toEqual([]);
  });

  it('is not listed after kick-off', async () => {
    const { match } = await createMatch();

    server.clock.setTime(match.startsAt);

    expect(await listEvents()).toEqual([]);
  });
});

describe('a tournament', () => {
  it('counts only its approved teams', async () => {
    const { tournament } = await createTournament({ namedTeamCount: 3, maxTeams: 12 });
    await createTestRegistration(server, tournament);

    expect(await listEvents()).toMatchObject([{ type: 'tournament', approvedTeamCount: 3, maxTeams: 12 }]);
  });

  it.each([true, false])('is listed with isOfficial %s', async (isOfficial) => {
    await createTournament({ isOfficial });

    expect(await listEvents()).toMatchObject([{ isOfficial }]);
  });

  it('is listed while running, without its fixtures', async () => {
    const { tournament, organizer } = await createTournament({ namedTeamCount: 4 });

    await organizer.api.post(`/tournaments/${tournament.id}/draw`, {});

    expect(await listEvents()).toMatchObject([{ id: tournament.id, status: 'running' }]);
  });

  it.each([{ isDraft: true }, { visibility: 'private' }])('is not listed with %j', async (options) => {
    await createTournament({ ...options, organizer: viewer });

    expect(await listEvents()).toEqual([]);
  });

  it('is not listed when cancelled', async () => {
    const { tournament, organizer } = await createTournament();

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect(await listEvents()).toEqual([]);
  });

  it.each([
    [0, 1],
    [2, 0],
  ])(
    'at %d minutes after 23:59 on its last day, at the venue, gives %d events',
    async (minutes, eventCount) => {
      const { tournament } = await createTournament();

      server.clock.setTime(fromZonedTime(`${tournament.endDate}T23:59`, tournament.venue.timeZone));
      server.clock.advanceBy({ minutes });

      expect(await listEvents()).toHaveLength(eventCount);
    },
  );
});

describe('filters', () => {
  it('keep the events of one sport', async () => {
    await createMatch({ title: 'Hoops', sport: 'basketball' });
    await createMatch({ sport: 'five_a_side' });
    await createTournament({ sport: 'five_a_side' });

    expect(await listTitles({ sport: 'basketball' })).toEqual(['Hoops']);
  });

  it('include both ends of the level range', async () => {
    await Promise.all([1, 2, 3, 4, 5].map((level) => createMatch({ level, northKm: level })));

    const events = await listEvents({ minLevel: 2, maxLevel: 4, order: 'nearest' });

    expect(events.map((event) => event.level)).toEqual([2, 3, 4]);
  });

  it('pass a tournament without a level', async () => {
    await createTournament({ name: 'Open to all', level: null });

    expect(await listTitles({ minLevel: 5 })).toEqual(['Open to all']);
  });

  it.each([
    { radiusKm: 0.5 },
    { radiusKm: 51 },
    { minLevel: 4, maxLevel: 2 },
    { sport: 'chess' },
    { latitude: undefined },
    { longitude: 181 },
    { cursor: 'AAAA' },
  ])('reject %o', async (params) => {
    expect(await requestPage(params)).toMatchObject({ status: 400, data: { code: 'VALIDATION_FAILED' } });
  });
});

describe('order', () => {
  it.each([
    ['soonest', ['Far', 'Cup', 'Near']],
    ['nearest', ['Near', 'Cup', 'Far']],
  ])('%s interleaves matches and tournaments', async (order, expectedTitles) => {
    await createMatch({ title: 'Near', northKm: 1, startsAt: getInstantInDays(12) });
    await createMatch({ title: 'Far', northKm: 8, startsAt: getInstantInDays(1) });
    await createTournament({ name: 'Cup', northKm: 4 });

    expect(await listTitles({ order })).toEqual(expectedTitles);
  });

  it.each(['soonest', 'nearest'])('%s pages through tied events without a gap or repeat', async (order) => {
    const startsAt = getInstantInDays(1);
    await Promise.all(
      [1, 2, 3].flatMap(() => [createMatch({ startsAt, northKm: 3 }), createTournament({ northKm: 3 })]),
    );

    const pagedEvents = [];
    let cursor;
    do {
      const { data } = await requestPage({ order, limit: 2, cursor });
      pagedEvents.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor !== null);

    expect(pagedEvents).toHaveLength(6);
    expect(pagedEvents).toEqual(await listEvents({ order }));
  });
});
