import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, flushEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function subscribeToPrivateMatch(subscriber?) {
  const { match, host } = await createTestMatch(server, { visibility: 'private' });
  const user = subscriber ?? host;
  const room = { topic: 'match', id: match.id } as const;
  const { socket, reply } = await subscribeToRoom(server, user, room);
  const updates = collectEvents(socket, 'match.updated');

  async function emitUpdate(emitter = server.context.realtime.toRoom(room)) {
    emitter.emit('match.updated', match);
    await flushEvents(server, user, socket);
  }
  return { match, room, socket, reply, updates, emitUpdate };
}

describe('room.subscribe', () => {
  it('answers with the current record', async () => {
    const { match, reply } = await subscribeToPrivateMatch();

    expect(reply).toEqual({ ok: true, data: match });
  });

  it('refuses a user without access and sends them no update', async () => {
    const { reply, updates, emitUpdate } = await subscribeToPrivateMatch(await createTestUser(server));

    await emitUpdate();

    expect(reply).toMatchObject({ ok: false, error: { code: 'MATCH_NOT_FOUND' } });
    expect(updates).toEqual([]);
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

  it('emits to nobody when the list of users is empty', async () => {
    const { updates, emitUpdate } = await subscribeToPrivateMatch();

    await emitUpdate(server.context.realtime.toUsers([]));

    expect(updates).toEqual([]);
  });
});
