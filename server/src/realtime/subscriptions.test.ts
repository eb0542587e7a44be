import { acquireDatabaseLock } from '@cinque/dev/testing/databaseFaults';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import {
  collectEvents,
  connectSocket,
  flushEvents,
  subscribeToRoom,
  waitForDisconnect,
} from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

import { authenticateToken } from '../modules/auth/sessionService';

const server = await setUpTestServer();

async function subscribeToPrivateMatch(subscriber?) {
  const { match, host } = await createTestMatch(server, { visibility: 'private' });
  const user = subscriber ?? host;
  const room = { topic: 'match', id: match.id } as const;
  const { socket, reply } = await subscribeToRoom(server, user, room);
  const updates = collectEvents(socket, 'match.updated');

  async function emitUpdate() {
    server.context.realtime.emitToRoom(room, 'match.updated', match);
    await flushEvents(server, user, socket);
  }
  return { match, user, room, socket, reply, updates, emitUpdate };
}

/** Starts a subscription to a schedule, and pauses it after the access check and the read of the version. */
async function startPausedSubscription() {
  const { tournament, organizer } = await createDrawnTournament(server, {
    format: 'groups',
    namedTeamCount: 2,
  });
  const room = { topic: 'schedule', id: tournament.id } as const;
  const socket = await connectSocket(server, organizer);
  const events = collectEvents(socket, 'fixtures.changed');
  const lock = await acquireDatabaseLock(server, 'LOCK TABLE fixtures');
  const reply = socket.emitWithAck('room.subscribe', room);
  await lock.waitForBlockedQuery();

  async function publishVersion(version: number) {
    await server.database
      .updateTable('competitions')
      .set({ version })
      .where('tournamentId', '=', room.id)
      .execute();
    server.context.realtime.emitToRoom(room, 'fixtures.changed', { id: room.id, version, fixtures: [] });
    await flushEvents(server, organizer, socket);
  }
  async function resumeSubscription() {
    await lock.release();
    return reply;
  }
  return { room, events, publishVersion, resumeSubscription };
}

describe('room.subscribe', () => {
  it('answers with the current record', async () => {
    const { match, reply } = await subscribeToPrivateMatch();

    expect(reply).toEqual({ ok: true, data: match });
  });

  it('omits the record if its version equals knownVersion', async () => {
    const { match, room, socket } = await subscribeToPrivateMatch();

    const reply = await socket.emitWithAck('room.subscribe', { ...room, knownVersion: match.version });

    expect(reply).toEqual({ ok: true, data: null });
  });

  it('answers with the record if knownVersion is outdated', async () => {
    const { match, room, socket } = await subscribeToPrivateMatch();

    const reply = await socket.emitWithAck('room.subscribe', { ...room, knownVersion: match.version - 1 });

    expect(reply).toEqual({ ok: true, data: match });
  });

  it('refuses a user without access and sends them no update', async () => {
    const { reply, updates, emitUpdate } = await subscribeToPrivateMatch(await createTestUser(server));

    await emitUpdate();

    expect(reply).toMatchObject({ ok: false, error: { code: 'MATCH_NOT_FOUND' } });
    expect(updates).toEqual([]);
  });
});

describe('a subscription in progress', () => {
  it('answers with a write that committed during its read', async () => {
    const { publishVersion, resumeSubscription } = await startPausedSubscription();

    await publishVersion(7);

    expect(await resumeSubscription()).toMatchObject({ ok: true, data: { version: 7 } });
  });

  it('receives no event', async () => {
    const { events, publishVersion, resumeSubscription } = await startPausedSubscription();

    await publishVersion(7);
    await resumeSubscription();

    expect(events).toEqual([]);
  });

  it('does not join a room that is reset', async () => {
    const { room, events, publishVersion, resumeSubscription } = await startPausedSubscription();

    server.context.realtime.resetRoom(room);
    await resumeSubscription();
    await publishVersion(7);

    expect(events).toEqual([]);
  });
});

describe('room.unsubscribe', () => {
  it('stops the updates', async () => {
    const { room, socket, updates, emitUpdate } = await subscribeToPrivateMatch();
    await emitUpdate();

    await socket.emitWithAck('room.unsubscribe', room);
    await emitUpdate();

    expect(updates).toHaveLength(1);
  });
});

describe('Realtime', () => {
  it('replaces the updates of a reset room with room.reset', async () => {
    const { room, socket, updates, emitUpdate } = await subscribeToPrivateMatch();
    const resets = collectEvents(socket, 'room.reset');

    server.context.realtime.resetRoom(room);
    await emitUpdate();

    expect(resets).toContainEqual(room);
    expect(updates).toEqual([]);
  });

  it('applies a reset before an event that the same commit emitted earlier', async () => {
    const { match, user, room, socket, updates } = await subscribeToPrivateMatch();

    server.context.realtime.emitToRoom(room, 'match.updated', match);
    server.context.realtime.resetRoom(room);
    await flushEvents(server, user, socket);

    expect(updates).toEqual([]);
  });

  it('sends no event to a session that is being disconnected', async () => {
    const { match, user, room, socket, updates } = await subscribeToPrivateMatch();
    const { sessionId } = await authenticateToken(server.context, user.token);

    server.context.realtime.emitToRoom(room, 'match.updated', match);
    server.context.realtime.disconnectSession(sessionId);
    await waitForDisconnect(socket);

    expect(updates).toEqual([]);
  });

  it('emits to nobody when the list of users is empty', async () => {
    const { match, user, socket, updates } = await subscribeToPrivateMatch();

    server.context.realtime.toUsers([]).emit('match.updated', match);
    await flushEvents(server, user, socket);

    expect(updates).toEqual([]);
  });
});
