import { randomUUID } from 'node:crypto';

import type { Fixture } from '@cinque/core';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import {
  buildLeagueSettings,
  buildOneDaySettings,
  createScheduledTournament,
} from '@cinque/dev/testing/factories/timetables';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatInTimeZone } from 'date-fns-tz';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function listDelays(before: Fixture[], after: Fixture[]) {
  return after.map((fixture, index) => differenceInMinutes(fixture.startsAt, before[index].startsAt));
}

describe('PUT /tournaments/:id/timetable', () => {
  it("reads times in the venue's time zone", async () => {
    const venue = await createTestVenue(server, { timeZone: 'America/New_York' });
    const { tournament, organizer } = await createDrawnTournament(server, {
      namedTeamCount: 4,
      venueId: venue.id,
    });

    const response = await organizer.api.put(
      `/tournaments/${tournament.id}/timetable`,
      buildLeagueSettings(tournament),
    );

    const kickOffs = response.data.fixtures.map(({ startsAt }) =>
      formatInTimeZone(startsAt, venue.timeZone, 'EEE HH:mm'),
    );
    expect(kickOffs).toEqual(Array(6).fill('Thu 21:00'));
  });

  it('stores 2,016 fixtures in distinct slots', async () => {
    const { fixtures } = await createScheduledTournament(server, { namedTeamCount: 64 });

    expect(new Set(fixtures.map(({ startsAt, pitchNumber }) => `${startsAt} ${pitchNumber}`)).size).toBe(
      2016,
    );
  });

  it('keeps the settings for the next edit', async () => {
    const { tournament, organizer } = await createScheduledTournament(server, { namedTeamCount: 2 });

    const response = await organizer.api.get(`/tournaments/${tournament.id}/timetable`);

    expect(response.data).toEqual({ settings: buildOneDaySettings(tournament) });
  });

  it('leaves the time of a played fixture', async () => {
    const { tournament, organizer, fixtures, playFixtures, listFixtures } = await createScheduledTournament(
      server,
      { namedTeamCount: 3 },
    );
    await playFixtures(1);

    await organizer.api.put(`/tournaments/${tournament.id}/timetable`, {
      ...buildOneDaySettings(tournament),
      firstKickOffTime: '11:30',
    });

    expect(listDelays(fixtures, await listFixtures())).toEqual([0, 60, 60]);
  });

  it('gives the slot of a void fixture to the next one', async () => {
    const { tournament, organizer, fixtures, listFixtures } = await createScheduledTournament(server, {
      namedTeamCount: 3,
    });
    await organizer.api.put(
      `/fixtures/${fixtures[0].id}/result`,
      buildResultRequest(fixtures[0], { status: 'void' }),
    );

    await organizer.api.put(`/tournaments/${tournament.id}/timetable`, buildOneDaySettings(tournament));

    expect((await listFixtures()).map(({ startsAt }) => startsAt)).toEqual([
      null,
      fixtures[0].startsAt,
      fixtures[1].startsAt,
    ]);
  });

  it.each([
    ['the kick-off of the fixtures in progress', 40, 30],
    ['the current time when play is late', 192, 195],
  ])('resumes a day that has begun from %s', async (_description, elapsedMinutes, expectedMinutes) => {
    const { tournament, organizer, fixtures, playFixtures } = await createScheduledTournament(server, {
      namedTeamCount: 8,
      groupSize: 4,
    });
    await playFixtures(2);
    server.clock.setTime(addMinutes(fixtures[0].startsAt, elapsedMinutes));

    const response = await organizer.api.put(`/tournaments/${tournament.id}/timetable`, {
      ...buildOneDaySettings(tournament),
      pitchCount: 3,
    });

    const offsets = response.data.fixtures.map(({ startsAt }) =>
      differenceInMinutes(startsAt, fixtures[0].startsAt),
    );
    expect(Math.min(...offsets)).toBe(expectedMinutes);
  });

  it('notifies the squads', async () => {
    const { registeredTeams } = await createScheduledTournament(server, { registeredTeamCount: 2 });

    expect(
      await listNotificationsOfType(server, registeredTeams[0].members[0], 'fixtures_scheduled'),
    ).toHaveLength(1);
  });

  it.each([
    ['startDate', '2020-01-01'],
    ['startDate', '2031-02-30'],
    ['firstKickOffTime', '25:00'],
    ['lastKickOffTime', '09:00'],
    ['pitchCount', 0],
  ])('names the field when %s is %s', async (field, value) => {
    const { tournament, organizer } = await createDrawnTournament(server, { namedTeamCount: 2 });

    const response = await organizer.api.put(`/tournaments/${tournament.id}/timetable`, {
      ...buildOneDaySettings(tournament),
      [field]: value,
    });

    expect(response).toMatchObject({ status: 400, data: { details: { field } } });
  });
});

describe('POST /tournaments/:id/delays', () => {
  it('delays only the unplayed fixtures', async () => {
    const { tournament, organizer, fixtures, playFixtures, listFixtures } = await createScheduledTournament(
      server,
      { namedTeamCount: 3 },
    );
    await playFixtures(1);

    await organizer.api.post(`/tournaments/${tournament.id}/delays`, {
      idempotencyKey: randomUUID(),
      minutes: 12,
    });

    expect(listDelays(fixtures, await listFixtures())).toEqual([0, 12, 12]);
  });

  it('applies a repeated request once', async () => {
    const { tournament, organizer, fixtures, listFixtures } = await createScheduledTournament(server, {
      namedTeamCount: 2,
    });
    const request = { idempotencyKey: randomUUID(), minutes: 10 };

    await Promise.all(
      [request, request].map((body) => organizer.api.post(`/tournaments/${tournament.id}/delays`, body)),
    );

    expect(listDelays(fixtures, await listFixtures())).toEqual([10]);
  });

  it('notifies only the squads that still play', async () => {
    const { tournament, organizer, registeredTeams, playFixtures } = await createScheduledTournament(server, {
      format: 'knockout',
      registeredTeamCount: 3,
    });
    await playFixtures(1);

    await organizer.api.post(`/tournaments/${tournament.id}/delays`, {
      idempotencyKey: randomUUID(),
      minutes: 10,
    });

    expect(
      await listNotificationsOfType(server, registeredTeams[1].captain, 'fixtures_delayed'),
    ).toHaveLength(1);
    expect(await listNotificationsOfType(server, registeredTeams[2].captain, 'fixtures_delayed')).toEqual([]);
  });

  it('refuses without a timetable', async () => {
    const { tournament, organizer } = await createDrawnTournament(server, { namedTeamCount: 2 });

    const response = await organizer.api.post(`/tournaments/${tournament.id}/delays`, {
      idempotencyKey: randomUUID(),
      minutes: 10,
    });

    expect(response.data.code).toBe('NO_REMAINING_FIXTURES');
  });
});

describe('timetable routes', () => {
  it('refuse a player', async () => {
    const { tournament, fixtures, registeredTeams } = await createScheduledTournament(server, {
      registeredTeamCount: 2,
    });
    const { api } = registeredTeams[0].captain;

    const responses = await Promise.all([
      api.get(`/tournaments/${tournament.id}/timetable`),
      api.put(`/tournaments/${tournament.id}/timetable`, buildOneDaySettings(tournament)),
      api.post(`/tournaments/${tournament.id}/delays`, { idempotencyKey: randomUUID(), minutes: 10 }),
      api.put(`/fixtures/${fixtures[0].id}/booking`, { booking: null }),
    ]);

    expect(responses.map(({ data }) => data.code)).toEqual(Array(4).fill('NOT_ORGANIZER'));
  });
});
