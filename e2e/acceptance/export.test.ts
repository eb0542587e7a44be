import { json } from 'node:stream/consumers';

import { createFinishedMatch, ratePlayers } from '@cinque/dev/testing/factories/ratings';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('acceptance 11: Export my data shares a JSON file with profile, teams and ratings', async ({
  server,
  openPhone,
}) => {
  const { match, host, players } = await createFinishedMatch(server);
  await createTestTeam(server, { captain: host, name: 'Real Pratello' });
  await ratePlayers(players[0], match, [host], { stars: 5 });
  await ratePlayers(host, match, [players[1]], { stars: 3 });
  const { page } = await openPhone({ user: host, path: '/settings' });

  await pressButton(page, /^Export my data/);

  const shareSheet = page.getByRole('dialog', { name: 'Share' });
  await expect(getText(shareSheet, /^cinque-data-.+\.json$/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(shareSheet, 'Save')]);
  expect(await json(await download.createReadStream())).toMatchObject({
    profile: { displayName: host.displayName, email: host.email },
    teams: [{ name: 'Real Pratello', isCaptain: true }],
    ratingsGiven: [{ playerName: players[1].displayName, stars: 3 }],
    ratingsReceived: [{ stars: 5 }],
  });
});
