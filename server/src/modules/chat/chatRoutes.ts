import {
  idParamsSchema,
  messageContentSchema,
  messageQuerySchema,
  muteThreadSchema,
  pageQuerySchema,
  readPositionSchema,
  sendMessageSchema,
} from '@cinque/core';
import { type Request, type Response, type Router } from 'express';

import type { ServiceContext } from '../../context';
import { createSocketListener } from '../../realtime/socketListener';
import type { ClientSocket } from '../../realtime/socketTypes';
import { deleteMessage } from './deleteMessage';
import { getMessagePage } from './messageHistory';
import { sendMessage } from './sendMessage';
import type { ThreadAction } from './threadAccess';
import { listThreads } from './threadList';
import { markThreadRead, setThreadMuted } from './threadStatus';
import { listThreadStatuses } from './threadStatusQueries';

export function addChatRoutes(router: Router, context: ServiceContext): void {
  router.get('/threads', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listThreads(context, { ...query, userId: response.locals.userId }));
  });

  router.get('/threads/statuses', async (_request, response) => {
    response.json(await listThreadStatuses(context.database, response.locals.userId));
  });

  router.get('/threads/:id/messages', async (request, response) => {
    const query = messageQuerySchema.parse(request.query);
    response.json(await getMessagePage(context, { ...query, ...parseThreadAction(request, response) }));
  });

  router.post('/threads/:id/messages', async (request, response) => {
    const body = messageContentSchema.parse(request.body);
    response
      .status(201)
      .json(await sendMessage(context, { ...body, ...parseThreadAction(request, response) }));
  });

  router.put('/threads/:id/read-position', async (request, response) => {
    const body = readPositionSchema.parse(request.body);
    response.json(await markThreadRead(context, { ...body, ...parseThreadAction(request, response) }));
  });

  router.put('/threads/:id/mute', async (request, response) => {
    const body = muteThreadSchema.parse(request.body);
    response.json(await setThreadMuted(context, { ...body, ...parseThreadAction(request, response) }));
  });

  router.delete('/messages/:id', async (request, response) => {
    const messageId = idParamsSchema.parse(request.params).id;
    response.json(await deleteMessage(context, { messageId, userId: response.locals.userId }));
  });
}

export function registerChatSocketHandlers(context: ServiceContext, socket: ClientSocket): void {
  socket.on(
    'message.send',
    createSocketListener(context, sendMessageSchema, (message) =>
      sendMessage(context, { ...message, userId: socket.data.userId }),
    ),
  );
}

function parseThreadAction(request: Request, response: Response): ThreadAction {
  return { userId: response.locals.userId, threadId: idParamsSchema.parse(request.params).id };
}
