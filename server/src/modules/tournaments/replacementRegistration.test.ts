import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** A drawn tournament of name-only teams, at `maxTeams` and past its deadline, and a team outside it. */
async function createLateEntry() {
  const { tournament, organizer } = await createDrawnTournament(server, { maxTeams: 2, namedTeamCount: 2 });
  const { team, captain } = await createTestTeam(server, { memberCount: 2 });
  const path = `/tournaments/${tournament.id}`;
  server.clock.setTime(tournament.registrationDeadline);
  return {
    organizer,
    path,
    sendRegistration: () => captain.api.post(`${path}/registrations`, { teamId: team.id }),
  };
}

describe('a registration after the draw', () => {
  it('is rejected by default', async () => {
    const { sendRegistration } = await createLateEntry();

    expect(await sendRegistration()).toMatchObject({ status: 409, data: { code: 'TOURNAMENT_STARTED' } });
  });

  it('becomes pending once an organizer accepts replacements', async () => {
    const { organizer, path, sendRegistration } = await createLateEntry();
    await organizer.api.put(`${path}/replacement-registration`);

    expect((await sendRegistration()).data.tournament).toMatchObject({ pendingRegistrationCount: 1 });
  });

  it('cannot be approved as an additional team', async () => {
    const { organizer, path, sendRegistration } = await createLateEntry();
    await organizer.api.put(`${path}/replacement-registration`);
    const { registrationId } = (await sendRegistration()).data;

    const response = await organizer.api.post(`${path}/registrations/${registrationId}/approval`);

    expect(response.data.code).toBe('TOURNAMENT_STARTED');
  });

  it.each([
    ['replacements are closed', 'delete', '/replacement-registration', 'TOURNAMENT_STARTED'],
    ['the tournament is cancelled', 'post', '/cancellation', 'EVENT_CLOSED'],
  ])('is rejected again once %s', async (_change, method, subpath, expectedCode) => {
    const { organizer, path, sendRegistration } = await createLateEntry();
    await organizer.api.put(`${path}/replacement-registration`);

    await organizer.api.request({ method, url: `${path}${subpath}` });

    expect((await sendRegistration()).data.code).toBe(expectedCode);
  });

  it('is rejected for a team that withdrew', async () => {
    const { tournament, organizer, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 1,
    });
    const [{ team, captain, registrationId }] = registeredTeams;
    const path = `/tournaments/${tournament.id}`;
    await organizer.api.post(`${path}/withdrawals`, { teamId: registrationId, mode: 'void' });
    await organizer.api.put(`${path}/replacement-registration`);

    const response = await captain.api.post(`${path}/registrations`, { teamId: team.id });

    expect(response.data.code).toBe('REGISTRATION_NOT_ACTIVE');
  });

  it('is rejected again after a new draw', async () => {
    const { organizer, path, sendRegistration } = await createLateEntry();
    await organizer.api.put(`${path}/replacement-registration`);

    await organizer.api.delete(`${path}/draw`);
    await organizer.api.post(`${path}/draw`);

    expect((await sendRegistration()).data.code).toBe('TOURNAMENT_STARTED');
  });
});

describe('PUT /tournaments/:id/replacement-registration', () => {
  it('is rejected before the draw', async () => {
    const { tournament, organizer } = await createTestTournament(server);

    const response = await organizer.api.put(`/tournaments/${tournament.id}/replacement-registration`);

    expect(response.data.code).toBe('TOURNAMENT_NOT_STARTED');
  });
});
