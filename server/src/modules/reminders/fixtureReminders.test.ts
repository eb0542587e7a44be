import { randomUUID } from 'node:crypto';

import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

import { sendDueFixtureReminders } from './fixtureReminders';

const server = await setUpTestServer();

/** Creates a one-day round robin whose first kick-off is at 10:00. */
async function setUpTournament(registeredTeamCount = 2) {
  const created = await createScheduledTournament(server, { registeredTeamCount });
  const listReminders = ({ captain }) =>
    listNotificationsOfType(server, captain, 'fixture_kick_off_reminder');
  return {
    ...created,
    listReminders,
    countReminders: () =>
      Promise.all(created.registeredTeams.map(async (team) => (await listReminders(team)).length)),
    runJobAt(minuteOffset: number) {
      server.clock.setTime(addMinutes(created.fixtures[0].startsAt, minuteOffset));
      return sendDueFixtureReminders(server.context);
    },
  };
}

describe('fixture reminder', () => {
  it.each([
    { minuteOffset: -121, expectedCount: 0 },
    { minuteOffset: -120, expectedCount: 1 },
    { minuteOffset: 0, expectedCount: 0 },
  ])('sends each squad $expectedCount at minute $minuteOffset', async ({ minuteOffset, expectedCount }) => {
    const { runJobAt, countReminders } = await setUpTournament();

    await runJobAt(minuteOffset);

    expect(await countReminders()).toEqual([expectedCount, expectedCount]);
  });

  it("names the teams, and the kick-off in the venue's time zone", async () => {
    const { runJobAt, listReminders, registeredTeams } = await setUpTournament();

    await runJobAt(-120);

    expect(await listReminders(registeredTeams[0])).toMatchObject([
      { body: expect.stringMatching(/^You’re playing soon: .+ v .+\n.+, 10:00 · /) },
    ]);
  });

  it('is sent once to a squad that has several fixtures on one day', async () => {
    const { runJobAt, countReminders } = await setUpTournament(3);

    await runJobAt(-120);
    await runJobAt(-1);

    expect(await countReminders()).toEqual([1, 1, 1]);
  });

  it('is not sent to a squad whose first fixture of the day has started', async () => {
    const { runJobAt, countReminders } = await setUpTournament(3);

    await runJobAt(1);

    expect((await countReminders()).toSorted()).toEqual([0, 0, 1]);
  });

  it('is sent once by concurrent runs', async () => {
    const { runJobAt, countReminders } = await setUpTournament();

    await Promise.all([runJobAt(-60), runJobAt(-60)]);

    expect(await countReminders()).toEqual([1, 1]);
  });

  it('is not repeated after a delay', async () => {
    const { runJobAt, countReminders, organizer, tournament } = await setUpTournament();
    await runJobAt(-60);
    await organizer.api.post(`/tournaments/${tournament.id}/delays`, {
      idempotencyKey: randomUUID(),
      minutes: 15,
    });

    await runJobAt(5);

    expect(await countReminders()).toEqual([1, 1]);
  });

  it('is sent again for a fixture that moved to the next day', async () => {
    const { runJobAt, countReminders, organizer, fixtures } = await setUpTournament();
    await runJobAt(-60);
    const booking = { ...fixtures[0], startsAt: addMinutes(fixtures[0].startsAt, 24 * 60).toISOString() };
    await organizer.api.put(`/fixtures/${fixtures[0].id}/booking`, { booking, isClashAccepted: false });

    await runJobAt(23 * 60);

    expect(await countReminders()).toEqual([2, 2]);
  });

  it('is not sent for a cancelled tournament', async () => {
    const { runJobAt, countReminders, organizer, tournament } = await setUpTournament();
    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    await runJobAt(-60);

    expect(await countReminders()).toEqual([0, 0]);
  });
});
