import { sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildProductionEnvironment, startProductionProcess } from '@cinque/dev/testing/productionProcess';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { startSmtpServer } from '@cinque/dev/testing/smtpServer';
import {
  collectEvents,
  connectSocket,
  flushEvents,
  subscribeToRoom,
  waitForDisconnect,
} from '@cinque/dev/testing/sockets';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { afterAll, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const smtpServer = await startSmtpServer();
const otherProcess = await startProductionProcess(buildProductionEnvironment(server, smtpServer.url));
afterAll(() => Promise.all([otherProcess.stop(), smtpServer.close()]));

describe('a socket on another process', () => {
  it('receives a chat message', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    const events = collectEvents(await connectSocket(otherProcess, players[0]), 'message.new');

    const message = await sendTestMessage(server, { threadId: match.id, sender: host });

    await expect.poll(() => events.at(-1)).toMatchObject({ id: message.id, text: message.text });
  });

  // The table of 64 teams exceeds the 8,000 bytes of a NOTIFY payload, so it takes the adapter's other path.
  it.each([4, 64])('receives the standings of %i teams after a result', async (namedTeamCount) => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, {
      namedTeamCount,
      groupSize: 4,
      isPublished: true,
    });
    const viewer = await createTestUser(server);
    const { socket } = await subscribeToRoom(otherProcess, viewer, { topic: 'standing', id: tournament.id });
    const events = collectEvents(socket, 'standing.updated');

    await organizer.api.put(`/fixtures/${fixtures[0].id}/result`, buildResultRequest(fixtures[0], [2, 1]));

    const { data: expected } = await viewer.api.get(`/tournaments/${tournament.id}/standings`);
    await expect.poll(() => events.at(-1)).toEqual(expected);
  });

  it('is disconnected by sign-out, and its token is refused there', async () => {
    const user = await createTestUser(server);
    const disconnection = waitForDisconnect(await connectSocket(otherProcess, user));

    await user.api.delete('/auth/session');

    expect(await disconnection).toBe('io server disconnect');
    expect((await createApiClient(otherProcess.url, user.token).get('/me')).status).toBe(401);
  });

  it('receives nothing from a private match after its user is removed', async () => {
    const player = await createTestUser(server);
    const { match, host } = await createTestMatch(server, { visibility: 'private', players: [player] });
    const { socket, reply } = await subscribeToRoom(otherProcess, player, { topic: 'match', id: match.id });
    await flushEvents(server, player, socket);
    const matchEvents = collectEvents(socket, 'match.updated');
    const messageEvents = collectEvents(socket, 'message.new');

    await host.api.delete(`/matches/${match.id}/participants/${match.participants[1].id}`);
    await host.api.put(`/matches/${match.id}/cost`, { costCents: 6000 });
    await sendTestMessage(server, { threadId: match.id, sender: host });
    await flushEvents(server, player, socket);

    expect(reply.ok).toBe(true);
    expect([...matchEvents, ...messageEvents]).toEqual([]);
  });
});
