import type { Room } from '@cinque/core';

export function getRoomName(room: Room): string {
  return `${room.topic}:${room.id}`;
}

/** Holds the sockets whose subscription to `room` is in progress. Nothing is emitted to it. */
export function getPendingRoomName(room: Room): string {
  return `pending:${getRoomName(room)}`;
}

/** Holds the sockets that missed an event of `room` while their subscription was in progress. */
export function getStaleRoomName(room: Room): string {
  return `stale:${getRoomName(room)}`;
}

export function getUserRoomName(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoomName(sessionId: string): string {
  return `session:${sessionId}`;
}
