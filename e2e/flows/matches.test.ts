import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a match at the last pitch takes three taps from Home', async ({ server, openPhone }) => {
  const { match, host } = await createTestMatch(server);
  const { page } = await openPhone({ user: host });

  await pressButton(page, 'Create');
  await pressButton(page, /^Match /);
  await pressButton(page, 'Create match');

  await expect(getText(page, 'Invite code')).toBeVisible();
  const { upcomingMatches } = (await host.api.get('/home')).data;
  expect(upcomingMatches).toMatchObject([{ venue: match.venue }, { venue: match.venue }]);
});

test('a removed player loses the open screen of a private match', async ({ server, openPhone }) => {
  const player = await createTestUser(server);
  const { match, host } = await createTestMatch(server, { visibility: 'private', players: [player] });
  const { page } = await openPhone({ user: player, path: `/matches/${match.id}` });
  await expect(getText(page, match.invite.code)).toBeVisible();

  await host.api.delete(`/matches/${match.id}/participants/${match.participants[1].id}`);

  await expect(getText(page, /^This match is private/)).toBeVisible();
  await expect(getText(page, match.invite.code)).toBeHidden();
});
