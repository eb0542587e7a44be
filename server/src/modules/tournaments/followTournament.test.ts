import { buildTournamentRequest, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function createFollowedTournament() {
  const { tournament, organizer } = await createTestTournament(server);
  const follower = await createTestUser(server);
  const path = `/tournaments/${tournament.id}`;
  await follower.api.put(`${path}/following`, { isFollowing: true });
  return { tournament, organizer, follower, path };
}

it('lists a followed tournament on Home', async () => {
  const { tournament, follower } = await createFollowedTournament();

  expect((await follower.api.get('/home')).data.tournaments).toMatchObject([{ id: tournament.id }]);
});

it('removes an unfollowed tournament from Home', async () => {
  const { follower, path } = await createFollowedTournament();

  await follower.api.put(`${path}/following`, { isFollowing: false });

  expect((await follower.api.get('/home')).data.tournaments).toEqual([]);
});

it('reports isFollowing for the follower only', async () => {
  const { follower, path } = await createFollowedTournament();
  const viewer = await createTestUser(server);

  expect((await follower.api.get(`${path}/following`)).data).toEqual({ isFollowing: true });
  expect((await viewer.api.get(`${path}/following`)).data).toEqual({ isFollowing: false });
});

it("ends a follower's access when the tournament turns private and its code is replaced", async () => {
  const { organizer, follower, path } = await createFollowedTournament();

  await organizer.api.put(path, await buildTournamentRequest(server, { visibility: 'private' }));
  await organizer.api.post(`${path}/invite-code`);

  expect((await follower.api.get(path)).status).toBe(404);
});
