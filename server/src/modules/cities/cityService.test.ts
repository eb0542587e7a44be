import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { STARTER_PITCHES } from '../../../data/starterPitches';
import { loadBundledPlaces } from '../pitches/loadBundledPlaces';

// This is the only test file that loads every city.
const server = await setUpTestServer();
await sql`TRUNCATE cities, city_names CASCADE`.execute(server.database);
await loadBundledPlaces(server.database);
const userWithoutProfile = await createTestUser(server, { displayName: '' });

async function searchCities(text, countryCode) {
  const { data } = await userWithoutProfile.api.get('/cities', { params: { text, countryCode } });
  return data.cities.map((city) => `${city.name}, ${city.countryCode}`);
}

describe('GET /cities', () => {
  it.each([
    ['Bologna', 'Bologna, IT'],
    ['  BOLOG', 'Bologna, IT'],
    ['Roma', 'Roma, IT'],
    ['Rome', 'Roma, IT'],
    ['Milano', 'Milano, IT'],
    ['forli', 'Forlì, IT'],
    ['Forlì', 'Forlì, IT'],
    ['munchen', 'Munich, DE'],
    ['Parma', 'Parma, IT'],
    ['l’aquila', "L'Aquila, IT"],
    ['Reggio Emilia', "Reggio nell'Emilia, IT"],
    ['Москва', 'Moscow, RU'],
    ['40121 Bologna (BO)', 'Bologna, IT'],
    ['Bologna, Italia', 'Bologna, IT'],
    ['London, Canada', 'London, CA'],
    ['Parma, Ohio', 'Parma, US'],
  ])('ranks the intended city first for %j', async (text, expectedCity) => {
    expect((await searchCities(text))[0]).toBe(expectedCity);
  });

  it('does not offer Perm for Parma, even in Russia', async () => {
    expect(await searchCities('Parma', 'RU')).not.toContain('Perm, RU');
  });

  it('names the country in each language', async () => {
    const { data } = await userWithoutProfile.api.get('/cities', { params: { text: 'Bologna' } });

    expect(data.cities[0].countryNames).toEqual({ en: 'Italy', it: 'Italia' });
  });

  it.each(['GB', 'US'])('prefers the country %s', async (countryCode) => {
    expect((await searchCities('Birmingham', countryCode))[0]).toBe(`Birmingham, ${countryCode}`);
  });

  it('lists a city once although several of its names match', async () => {
    expect((await searchCities('Bolo', 'IT')).filter((city) => city === 'Bologna, IT')).toHaveLength(1);
  });

  it.each(['', 'b', '%%', '__', '\u0000', 'Xqzzyville'])('finds nothing for %j', async (text) => {
    expect(await searchCities(text)).toEqual([]);
  });

  it('needs a session', async () => {
    expect((await server.api.get('/cities?text=Roma')).status).toBe(401);
  });
});

describe('GET /cities/enclosing', () => {
  it.each([
    [{ latitude: 44.5224, longitude: 11.2729 }, 'Bologna'],
    [{ latitude: 44.476, longitude: 11.275 }, 'Casalecchio di Reno'],
    [{ latitude: 41.907, longitude: 12.46 }, 'Roma'],
  ])('places %j in %s', async (params, expectedName) => {
    const { data } = await userWithoutProfile.api.get('/cities/enclosing', { params });

    expect(data.city.name).toBe(expectedName);
  });

  it('finds no city in the ocean', async () => {
    const { data } = await userWithoutProfile.api.get('/cities/enclosing?latitude=30&longitude=-40');

    expect(data).toEqual({ city: null });
  });
});

it('places every starter pitch in Bologna', async () => {
  const venues = await server.database.selectFrom('venues').select('cityName').execute();

  expect(venues).toEqual(STARTER_PITCHES.map(() => ({ cityName: 'Bologna' })));
});
