import type { ClientToServerEvents, Room, ServerToClientEvents } from '@cinque/core';
import type { Server, Socket } from 'socket.io';

interface InterServerEvents {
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
