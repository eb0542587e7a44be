import { DEMO_USER_INDEXES, getDemoEmail } from '@cinque/dev/seed/demoAccounts';

import { createSession, generateEmail } from './renderApp';

/** Returns a session for each kind of user, and the ids and codes of demo records by name. */
export async function loadDemoRecords() {
  const [host, organizer, captain] = await Promise.all(
    ['host', 'organizer', 'captain'].map((role) => createSession(getDemoEmail(DEMO_USER_INDEXES[role]))),
  );
  const newUser = await createSession(generateEmail());

  async function getTournamentId({ api }, name) {
    const { items } = await api.get('/me/tournaments', { params: { limit: 50 } });
    return items.find((tournament) => tournament.name === name).id;
  }
  const cupId = await getTournamentId(organizer, 'Coppa dei Portici');
  const officialId = await getTournamentId(organizer, 'Campionato San Luca');

  const hostHome = await host.api.get('/home');
  const [team] = await captain.api.get('/me/teams');
  const invite = await captain.api.get(`/teams/${team.id}/invite`);
  const nearby = await captain.api.get('/discover?latitude=44.49&longitude=11.34&radiusKm=50&limit=50');
  const cup = await captain.api.get(`/tournaments/${cupId}`);
  const cupTeam = cup.teams.find(({ name }) => name === team.name);
  const { fixtures } = await captain.api.get(`/tournaments/${cupId}/schedule`);
  const registrations = await organizer.api.get(`/tournaments/${officialId}/registrations`);

  return {
    sessions: {
      host: host.session,
      organizer: organizer.session,
      captain: captain.session,
      newUser: newUser.session,
      signedOut: null,
    },
    params: {
      cupId,
      officialId,
      inviteCode: invite.code,
      teamId: team.id,
      captainId: captain.session.userId,
      votingId: await getTournamentId(captain, 'Notturna del Pratello'),
      closedId: await getTournamentId(captain, 'Trofeo delle Due Torri'),
      openId: nearby.items.find(({ title }) => title === 'Trofeo Savena').id,
      matchId: hostHome.upcomingMatches.find(({ title }) => title === 'The weekly five').id,
      playedMatchId: hostHome.pastMatches.find(({ status }) => status === 'finished').id,
      fixtureId: fixtures.find(({ teamAId, teamBId }) => [teamAId, teamBId].includes(cupTeam.id)).id,
      registrationId: registrations.find(({ name }) => name === team.name).id,
    },
  };
}
