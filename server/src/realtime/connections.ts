import { RateLimiterMemory } from 'rate-limiter-flexible';
import * as z from 'zod';

import { ApiError, convertToApiError } from '../apiError';
import type { ServiceContext } from '../context';
import { assertHasProfile, authenticateToken } from '../modules/auth/sessionService';
import { getSessionRoomName, getUserRoomName } from './roomNames';
import { socketHandlerRegistrars } from './socketHandlers';
import type { ClientSocket, SocketServer } from './socketTypes';
import { registerSubscriptionHandlers } from './subscriptions';

// Both limits protect the resources of one process, so each process counts on its own.
const MAX_SOCKETS_PER_USER = 50;
const MAX_EVENTS_PER_USER_PER_MINUTE = 1200;

const handshakeSchema = z.object({ token: z.string() });

/** Authenticates each handshake with the REST bearer token, and adds every module's listeners. */
export function acceptConnections(context: ServiceContext, socketServer: SocketServer): void {
  const eventLimiter = new RateLimiterMemory({ points: MAX_EVENTS_PER_USER_PER_MINUTE, duration: 60 });

  socketServer.use((socket, next) => {
    authenticateSocket(context, socket)
      .then(() => assertBelowSocketLimit(socket))
      .then(
        () => next(),
        (error: unknown) => {
          const body = convertToApiError(error, context.logger).toBody();
          next(Object.assign(new Error(body.message), { data: body }));
        },
      );
  });

  socketServer.on('connection', (socket) => {
    void socket.join([getUserRoomName(socket.data.userId), getSessionRoomName(socket.data.sessionId)]);
    // A sign-out during the handshake found no socket in the session's room, so the token is checked again.
    authenticateSocket(context, socket).catch(() => socket.conn.close());
    socket.use((_event, next) => {
      eventLimiter.consume(socket.data.userId).then(
        () => next(),
        () => socket.disconnect(true),
      );
    });
    for (const registerHandlers of [registerSubscriptionHandlers, ...socketHandlerRegistrars]) {
      registerHandlers(context, socket);
    }
  });
}

async function authenticateSocket(context: ServiceContext, socket: ClientSocket): Promise<void> {
  const session = await authenticateToken(
    context,
    handshakeSchema.safeParse(socket.handshake.auth).data?.token,
  );
  assertHasProfile(session);
  socket.data = { userId: session.userId, sessionId: session.sessionId };
}

function assertBelowSocketLimit({ nsp, data: { userId } }: ClientSocket): void {
  const socketCount = nsp.adapter.rooms.get(getUserRoomName(userId))?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_USER) {
    throw new ApiError(429, 'RATE_LIMITED', `user ${userId} already has ${socketCount} sockets`);
  }
}
