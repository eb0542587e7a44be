import { randomUUID } from 'node:crypto';

import type { ChatMessage, MatchDetail } from '@cinque/core';
import { sendMessage } from '@cinque/server/modules/chat/sendMessage';
import { getThreadVersion } from '@cinque/server/modules/chat/threadQueries';

import type { TestServer } from '../testServer';
import { createTestMatch } from './matches';
import { createTestUser, type TestUser } from './users';

const INSERT_BATCH_SIZE = 2000;

interface TestThread {
  threadId: string;
  match: MatchDetail;
  host: TestUser;
  player: TestUser;
}

interface TestMessage {
  threadId: string;
  sender: { id: string };
  text?: string;
  imageKey?: string | null;
}

/** Creates a match with a host and one player. Its thread holds one system line. */
export async function createTestThread(server: TestServer): Promise<TestThread> {
  const { match, host } = await createTestMatch(server, { title: 'Thursday five' });
  const player = await createTestUser(server);
  const response = await player.api.post<MatchDetail>(`/matches/${match.id}/participants`);
  return { threadId: match.id, match: response.data, host, player };
}

export function sendTestMessage(
  server: TestServer,
  { threadId, sender, text = 'Who has the ball?', imageKey = null }: TestMessage,
): Promise<ChatMessage> {
  return sendMessage(server.context, { userId: sender.id, threadId, clientId: randomUUID(), text, imageKey });
}

/** Appends "Message 1" to "Message N" to a thread that has a message, without events or the rate limit. */
export async function insertTestMessages(
  { database, clock }: TestServer,
  { threadId, sender, messageCount }: TestMessage & { messageCount: number },
): Promise<void> {
  const version = await getThreadVersion(database, threadId);
  const rows = Array.from({ length: messageCount }, (_, index) => ({
    threadId,
    sequence: version + index + 1,
    version: version + index + 1,
    senderId: sender.id,
    clientId: randomUUID(),
    text: `Message ${index + 1}`,
    createdAt: clock.now(),
  }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await database
      .insertInto('messages')
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .execute();
  }
  await database
    .updateTable('chatThreads')
    .set({ version: version + messageCount })
    .where('id', '=', threadId)
    .execute();
}
