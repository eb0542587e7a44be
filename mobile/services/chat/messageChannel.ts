import type { ChatMessage, SendMessageRequest, SocketReply } from '@cinque/core';
import * as z from 'zod';
import { create } from 'zustand';

import { storedImageSchema } from '../../adapters/localFiles';
import { uploadMedia } from '../media';
import type { OutboxChannel } from '../outboxChannels';
import { errorCodeSchema, RequestError } from '../requestError';
import type { SessionServices } from '../sessionServices';
import type { AppSocket } from '../socket';
import { cacheMessage } from './chatCache';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 4000;

const unsentMessageSchema = z.object({
  threadId: z.string(),
  clientId: z.string(),
  text: z.string(),
  image: storedImageSchema.nullable(),
});
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

/** The image upload in progress. The outbox sends one message at a time. */
export const useMessageUploadStore = create<{ clientId: string | null; progress: number }>(() => ({
  clientId: null,
  progress: 0,
}));

export const messageChannel: OutboxChannel<UnsentMessage> = {
  kind: 'message',
  payloadSchema: unsentMessageSchema,
  async sendPayload(services, unsentMessage) {
    const { threadId, clientId, text } = unsentMessage;
    const imageKey = await uploadImage(services, unsentMessage);
    const message = await sendMessage(services, { threadId, clientId, text, imageKey });
    void cacheMessage(services.queryClient, message);
  },
};

/** Deletes the stored image of each message that leaves the outbox, whether it was sent or discarded. */
export function deleteImagesOfRemovedEntries({ outbox, adapters: { localFiles } }: SessionServices): void {
  outbox.store.subscribe(({ entries }, { entries: previousEntries }) => {
    const remainingKeys = new Set(entries.map(({ key }) => key));
    const removedEntries = previousEntries.filter(
      ({ kind, key }) => kind === 'message' && !remainingKeys.has(key),
    );
    for (const { payload } of removedEntries) {
      const { image } = unsentMessageSchema.parse(payload);
      if (image !== null) {
        localFiles.deleteFile(localFiles.getStoredImage(image));
      }
    }
  });
}

async function uploadImage(
  services: SessionServices,
  { clientId, image }: UnsentMessage,
): Promise<string | null> {
  if (image === null) {
    return null;
  }
  try {
    return await uploadMedia(services, {
      file: services.adapters.localFiles.getStoredImage(image),
      purpose: 'chat_image',
      onProgress: (progress) => useMessageUploadStore.setState({ clientId, progress }),
    });
  } finally {
    useMessageUploadStore.setState({ clientId: null });
  }
}

/** Sends over the socket, or over REST if the socket is down or gives no acknowledgement. */
async function sendMessage(
  { socket, api }: SessionServices,
  request: SendMessageRequest,
): Promise<ChatMessage> {
  const reply = socket.connected ? await emitMessage(socket, request) : null;
  if (reply === null) {
    return api.post<ChatMessage>(`/threads/${request.threadId}/messages`, request);
  }
  if (!reply.ok) {
    // A newer server may send a code that this build lacks, which the stored outbox could not parse.
    const code = errorCodeSchema.catch('INTERNAL_ERROR').parse(reply.error.code);
    throw new RequestError(reply.status, code, reply.error.details);
  }
  return reply.data;
}

/** Resolves with null if the connection closes or the acknowledgement times out. */
function emitMessage(
  socket: AppSocket,
  request: SendMessageRequest,
): Promise<SocketReply<ChatMessage> | null> {
  return new Promise((resolve) => {
    socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emit('message.send', request, (error: Error | null, reply) => {
      if (error !== null && socket.connected) {
        // The connection may be half-open. Closing it reconnects, and spares later messages the timeout.
        socket.io.engine.close();
      }
      resolve(error === null ? reply : null);
    });
  });
}
