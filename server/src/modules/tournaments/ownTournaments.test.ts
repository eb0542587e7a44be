import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('tournaments on Home', () => {
  it('include one whose code the user entered', async () => {
    const { tournament } = await createTestTournament(server, { visibility: 'private' });
    const follower = await createTestUser(server);

    await follower.api.post('/invite-redemptions', tournament.invite);

    expect((await follower.api.get('/home')).data.tournaments).toMatchObject([{ id: tournament.id }]);
  });

  it('count pending registrations for an organizer', async () => {
    const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 2 });
    await createTestRegistration(server, tournament);

    expect((await organizer.api.get('/home')).data.tournaments).toMatchObject([
      { approvedTeamCount: 2, pendingRegistrationCount: 1 },
    ]);
  });

  it.each([
    { isPublished: true, ownStanding: { rank: 1, points: 3, groupLabel: null } },
    { isPublished: false, ownStanding: null },
  ])(
    'give ownStanding $ownStanding when isPublished is $isPublished',
    async ({ isPublished, ownStanding }) => {
      const drawn = await createDrawnTournament(server, {
        registeredTeamCount: 1,
        namedTeamCount: 1,
        isPublished,
      });
      await drawn.playFixtures();

      const response = await drawn.registeredTeams[0].captain.api.get('/home');

      expect(response.data.tournaments).toMatchObject([{ ownStanding }]);
    },
  );

  it('give no ownStanding before the team has played', async () => {
    const drawn = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 1,
      isPublished: true,
    });

    const response = await drawn.registeredTeams[0].captain.api.get('/home');

    expect(response.data.tournaments).toMatchObject([{ ownStanding: null }]);
  });

  it('name the group of ownStanding if there are several', async () => {
    const drawn = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 3,
      groupSize: 2,
      isPublished: true,
    });
    await drawn.playFixtures();

    const response = await drawn.registeredTeams[0].captain.api.get('/home');

    expect(response.data.tournaments).toMatchObject([{ ownStanding: { rank: 1, groupLabel: 'A' } }]);
  });
});

describe('GET /me/tournaments', () => {
  it('pages through active tournaments soonest first, then closed ones', async () => {
    const organizer = await createTestUser(server);
    const cancelled = await createTestTournament(server, { organizer, name: 'Cancelled' });
    await organizer.api.post(`/tournaments/${cancelled.tournament.id}/cancellation`);
    await createTestTournament(server, { organizer, name: 'Later', startDate: '2098-01-01' });
    await createTestTournament(server, { organizer, name: 'Sooner', startDate: '2097-01-01' });

    const firstPage = (await organizer.api.get('/me/tournaments?limit=1')).data;
    const secondPage = (await organizer.api.get(`/me/tournaments?cursor=${firstPage.nextCursor}`)).data;

    expect([...firstPage.items, ...secondPage.items].map((item) => item.name)).toEqual([
      'Sooner',
      'Later',
      'Cancelled',
    ]);
  });
});
