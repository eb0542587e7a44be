import * as z from 'zod';

import { convertToApiError } from '../apiError';
import type { ServiceContext } from '../context';
import { assertHasProfile, authenticateToken } from '../modules/auth/sessionService';
import { getSessionRoomName, getUserRoomName } from './roomNames';
import { socketHandlerRegistrars } from './socketHandlers';
import type { ClientSocket, SocketServer } from './socketTypes';
import { registerSubscriptionHandlers } from './subscriptions';

const handshakeSchema = z.object({ token: z.string() });

/** Authenticates each handshake with the REST bearer token, and adds every module's listeners. */
export function acceptConnections(context: ServiceContext, socketServer: SocketServer): void {
  socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const body = convertToApiError(error, context.logger).toBody();
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  socketServer.on('connection', (socket) => {
    void socket.join([getUserRoomName(socket.data.userId), getSessionRoomName(socket.data.sessionId)]);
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
