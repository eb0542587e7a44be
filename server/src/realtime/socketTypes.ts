import type { ClientToServerEvents, Room, ServerToClientEvents } from '@cinque/core';
import type { Server, Socket } from 'socket.io';

/** An event's name, followed by its arguments. */
export type RoomEvent = {
  [Name in keyof ServerToClientEvents]: [Name, ...Parameters<ServerToClientEvents[Name]>];
}[keyof ServerToClientEvents];

interface InterServerEvents {
  'room.event': (room: Room, event: RoomEvent) => void;
  'room.reset': (room: Room) => void;
  /** The sender may have committed a write whose event reached no other process. */
  'events.lost': () => void;
}

interface SocketData {
  userId: string;
  sessionId: string;
}

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents, InterServerEvents, SocketData>;
export type ClientSocket = Socket<ClientToServerEvents, ServerToClientEvents, InterServerEvents, SocketData>;
