import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestUser, type TestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addHours } from 'date-fns/addHours';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';

const server = await setUpTestServer();

async function enableFeed(user: TestUser) {
  return new URL((await user.api.put('/me/calendar-feed')).data.url).pathname;
}

/** Fetches the feed without a session, and parses it with an independent library. */
async function readEvents(user: TestUser) {
  const response = await server.api.get(await enableFeed(user));
  return new ICAL.Component(ICAL.parse(response.data)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, location, sequence, startDate, duration } = new ICAL.Event(component);
    return {
      uid,
      summary,
      location,
      sequence,
      startsAt: startDate.toJSDate().toISOString(),
      durationMinutes: duration.toSeconds() / 60,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

describe('GET /calendar/:token.ics', () => {
  it('lists only the matches of its owner', async () => {
    const { match, players } = await createTestMatch(server, { title: 'Giovedì ⚽', participantCount: 2 });
    await createTestMatch(server);

    expect(await readEvents(players[0])).toMatchObject([
      {
        summary: 'Giovedì ⚽',
        startsAt: match.startsAt,
        durationMinutes: 60,
        status: 'CONFIRMED',
        location: 'Campo dei Portici, Via del Pallone 5, Bologna',
      },
    ]);
  });

  it("lists only the fixtures of its owner's squad", async () => {
    const { registeredTeams } = await createScheduledTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 3,
    });

    expect(await readEvents(registeredTeams[0].members[0])).toHaveLength(3);
  });

  it('keeps a team name with markup and separators as text', async () => {
    const name = '<script>alert(1)</script>; "FC"';
    const { registeredTeams } = await createScheduledTournament(server, {
      format: 'knockout',
      registeredTeamCount: 1,
      teamNames: [name],
    });
    const [{ captain, team }] = registeredTeams;

    expect(await readEvents(captain)).toMatchObject([{ summary: `${team.name} – ${name}` }]);
  });

  it('updates a moved fixture under the same id', async () => {
    const { organizer, fixtures, registeredTeams } = await createScheduledTournament(server, {
      registeredTeamCount: 2,
    });
    const [before] = await readEvents(registeredTeams[0].captain);
    const startsAt = addHours(before.startsAt, 2).toISOString();

    await organizer.api.put(`/fixtures/${fixtures[0].id}/booking`, {
      booking: { startsAt, pitchNumber: 1, durationMinutes: 25 },
    });

    expect(await readEvents(registeredTeams[0].captain)).toEqual([
      { ...before, startsAt, sequence: before.sequence + 1 },
    ]);
  });

  it('marks a cancelled match under the same id', async () => {
    const { match, host } = await createTestMatch(server);
    const [{ uid }] = await readEvents(host);

    await host.api.post(`/matches/${match.id}/cancellation`);

    expect(await readEvents(host)).toMatchObject([
      { uid, status: 'CANCELLED', summary: 'Cancelled: Five-a-side' },
    ]);
  });

  it('marks the fixtures of a cancelled tournament as a later revision', async () => {
    const { tournament, organizer, registeredTeams } = await createScheduledTournament(server, {
      registeredTeamCount: 2,
    });
    const [{ sequence }] = await readEvents(registeredTeams[0].captain);

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect(await readEvents(registeredTeams[0].captain)).toMatchObject([
      { status: 'CANCELLED', sequence: sequence + 1 },
    ]);
  });

  it('is refused while its owner is suspended', async () => {
    const user = await createTestUser(server);
    const path = await enableFeed(user);

    await runModerationCommand(server.context, ['suspend', user.id]);

    expect((await server.api.get(path)).status).toBe(404);
  });

  it("uses its owner's language", async () => {
    const { host } = await createTestMatch(server, {
      host: await createTestUser(server, { language: 'it' }),
    });

    expect(await readEvents(host)).toMatchObject([{ summary: 'Calcio a 5' }]);
  });
});

describe('/me/calendar-feed', () => {
  it('is off by default', async () => {
    const user = await createTestUser(server);

    expect((await user.api.get('/me/calendar-feed')).data).toEqual({ url: null });
  });

  it('keeps its address when it is enabled twice', async () => {
    const user = await createTestUser(server);

    expect(await enableFeed(user)).toBe(await enableFeed(user));
  });

  it('never reopens a revoked address', async () => {
    const user = await createTestUser(server);
    const revokedPath = await enableFeed(user);

    await user.api.delete('/me/calendar-feed');
    const newPath = await enableFeed(user);

    expect((await server.api.get(revokedPath)).status).toBe(404);
    expect((await server.api.get(newPath)).status).toBe(200);
  });
});
