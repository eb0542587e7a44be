import { getMatchEnd } from '@cinque/core';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { startServerOnDatabase, type TestServer } from '@cinque/dev/testing/testServer';
import { continueDueSeries } from '@cinque/server/modules/matches/weeklySeries';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

// Rome moved from UTC+1 to UTC+2 on 29 March 2026, between these two Thursdays at 21:00.
const FIRST_START = '2026-03-26T20:00:00.000Z';
const SECOND_START = '2026-04-02T19:00:00.000Z';

async function continueSeriesOnTwoServers(server: TestServer) {
  const secondServer = await startServerOnDatabase(new URL(server.config.DATABASE_URL).pathname.slice(1));
  try {
    secondServer.clock.setTime(server.clock.now());
    await Promise.all([continueDueSeries(server.context), continueDueSeries(secondServer.context)]);
  } finally {
    await secondServer.close();
  }
}

test('journey: weekly game', async ({ server, openPhone }) => {
  server.clock.setTime('2026-03-23T10:00:00Z');
  const host = await createTestUser(server, { level: 5 });
  const lastFriend = await createTestUser(server, { displayName: 'Zoe Ultima' });
  const { match, players } = await createTestMatch(server, {
    host,
    title: 'Thursday five',
    startsAt: FIRST_START,
    visibility: 'private',
    repeatsWeekly: true,
    participantCount: 13,
  });
  const matchPath = `/matches/${match.id}`;
  const invitePath = `/join/${match.invite.code}`;
  const { page: hostPage } = await openPhone({ user: host, path: matchPath, time: server.clock.now() });
  const { page: friendPage } = await openPhone({
    user: lastFriend,
    path: invitePath,
    time: server.clock.now(),
  });
  const lineUp = hostPage.getByRole('group', { name: 'Line-up' });

  await test.step('the 14th friend queues behind three others', async () => {
    await pressButton(friendPage, 'Join waiting list');
    await expect(getText(friendPage, 'Waiting · 4th')).toBeVisible();
  });

  await test.step('two leave and the first two in line are promoted', async () => {
    await Promise.all(players.slice(7, 9).map((player) => player.api.delete(`${matchPath}/participants/me`)));
    for (const { displayName } of players.slice(9, 11)) {
      await expect(lineUp.getByRole('button', { name: displayName })).toBeVisible();
    }
    await expect(getText(friendPage, 'Waiting · 2nd')).toBeVisible();
  });

  await test.step('the queue empties and a guest takes a late vacancy', async () => {
    await pressButton(friendPage, 'Leave waiting list');
    await pressButton(friendPage.getByRole('dialog'), 'Leave waiting list');
    await expect(getText(friendPage, 'Match full')).toBeVisible();
    await players[11].api.delete(`${matchPath}/participants/me`);
    await players[6].api.delete(`${matchPath}/participants/me`);

    await pressButton(hostPage, /^Add a guest/);
    await getField(hostPage, "Guest's name").fill('Zio Franco');
    await pressButton(hostPage, 'Add guest');
    await expect(lineUp.getByRole('img', { name: 'Zio Franco' })).toBeVisible();
  });

  await test.step('balancing separates the two strongest players', async () => {
    const { displayName, sports, api } = players[1];
    await api.put('/me/profile', { displayName, sports, level: 5 });
    const strongWhites = lineUp.getByRole('button', {
      name: new RegExp(`^(${host.displayName}|${displayName}), Whites$`),
    });
    await expect(strongWhites).toHaveCount(2);
    await pressButton(hostPage, 'Balance sides');
    await expect(strongWhites).toHaveCount(1);
  });

  await test.step('two servers create one match for next week, at the same local time', async () => {
    server.clock.setTime(getMatchEnd(match));
    await continueSeriesOnTwoServers(server);
    expect((await host.api.get('/home')).data.upcomingMatches).toMatchObject([{ startsAt: SECOND_START }]);
  });

  await test.step('the host enters the score, one tap from Home', async () => {
    await hostPage.clock.setSystemTime(server.clock.now());
    await hostPage.goto('/');
    await pressButton(hostPage, /^How did it end/);
    await getField(hostPage, 'Whites').fill('6');
    await getField(hostPage, 'Bibs').fill('4');
    await pressButton(hostPage, 'Finish match');
    await expect(getText(hostPage, '6 – 4')).toBeVisible();
  });

  await test.step("the same link joins next week's match in one tap", async () => {
    await friendPage.goto(invitePath);
    await expect(getText(friendPage, /^Thu 2 Apr, 21:00–22:00/)).toBeVisible();
    await pressButton(friendPage, "I'm in");
    await expect(getText(friendPage, "You're in")).toBeVisible();
  });
});
