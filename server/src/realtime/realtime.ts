import type { Room } from '@cinque/core';

import {
  getPendingRoomName,
  getRoomName,
  getSessionRoomName,
  getStaleRoomName,
  getUserRoomName,
} from './roomNames';
import type { RoomEvent, SocketServer } from './socketTypes';

type Emitter = Pick<ReturnType<SocketServer['to']>, 'emit'>;

/** Reaches the sockets of every server process. Services call it from `runAfterCommit`. */
export interface Realtime {
  emitToRoom(room: Room, ...event: RoomEvent): void;
  toUsers(userIds: string[]): Emitter;
  /** Empties `room` and makes its clients subscribe again. Call it whenever someone may have lost access. */
  resetRoom(room: Room): void;
  disconnectSession(sessionId: string): void;
}

// Socket.IO broadcasts to every socket when the list of rooms is empty; this room keeps it non-empty.
const EMPTY_ROOM_NAME = 'empty';

export function createRealtime(socketServer: SocketServer): Realtime {
  function emitToLocalRoom(room: Room, [eventName, ...payload]: RoomEvent): void {
    socketServer.local.to(getRoomName(room)).emit(eventName, ...payload);
    socketServer.local.in(getPendingRoomName(room)).socketsJoin(getStaleRoomName(room));
  }
  socketServer.on('room.event', emitToLocalRoom);

  function resetLocalRoom(room: Room): void {
    const { adapter, sockets } = socketServer.sockets;
    for (const roomName of [getRoomName(room), getPendingRoomName(room)]) {
      for (const socketId of [...(adapter.rooms.get(roomName) ?? [])]) {
        const socket = sockets.get(socketId);
        void socket?.leave(roomName);
        socket?.emit('room.reset', room);
      }
    }
  }
  socketServer.on('room.reset', resetLocalRoom);

  return {
    emitToRoom(room, ...event) {
      // The microtask lets every reset of the same commit run first, so the event reaches nobody who lost access.
      queueMicrotask(() => {
        emitToLocalRoom(room, event);
        socketServer.serverSideEmit('room.event', room, event);
      });
    },
    toUsers: (userIds) => socketServer.to([EMPTY_ROOM_NAME, ...userIds.map(getUserRoomName)]),
    resetRoom(room) {
      resetLocalRoom(room);
      socketServer.serverSideEmit('room.reset', room);
    },
    disconnectSession(sessionId) {
      const sessionSockets = socketServer.in(getSessionRoomName(sessionId));
      // Without `local`, this process's sockets would stay connected until the adapter has published the request.
      sessionSockets.local.disconnectSockets(true);
      sessionSockets.disconnectSockets(true);
    },
  };
}
