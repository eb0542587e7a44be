import { addPlanarOffset } from '@cinque/core';
import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { beforeEach, describe, expect, it } from 'vitest';

import { importPitches } from './importPitches';

const server = await setUpTestServer();
const { database } = server;
const MODENA = { latitude: 44.6478, longitude: 10.9254 };
const LONDON = { latitude: 51.5085, longitude: -0.1257 };

beforeEach(async () => {
  await database.deleteFrom('venues').execute();
});

function buildRecord({ origin = MODENA, northKm = 0, ...facts } = {}) {
  return { sports: ['soccer'], ...addPlanarOffset(origin, { eastKm: 0, northKm }), ...facts };
}

function importRecords(...records) {
  return database
    .transaction()
    .execute((transaction) => importPitches(transaction, records.map(buildRecord)));
}

function listVenues() {
  return database.selectFrom('venues').selectAll().orderBy('latitude').execute();
}

describe('a record', () => {
  it('becomes a venue with a city and a time zone', async () => {
    await importRecords({ osmId: 'way/1', name: 'RIVERSIDE ARENA', origin: LONDON, sports: ['futsal'] });

    expect(await listVenues()).toMatchObject([
      {
        name: 'Riverside Arena',
        cityName: 'London',
        timeZone: 'Europe/London',
        source: 'osm',
        sports: ['five_a_side'],
      },
    ]);
  });

  it.each([
    [{ address: 'Via Emilia 5' }, 'Campo da calcio, Via Emilia 5'],
    [{ northKm: -1.5, sports: ['futsal'] }, 'Campo da calcetto, 1,5 km a sud di Modena'],
    [{ origin: LONDON, northKm: 2, sports: ['basketball'] }, 'Basketball court, 2 km north of London'],
    [{ name: 'Campo 3' }, 'Campo da calcio, Modena'],
  ])('%j is labelled %j', async (record, name) => {
    await importRecords(record);

    expect(await listVenues()).toMatchObject([{ name }]);
  });

  it.each([{ sports: ['tennis'] }, { access: 'private' }, { leisure: 'park' }])(
    '%j is skipped',
    async (record) => {
      expect(await importRecords(record)).toMatchObject({ addedCount: 0, skippedCount: 1 });
    },
  );

  it('is read whatever the case and spacing of its tags', async () => {
    expect(await importRecords({ leisure: 'Sports_Centre ', sports: [' SOCCER'] })).toMatchObject({
      addedCount: 1,
    });
  });

  it('without a sport or a pitch nearby is not listed', async () => {
    expect(await importRecords({ name: 'Muscle Gym', sports: [] })).toMatchObject({ addedCount: 0 });
  });
});

describe('a sports centre', () => {
  it('appears once, with the sports of its pitches', async () => {
    await importRecords(
      { northKm: 0.08, sports: ['futsal'] },
      { northKm: -0.08, name: 'Campo 2', sports: ['basketball'] },
      { northKm: 0, name: 'Centro Sportivo Aurora', sports: [] },
      { northKm: 0.3, name: 'AURORA CAMPO 4', sports: ['volleyball'] },
    );

    expect(await listVenues()).toMatchObject([
      { name: 'Centro Sportivo Aurora', sports: ['five_a_side', 'basketball', 'volleyball'] },
    ]);
  });

  it('stays apart from a neighbour with another name', async () => {
    await importRecords({ name: 'Aurora' }, { name: 'Olimpia', northKm: 0.1 });

    expect(await listVenues()).toHaveLength(2);
  });

  it('stays apart from a distant one with the same name', async () => {
    await importRecords({ name: 'Aurora' }, { name: 'Aurora', northKm: 3 });

    expect(await listVenues()).toHaveLength(2);
  });
});

describe('a repeated import', () => {
  const records = [
    { osmId: 'way/1' },
    { northKm: 0.14, sports: ['basketball'] },
    { northKm: 0.2 },
    { northKm: 2, name: 'Aurora' },
    { northKm: 2.3, name: 'Aurora' },
    { northKm: 2.35 },
  ];

  it('changes nothing', async () => {
    await importRecords(...records);
    const venuesAfterFirstImport = await listVenues();

    await importRecords(...records);

    expect(await listVenues()).toEqual(venuesAfterFirstImport);
  });

  it('adds no duplicate when it runs concurrently', async () => {
    await Promise.all([importRecords(...records), importRecords(...records)]);

    expect(await listVenues()).toHaveLength(4);
  });

  it('renames the venue of an OpenStreetMap id in place', async () => {
    await importRecords({ osmId: 'way/1', name: 'Aurora' });
    const [{ id }] = await listVenues();

    await importRecords({ osmId: 'way/1', name: 'Olimpia', northKm: 1 });

    expect(await listVenues()).toMatchObject([{ id, name: 'Olimpia' }]);
  });

  it('replaces a label with a real name', async () => {
    await importRecords({});

    await importRecords({ name: 'Aurora', northKm: 0.05 });

    expect(await listVenues()).toMatchObject([{ name: 'Aurora', isNameGenerated: false }]);
  });
});

it('leaves a typed venue at the same point unchanged', async () => {
  const user = await createTestUser(server);
  await user.api.post('/venues', buildVenueRequest({ name: 'Aurora', cityId: CITY_IDS.modena, pin: MODENA }));
  const [typedVenue] = await listVenues();

  await importRecords({ name: 'Aurora' });

  expect(await listVenues()).toContainEqual(typedVenue);
});
