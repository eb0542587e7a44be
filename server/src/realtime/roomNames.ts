import type { Room } from '@cinque/core';

export function getRoomName(room: Room): string {
  return `${room.topic}:${room.id}`;
}

/** Holds the sockets whose access check for `room` is in progress. Nothing is emitted to it. */
export function getPendingRoomName(room: Room): string {
  return `pending:${getRoomName(room)}`;
}

export function getUserRoomName(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoomName(sessionId: string): string {
  return `session:${sessionId}`;
}
