import { randomUUID } from 'node:crypto';

import type { ClientToServerEvents, Room, ServerToClientEvents, SocketReply } from '@cinque/core';
import { io, type Socket } from 'socket.io-client';

import type { TestServer } from './testServer';

export type TestSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Connects as `user`. The socket never reconnects, so it ends with the server. */
export function connectSocket(server: { url: string }, user: { token: string }): Promise<TestSocket> {
  const socket: TestSocket = io(server.url, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export async function subscribeToRoom(
  server: { url: string },
  user: { token: string },
  room: Room,
): Promise<{ socket: TestSocket; reply: SocketReply<unknown> }> {
  const socket = await connectSocket(server, user);
  return { socket, reply: await socket.emitWithAck('room.subscribe', room) };
}

/** Resolves with the reason. A Socket.IO client reconnects by itself after `transport close`. */
export function waitForDisconnect(socket: TestSocket): Promise<string> {
  return new Promise((resolve) => socket.once('disconnect', resolve));
}

/** Returns an array to which the payload of each later `eventName` event is appended. */
export function collectEvents(socket: TestSocket, eventName: keyof ServerToClientEvents): unknown[] {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload: unknown) => payloads.push(payload));
  return payloads;
}

/** Resolves when `socket` has received every event emitted so far, so a test can assert that one was not sent. */
export function flushEvents(server: TestServer, user: { id: string }, socket: TestSocket): Promise<void> {
  const sentinel: Room = { topic: 'match', id: randomUUID() };
  return new Promise((resolve) => {
    socket.on('room.reset', (room) => {
      if (room.id === sentinel.id) {
        resolve();
      }
    });
    server.context.realtime.toUsers([user.id]).emit('room.reset', sentinel);
  });
}
