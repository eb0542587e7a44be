import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { startServerOnDatabase } from '@cinque/dev/testing/testServer';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it, onTestFinished } from 'vitest';

import { sendDueMatchReminders } from './matchReminders';

const server = await setUpTestServer();

/** Runs the job `minuteOffset` minutes after the kick-off of `match`. */
function runJobAt(match, minuteOffset: number) {
  server.clock.setTime(addMinutes(match.startsAt, minuteOffset));
  return sendDueMatchReminders(server.context);
}

function countNotifications(type, users) {
  return Promise.all(users.map(async (user) => (await listNotificationsOfType(server, user, type)).length));
}

describe('kick-off reminder', () => {
  const countReminders = (...users) => countNotifications('match_kick_off_reminder', users);

  it.each([
    { minuteOffset: -121, expectedCount: 0 },
    { minuteOffset: -120, expectedCount: 1 },
    { minuteOffset: -1, expectedCount: 1 },
    { minuteOffset: 0, expectedCount: 0 },
  ])('sends each player $expectedCount at minute $minuteOffset', async ({ minuteOffset, expectedCount }) => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await runJobAt(match, minuteOffset);

    expect(await countReminders(host, players[0])).toEqual([expectedCount, expectedCount]);
  });

  it('is not repeated by a later run', async () => {
    const { match, host } = await createTestMatch(server);

    await runJobAt(match, -120);
    await runJobAt(match, -119);

    expect(await countReminders(host)).toEqual([1]);
  });

  it('is sent once when two servers run the job together', async () => {
    const secondServer = await startServerOnDatabase(new URL(server.config.DATABASE_URL).pathname.slice(1));
    onTestFinished(secondServer.close);
    const { match, host } = await createTestMatch(server);
    secondServer.clock.setTime(addMinutes(match.startsAt, -60));

    await Promise.all([runJobAt(match, -60), sendDueMatchReminders(secondServer.context)]);

    expect(await countReminders(host)).toEqual([1]);
  });

  it('is sent again for the new time of a moved match', async () => {
    const { match, host } = await createTestMatch(server);
    await runJobAt(match, -60);
    const startsAt = addMinutes(match.startsAt, 24 * 60).toISOString();
    await host.api.put(`/matches/${match.id}`, { ...match, venueId: match.venue.id, startsAt });

    await runJobAt({ startsAt }, -60);

    expect(await countReminders(host)).toEqual([2]);
  });

  it('is not sent for a cancelled match', async () => {
    const { match, host } = await createTestMatch(server);
    await host.api.post(`/matches/${match.id}/cancellation`);

    await runJobAt(match, -60);

    expect(await countReminders(host)).toEqual([0]);
  });

  it('is not sent for a match created an hour before kick-off', async () => {
    const { match, host } = await createTestMatch(server, {
      startsAt: addMinutes(server.clock.now(), 60).toISOString(),
    });

    await runJobAt(match, -59);

    expect(await countReminders(host)).toEqual([0]);
  });
});

describe('score reminder', () => {
  const countReminders = (...users) => countNotifications('match_score_reminder', users);

  it('is not sent until 15 minutes after the scheduled end', async () => {
    const { match, host } = await createTestMatch(server, { durationMinutes: 60 });

    await runJobAt(match, 74);

    expect(await countReminders(host)).toEqual([0]);
  });

  it('is sent once, to the host only', async () => {
    const { match, host, players } = await createTestMatch(server, {
      durationMinutes: 60,
      participantCount: 2,
    });

    await runJobAt(match, 75);
    await runJobAt(match, 76);

    expect(await countReminders(host, players[0])).toEqual([1, 0]);
  });

  it('is not sent when the score is already entered', async () => {
    const { match, host } = await createTestMatch(server, { durationMinutes: 60 });
    server.clock.setTime(addMinutes(match.startsAt, 60));
    await host.api.put(`/matches/${match.id}/score`, { scoreA: 3, scoreB: 2, noShowIds: [] });

    await runJobAt(match, 75);

    expect(await countReminders(host)).toEqual([0]);
  });
});
