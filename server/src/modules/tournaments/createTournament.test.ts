import { randomUUID } from 'node:crypto';

import { buildTournamentRequest } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /tournaments', () => {
  it('creates a draft with a code and the caller as its organizer', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/tournaments', await buildTournamentRequest(server));

    expect(response).toMatchObject({
      status: 201,
      data: {
        status: 'draft',
        organizers: [{ id: user.id }],
        invite: { code: expect.stringMatching(/^[A-Z2-9]{6}$/) },
      },
    });
  });

  it('returns the first tournament for a repeated idempotencyKey', async () => {
    const user = await createTestUser(server);
    const request = await buildTournamentRequest(server);

    await Promise.all([user.api.post('/tournaments', request), user.api.post('/tournaments', request)]);

    expect((await user.api.get('/me/tournaments')).data.items).toHaveLength(1);
  });

  it('saves the edits of a repeated request to the first tournament', async () => {
    const user = await createTestUser(server);
    const request = await buildTournamentRequest(server);
    const { id } = (await user.api.post('/tournaments', request)).data;
    const edits = { name: 'Coppa del Reno', format: 'knockout' };

    const response = await user.api.post('/tournaments', { ...request, ...edits });

    expect(response.data).toMatchObject({ id, ...edits });
  });

  it.each([
    [{ name: '  ' }, 'VALIDATION_FAILED', 'name'],
    [{ maxTeams: 65 }, 'VALIDATION_FAILED', 'maxTeams'],
    [{ startDate: '2030-02-30' }, 'VALIDATION_FAILED', 'startDate'],
    [{ startDate: '2020-01-01' }, 'START_DATE_IN_PAST', 'startDate'],
    [{ endDate: '2020-01-01' }, 'END_BEFORE_START', 'endDate'],
    [{ registrationDeadline: '2020-01-01T10:00:00Z' }, 'DEADLINE_IN_PAST', 'registrationDeadline'],
    [{ registrationDeadline: '2099-01-01T10:00:00Z' }, 'DEADLINE_AFTER_START', 'registrationDeadline'],
    [{ format: 'mixed', groupSize: null }, 'FORMAT_GROUP_SETTINGS_MISSING', 'groupSize'],
    [{ format: 'mixed', groupSize: 4, advancePerGroup: 5 }, 'FORMAT_TOO_MANY_ADVANCE', 'advancePerGroup'],
    [{ venueId: randomUUID() }, 'VENUE_NOT_FOUND', 'venueId'],
  ])('rejects %o with %s', async (overrides, code, field) => {
    const user = await createTestUser(server);

    const response = await user.api.post('/tournaments', {
      ...(await buildTournamentRequest(server)),
      ...overrides,
    });

    expect(response.data).toMatchObject({ code, details: { field } });
  });

  it("reads today in the venue's time zone", async () => {
    server.clock.setTime('2030-06-02T03:00:00Z');
    const user = await createTestUser(server);
    const venue = await createTestVenue(server, { timeZone: 'America/Los_Angeles' });
    const overrides = {
      venueId: venue.id,
      startDate: '2030-06-01',
      registrationDeadline: '2030-06-02T04:00:00Z',
    };

    const response = await user.api.post('/tournaments', await buildTournamentRequest(server, overrides));

    expect(response.status).toBe(201);
  });
});
