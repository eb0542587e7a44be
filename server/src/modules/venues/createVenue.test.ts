import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const user = await createTestUser(server);

function postVenue(overrides) {
  return user.api.post('/venues', buildVenueRequest(overrides));
}

describe('POST /venues', () => {
  it.each(['name', 'address'])('rejects an abusive %s', async (field) => {
    const response = await postVenue({ [field]: 'Sieg Heil 1' });

    expect(response.data.details.issues).toEqual([{ path: field, message: 'TEXT_ABUSIVE' }]);
  });

  it('places a venue without a pin at its city, marked approximate', async () => {
    const { data } = await postVenue({ cityId: CITY_IDS.london });

    expect(data).toMatchObject({
      cityName: 'London',
      latitude: expect.closeTo(51.51, 1),
      timeZone: 'Europe/London',
      isApproximate: true,
    });
  });

  it('takes the coordinates and time zone of the pin', async () => {
    const pin = { latitude: 40.78, longitude: -73.96 };

    const { data } = await postVenue({ cityId: CITY_IDS.newYork, pin });

    expect(data).toMatchObject({ ...pin, timeZone: 'America/New_York', isApproximate: false });
  });

  it.each(['⚽⚽', "L'Arena: <b>5\\5</b> & co"])('stores the name %j as typed', async (name) => {
    expect(await postVenue({ name })).toMatchObject({ status: 201, data: { name } });
  });

  it('creates one venue for concurrent retries', async () => {
    const request = buildVenueRequest();

    const [first, second] = await Promise.all([postVenue(request), postVenue(request)]);

    expect(second).toMatchObject({ status: 201, data: { id: first.data.id } });
  });

  it('saves the edits of a repeated request to the first venue', async () => {
    const request = buildVenueRequest();
    const { id } = (await postVenue(request)).data;

    const response = await postVenue({ ...request, name: 'Oratorio', cityId: CITY_IDS.modena });

    expect(response.data).toMatchObject({ id, name: 'Oratorio', cityName: 'Modena' });
  });

  it('does not change a venue that a match uses', async () => {
    const request = buildVenueRequest();
    const { data: venue } = await postVenue(request);
    await createTestMatch(server, { venueId: venue.id });

    expect((await postVenue({ ...request, cityId: CITY_IDS.modena })).data).toEqual(venue);
  });

  it('rejects a pin far from the city', async () => {
    const response = await postVenue({ pin: { latitude: 41.89, longitude: 12.51 } });

    expect(response.data).toMatchObject({
      code: 'PIN_FAR_FROM_CITY',
      details: { field: 'pin', cityName: 'Bologna' },
    });
  });

  it('rejects an unknown city', async () => {
    expect(await postVenue({ cityId: 1 })).toMatchObject({ status: 404, data: { code: 'CITY_NOT_FOUND' } });
  });

  it.each([{ name: '  ' }, { cityId: null }, { cityId: 2 ** 40 }])('rejects %j', async (overrides) => {
    expect(await postVenue(overrides)).toMatchObject({ status: 400, data: { code: 'VALIDATION_FAILED' } });
  });
});
