import { randomUUID } from 'node:crypto';

import { type MatchDetail, TEAM_COLORS } from '@cinque/core';
import { closeDueVotes } from '@cinque/server/modules/mvp/closeVotes';

import { drawCrest } from '../../pictures/emblems';
import { uploadPicture } from '../../pictures/uploadPicture';
import { CITY_IDS } from '../../seed/demoCities';
import type { TestServer } from '../testServer';
import { sendTestMessage } from './chat';
import { buildResultRequest, createDrawnTournament } from './competition';
import { createTestPhoto } from './galleries';
import { createTestMatch } from './matches';
import { createTestMedia } from './media';
import { createTestInvitations, registerTestDevice } from './notifications';
import { createFinishedMatch, ratePlayers } from './ratings';
import { signInAsIdentity } from './socialSignIn';
import { createTestTeam } from './teams';
import { createTestTournament } from './tournaments';
import type { TestUser } from './users';
import { buildVenueRequest } from './venues';

interface Players {
  user: TestUser;
  /** Plays with, rates, invites, reports and blocks `user`, and receives their pushes. */
  opponent: TestUser;
}

interface UserHistory extends Players {
  pastMatch: MatchDetail;
  pastTournamentId: string;
}

/** Creates a user who has used every feature, so that every column referencing `users` holds their id. It advances the clock. */
export async function createUserWithHistory(
  server: TestServer,
  displayName = 'Zeno Quagliarella',
): Promise<UserHistory> {
  const { tournament, organizer, registeredTeams, listFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    isOfficial: true,
    registeredTeamCount: 2,
  });
  const [captain, opponent] = registeredTeams.map((team) => team.captain);
  const [final] = await listFixtures();
  if (captain === undefined || opponent === undefined || final === undefined) {
    throw new Error(`tournament ${tournament.id} lacks two teams or a final`);
  }
  const user = { ...captain, displayName };
  const players = { user, opponent };
  await setUpAccount(server, players);

  const path = `/tournaments/${tournament.id}`;
  await organizer.api.get(`${path}/players/${user.id}/documents`);
  await organizer.api.put(`/fixtures/${final.id}/result`, {
    ...buildResultRequest(final, [2, 1]),
    scorers: [{ userId: user.id, side: 'A', goalCount: 2 }],
  });
  await organizer.api.post(`${path}/closure`, { shouldVoidUnplayed: false });
  await opponent.api.post(`${path}/mvp/votes`, { candidateId: user.id });
  const pastMatch = await playPastMatch(server, players);
  server.clock.advanceBy({ days: 8 });
  await closeDueVotes(server.context);

  await planMatches(server, players);
  await organizeTeamAndTournament(server, players);
  await exchangeReportsAndBlocks(players);
  return { ...players, pastMatch, pastTournamentId: tournament.id };
}

async function setUpAccount(server: TestServer, { user, opponent }: Players): Promise<void> {
  await user.api.put('/me/profile', {
    displayName: user.displayName,
    sports: user.sports,
    level: 4,
    homeCityId: CITY_IDS.bologna,
    photoKey: await createTestMedia(server, user, 'profile_photo'),
  });
  await signInAsIdentity(server, 'apple', { verifiedEmail: user.email, refreshToken: randomUUID() });
  await registerTestDevice(user);
  await registerTestDevice(opponent);
  await user.api.put('/me/push-preferences', { tournament: false });
  await user.api.put('/me/calendar-feed');
  await user.api.post('/venues', buildVenueRequest({ name: `Cortile di ${user.displayName}` }));
  await server.api.post('/auth/email/start', { email: user.email });
}

async function playPastMatch(server: TestServer, { user, opponent }: Players): Promise<MatchDetail> {
  const { match } = await createFinishedMatch(server, { host: user, players: [opponent], costCents: 6000 });
  await user.api.put(`/matches/${match.id}/payments/${match.participants[0]?.id}`, { hasPaid: true });
  await ratePlayers(user, match, [opponent], { stars: 5, comment: `Well played, from ${user.displayName}` });
  await ratePlayers(opponent, match, [user], {
    stars: 4,
    comment: `${user.displayName} never stops running`,
  });

  await sendTestMessage(server, {
    threadId: match.id,
    sender: user,
    imageKey: await createTestMedia(server, user, 'chat_image'),
  });
  await user.api.put(`/threads/${match.id}/mute`, { isMuted: true });
  await createTestPhoto(server, user, { ownerType: 'match', ownerId: match.id });
  return match;
}

async function planMatches(server: TestServer, { user, opponent }: Players): Promise<void> {
  const { match } = await createTestMatch(server, {
    host: user,
    title: 'Thursday five',
    repeatsWeekly: true,
    participantCount: 2,
  });
  await createTestInvitations(server, match, [opponent]);
  await user.api.post(`/matches/${match.id}/guests`, { name: 'Pietro', idempotencyKey: randomUUID() });

  await createTestMatch(server, { capacity: 2, players: [opponent, user] });
  await createTestInvitations(server, (await createTestMatch(server, { host: opponent })).match, [user]);
}

async function organizeTeamAndTournament(server: TestServer, { user, opponent }: Players): Promise<void> {
  await createTestTeam(server, {
    captain: user,
    name: 'Borgo City',
    members: [opponent],
    crestKey: await uploadPicture(
      server.context,
      user.id,
      'crest',
      drawCrest(TEAM_COLORS.blue, TEAM_COLORS.white),
    ),
  });
  const { team } = await createTestTeam(server, { captain: opponent });
  await user.api.post(`/teams/${team.id}/join-requests`);

  const { tournament, registeredTeams } = await createTestTournament(server, {
    organizer: user,
    coOrganizers: [opponent],
    isOfficial: true,
    registeredTeamCount: 1,
  });
  await user.api.get(`/tournaments/${tournament.id}/players/${registeredTeams[0]?.captain.id}/documents`);
  await user.api.put(`/tournaments/${tournament.id}/rulebook`, {
    key: await createTestMedia(server, user, 'rulebook'),
    fileName: `Rules by ${user.displayName}.pdf`,
  });
}

async function exchangeReportsAndBlocks({ user, opponent }: Players): Promise<void> {
  for (const [reporter, target] of [
    [user, opponent],
    [opponent, user],
  ] as const) {
    const note = `${target.displayName} insulted me. ${reporter.displayName}`;
    await reporter.api.post('/reports', { targetType: 'user', targetId: target.id, reason: 'other', note });
    await reporter.api.put(`/me/blocks/${target.id}`);
  }
}
