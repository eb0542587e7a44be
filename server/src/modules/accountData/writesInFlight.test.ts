import { buildMatchRequest, createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestImage } from '@cinque/dev/testing/factories/media';
import { buildRatingsRequest, createFinishedMatch } from '@cinque/dev/testing/factories/ratings';
import { buildTeamRequest, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { buildTournamentRequest } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { joinMatch } from '../matches/joinMatch';
import { createMatch } from '../matches/matchService';
import { uploadMedia } from '../media/uploadMedia';
import { submitRatings } from '../ratings/ratingService';
import { requestToJoin } from '../teams/joinRequests';
import { createTeam } from '../teams/teamService';
import { createTournament } from '../tournaments/createTournament';
import { getUserRow } from '../users/userQueries';
import { saveProfile } from '../users/userService';
import { createVenue } from '../venues/createVenue';

const server = await setUpTestServer();
const { context } = server;

const WRITES = {
  createMatch: async (userId) => createMatch(context, { ...(await buildMatchRequest(server)), userId }),
  createTeam: (userId) => createTeam(context, { ...buildTeamRequest(), userId }),
  createTournament: async (userId) =>
    createTournament(context, { ...(await buildTournamentRequest(server)), userId }),
  createVenue: (userId) => createVenue(context, { ...buildVenueRequest(), userId }),
  async joinMatch(userId) {
    const { match } = await createTestMatch(server, { visibility: 'public' });
    return joinMatch(context, { userId, matchId: match.id });
  },
  async requestToJoin(userId) {
    const { team } = await createTestTeam(server);
    return requestToJoin(context, { userId, teamId: team.id });
  },
  async uploadMedia(userId) {
    const upload = await createTestImage().png().toBuffer();
    return uploadMedia(context, { userId, purpose: 'document', upload });
  },
};

describe('a request that was authenticated before the deletion', () => {
  it.each(Object.entries(WRITES))('is rejected by %s', async (_name, runWrite) => {
    const user = await createTestUser(server);
    await user.api.delete('/me');

    await expect(runWrite(user.id)).rejects.toThrow('is deleted');
  });

  it('is rejected by submitRatings', async () => {
    const { match, host, players } = await createFinishedMatch(server);
    await host.api.delete('/me');

    const request = {
      ...buildRatingsRequest(players),
      matchType: 'match',
      matchId: match.id,
      userId: host.id,
    };

    await expect(submitRatings(context, request)).rejects.toThrow('is deleted');
  });

  it('cannot restore the profile', async () => {
    const { id: userId, api, displayName, sports, level } = await createTestUser(server);
    await api.delete('/me');

    await expect(saveProfile(context, { userId, displayName, sports, level })).rejects.toThrow('is deleted');
    expect((await getUserRow(server.database, userId)).displayName).toBe('');
  });
});

it('accepts only one of a concurrent deletion and tournament creation', async () => {
  const { api } = await createTestUser(server);
  const request = await buildTournamentRequest(server);

  const responses = await Promise.all([api.post('/tournaments', request), api.delete('/me')]);

  expect(responses.map(({ status }) => status)).toBeOneOf([
    [201, 409],
    [401, 204],
  ]);
});
