import { type Room, roomSchema, subscriptionSchema, type TopicName, type TopicRecords } from '@cinque/core';

import { ApiError } from '../apiError';
import type { ServiceContext } from '../context';
import { getPendingRoomName, getRoomName, getStaleRoomName } from './roomNames';
import { recordReaders } from './socketHandlers';
import { createSocketListener } from './socketListener';
import type { ClientSocket } from './socketTypes';

const MAX_SUBSCRIPTIONS_PER_SOCKET = 100;
// Every socket is in the rooms of its id, its user and its session.
const DEFAULT_ROOM_COUNT = 3;

export function registerSubscriptionHandlers(context: ServiceContext, socket: ClientSocket): void {
  socket.on(
    'room.subscribe',
    createSocketListener(context, subscriptionSchema, async ({ topic, id, knownVersion }) => {
      const record = await joinRoom(context, socket, { topic, id });
      return record.version === knownVersion ? null : record;
    }),
  );
  socket.on(
    'room.unsubscribe',
    createSocketListener(context, roomSchema, (room) => leaveRoom(socket, room)),
  );
}

async function joinRoom(
  context: ServiceContext,
  socket: ClientSocket,
  room: Room,
): Promise<TopicRecords[TopicName]> {
  const readRecord = recordReaders[room.topic];
  const pendingRoomName = getPendingRoomName(room);
  const staleRoomName = getStaleRoomName(room);

  assertBelowSubscriptionLimit(socket);
  await socket.join(pendingRoomName);
  try {
    const record = await readRecord(context, socket.data.userId, room.id);
    // A reset or an unsubscribe during the read removed the socket from the pending room.
    if (socket.rooms.has(pendingRoomName)) {
      await socket.join(getRoomName(room));
      await socket.leave(pendingRoomName);
    }
    if (!socket.rooms.has(staleRoomName)) {
      return record;
    }
    // Reading again after the join leaves no gap: a write is either in this record or in a later event.
    await socket.leave(staleRoomName);
    return await readRecord(context, socket.data.userId, room.id);
  } catch (error) {
    await leaveRoom(socket, room);
    throw error;
  }
}

async function leaveRoom(socket: ClientSocket, room: Room): Promise<null> {
  await socket.leave(getPendingRoomName(room));
  await socket.leave(getStaleRoomName(room));
  await socket.leave(getRoomName(room));
  return null;
}

function assertBelowSubscriptionLimit(socket: ClientSocket): void {
  const subscriptionCount = socket.rooms.size - DEFAULT_ROOM_COUNT;
  if (subscriptionCount >= MAX_SUBSCRIPTIONS_PER_SOCKET) {
    throw new ApiError(429, 'RATE_LIMITED', `socket already has ${subscriptionCount} subscriptions`);
  }
}
