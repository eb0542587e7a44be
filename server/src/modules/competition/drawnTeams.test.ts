import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import {
  createReplacementRegistration,
  createTestRegistration,
  createTestTournament,
} from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** A group of A, B and C in which A has beaten B 2-1. */
async function createStartedGroup(options = {}) {
  const drawn = await createDrawnTournament(server, { teamNames: [...'ABC'], ...options });
  const { organizer, getTeamId } = drawn;
  const path = `/tournaments/${drawn.tournament.id}`;
  await drawn.playFixture('A', 'B', [2, 1]);
  return {
    ...drawn,
    withdrawTeam: (name: string, body: object) =>
      organizer.api.post(`${path}/withdrawals`, { teamId: getTeamId(name), ...body }),
    replaceTeam: (name: string, replacement: object) =>
      organizer.api.post(`${path}/replacements`, { teamId: getTeamId(name), replacement }),
    getTableRows: async () => (await organizer.api.get(`${path}/standings`)).data.groups[0].rows,
  };
}

/** The group is finished, and A and B are confirmed for the final. */
async function createConfirmedFinal() {
  const group = await createStartedGroup({ format: 'mixed' });
  await group.playFixtures();
  await group.organizer.api.put(`/tournaments/${group.tournament.id}/qualifiers`, {
    teamIds: [...'AB'].map(group.getTeamId),
  });
  return group;
}

describe('POST /tournaments/:id/withdrawals', () => {
  it('keeps played results and forfeits the rest in forfeit mode', async () => {
    const { withdrawTeam, getTableRows, getTeamId } = await createStartedGroup();

    await withdrawTeam('A', { mode: 'forfeit' });

    expect(await getTableRows()).toMatchObject([
      { teamId: getTeamId('C'), points: 3, goalsFor: 3 },
      { teamId: getTeamId('B'), lost: 1 },
      { teamId: getTeamId('A'), played: 2 },
    ]);
  });

  it('asks before void mode clears a played result', async () => {
    const { withdrawTeam, getFixture } = await createStartedGroup();

    const response = await withdrawTeam('A', { mode: 'void' });

    expect(response.data.details).toEqual({ fixtureIds: [(await getFixture('A', 'B')).id] });
  });

  it('removes all fixtures of the team from the table in void mode', async () => {
    const { withdrawTeam, getFixture, getTableRows } = await createStartedGroup();

    await withdrawTeam('A', { mode: 'void', clearedFixtureIds: [(await getFixture('A', 'B')).id] });

    expect((await getTableRows()).map((row) => row.played)).toEqual([0, 0, 0]);
  });

  it('succeeds without a write when it is repeated', async () => {
    const { withdrawTeam } = await createStartedGroup();
    const { version } = (await withdrawTeam('A', { mode: 'forfeit' })).data;

    expect(await withdrawTeam('A', { mode: 'forfeit' })).toMatchObject({ status: 200, data: { version } });
  });

  it('blocks a result for a fixture that it settled', async () => {
    const { organizer, withdrawTeam, getFixture } = await createStartedGroup();
    await withdrawTeam('A', { mode: 'forfeit' });
    const fixture = await getFixture('A', 'C');

    const response = await organizer.api.put(
      `/fixtures/${fixture.id}/result`,
      buildResultRequest(fixture, [1, 1]),
    );

    expect(response.data.code).toBe('FIXTURE_SETTLED_AUTOMATICALLY');
  });

  it('forfeits the knockout fixture of a qualifier in either mode', async () => {
    const { withdrawTeam, getFixture } = await createConfirmedFinal();

    await withdrawTeam('A', { mode: 'void' });

    expect(await getFixture('A', 'B')).toMatchObject({
      stage: 'knockout',
      status: 'forfeit',
      scoreA: 0,
      scoreB: 3,
    });
  });

  it('refuses a team that did not qualify', async () => {
    const { withdrawTeam } = await createConfirmedFinal();

    expect((await withdrawTeam('C', { mode: 'void' })).data.code).toBe('TEAM_ALREADY_ELIMINATED');
  });

  it('refuses a team that lost its knockout fixture', async () => {
    const { withdrawTeam, playFixture } = await createConfirmedFinal();
    await playFixture('A', 'B', [1, 0]);

    expect((await withdrawTeam('B', { mode: 'forfeit' })).data.code).toBe('TEAM_ALREADY_ELIMINATED');
  });
});

describe('POST /tournaments/:id/replacements', () => {
  it('lets a team that registers after the draw take over the results of a name-only team', async () => {
    const { replaceTeam, getTableRows, ...drawn } = await createStartedGroup();
    const { registrationId } = await createReplacementRegistration(server, drawn);

    const response = await replaceTeam('A', { registrationId });

    expect(response.data.teams).toMatchObject([
      { id: registrationId, seed: 1, status: 'approved' },
      { name: 'B' },
      { name: 'C' },
    ]);
    expect((await getTableRows())[0]).toMatchObject({ teamId: registrationId, points: 3 });
  });

  it('links the notification of a replaced squad to its team', async () => {
    const { replaceTeam, ...drawn } = await createStartedGroup();
    const { registrationId, team, captain } = await createReplacementRegistration(server, drawn);
    await replaceTeam('A', { registrationId });

    await drawn.organizer.api.post(`/tournaments/${drawn.tournament.id}/replacements`, {
      teamId: registrationId,
      replacement: { name: 'Reserves' },
    });

    const { data } = await captain.api.get('/notifications', { params: { language: 'en' } });
    expect(data.items[0]).toMatchObject({ type: 'registration_withdrawn', route: `/teams/${team.id}` });
  });

  it('reopens the fixtures that a withdrawal had settled', async () => {
    const { withdrawTeam, replaceTeam, listFixtures } = await createStartedGroup();
    await withdrawTeam('A', { mode: 'forfeit' });

    await replaceTeam('A', { name: 'Reserves' });

    expect((await listFixtures()).map(({ status }) => status).sort()).toEqual([
      'pending',
      'pending',
      'played',
    ]);
  });

  it('keeps the knockout results of the replaced team', async () => {
    const { replaceTeam, playFixtures, listFixtures } = await createConfirmedFinal();
    await playFixtures();

    const { teams } = (await replaceTeam('A', { name: 'Reserves' })).data;

    expect((await listFixtures()).at(-1)).toMatchObject({ teamAId: teams[0].id, status: 'played' });
  });

  it('refuses the name of another team', async () => {
    const { replaceTeam } = await createStartedGroup();

    expect((await replaceTeam('A', { name: ' b ' })).data.code).toBe('NAMED_TEAM_DUPLICATE');
  });

  it('refuses a replacement that is already in the draw', async () => {
    const { replaceTeam, getTeamId } = await createStartedGroup();

    expect((await replaceTeam('A', { registrationId: getTeamId('B') })).data.code).toBe('TEAM_LIST_OUTDATED');
  });

  it('refuses a registration of another tournament', async () => {
    const { replaceTeam } = await createStartedGroup();
    const { registrationId } = await createTestRegistration(
      server,
      (await createTestTournament(server)).tournament,
    );

    expect((await replaceTeam('A', { registrationId })).data.code).toBe('REGISTRATION_NOT_FOUND');
  });

  it('refuses a team that was already replaced', async () => {
    const { replaceTeam } = await createStartedGroup();
    await replaceTeam('A', { name: 'Reserves' });

    expect((await replaceTeam('A', { name: 'Veterans' })).data.code).toBe('TEAM_NOT_IN_DRAW');
  });
});
