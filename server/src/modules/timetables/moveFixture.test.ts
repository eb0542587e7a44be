import { bookingSchema, type Fixture, isTeamFixture } from '@cinque/core';
import { buildResultRequest } from '@cinque/dev/testing/factories/competition';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { buildLeagueSettings, createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import type { TestTournamentOptions } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function setUpLeague(options: TestTournamentOptions = { namedTeamCount: 4 }) {
  const league = await createScheduledTournament(server, options, buildLeagueSettings);
  const { api } = league.organizer;
  return {
    ...league,
    moveFixture: (fixture: Fixture, changes: Partial<Fixture> | null, isClashAccepted = false) =>
      api.put(`/fixtures/${fixture.id}/booking`, {
        booking: changes && bookingSchema.parse({ ...fixture, ...changes }),
        isClashAccepted,
      }),
    enterResult: (fixture: Fixture) =>
      api.put(`/fixtures/${fixture.id}/result`, buildResultRequest(fixture, [1, 0])),
  };
}

describe('PUT /fixtures/:id/booking', () => {
  it('lets week 2 be played while a week-1 match is postponed past it', async () => {
    const { fixtures, moveFixture, enterResult, listFixtures } = await setUpLeague();
    const startsAt = addDays(fixtures[2].startsAt, 3).toISOString();
    await moveFixture(fixtures[0], { startsAt });

    await enterResult(fixtures[2]);

    const [postponed, , weekTwo] = await listFixtures();
    expect(postponed).toMatchObject({ round: 1, status: 'pending', startsAt });
    expect(weekTwo).toMatchObject({ round: 2, status: 'played', startsAt: fixtures[2].startsAt });
  });

  it('postpones a fixture without a date', async () => {
    const { fixtures, moveFixture } = await setUpLeague();

    const response = await moveFixture(fixtures[0], null);

    expect(response.data.fixtures).toMatchObject([{ id: fixtures[0].id, startsAt: null, pitchNumber: null }]);
  });

  it('refuses a clash, and names the other fixture', async () => {
    const { fixtures, moveFixture } = await setUpLeague();

    const response = await moveFixture(fixtures[0], { pitchNumber: 2 });

    expect(response.data).toMatchObject({
      code: 'FIXTURE_CLASH',
      details: { clashes: [{ kind: 'pitch', fixtureId: fixtures[1].id }] },
    });
  });

  it('stores a clash that the organizer accepts', async () => {
    const { fixtures, moveFixture } = await setUpLeague();

    expect((await moveFixture(fixtures[0], { pitchNumber: 2 }, true)).data.fixtures).toMatchObject([
      { pitchNumber: 2 },
    ]);
  });

  it('gives a free pitch to one of two simultaneous moves', async () => {
    const { fixtures, moveFixture } = await setUpLeague();

    const responses = await Promise.all(
      fixtures.slice(0, 2).map((fixture) => moveFixture(fixture, { pitchNumber: 3 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses to move a played fixture', async () => {
    const { fixtures, moveFixture, enterResult } = await setUpLeague();
    await enterResult(fixtures[0]);

    expect((await moveFixture(fixtures[0], null)).data.code).toBe('FIXTURE_NOT_MOVABLE');
  });

  it('causes no conflict for a result that was entered before the move', async () => {
    const { fixtures, moveFixture, enterResult } = await setUpLeague();
    await moveFixture(fixtures[0], { pitchNumber: 3 });

    expect((await enterResult(fixtures[0])).status).toBe(200);
  });

  it.each([
    ['fixture_moved', { pitchNumber: 3 }],
    ['fixture_postponed', null],
  ] as const)('sends %s once, to the two squads only', async (type, changes) => {
    const { fixtures, moveFixture, registeredTeams } = await setUpLeague({ registeredTeamCount: 3 });

    await moveFixture(fixtures[0], changes);
    await moveFixture(fixtures[0], changes);

    for (const { registrationId, captain } of registeredTeams) {
      const expectedCount = isTeamFixture(fixtures[0], registrationId) ? 1 : 0;
      expect(await listNotificationsOfType(server, captain, type)).toHaveLength(expectedCount);
    }
  });
});
