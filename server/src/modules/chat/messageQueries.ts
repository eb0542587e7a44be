import type { ChatMessage } from '@cinque/core';
import {
  type AliasedRawBuilder,
  type ExpressionBuilder,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import { hasNotBlocked } from '../blocks/blockQueries';
import type { ChatTables } from './chatTables';
import type { ThreadAction } from './threadAccess';

type MessageRow = Selectable<ChatTables['messages']> & Pick<ChatMessage, 'sender' | 'image'>;

export async function insertMessage(
  database: Database,
  message: Insertable<ChatTables['messages']>,
): Promise<ChatMessage> {
  const row = await database
    .insertInto('messages')
    .values(message)
    .returningAll()
    .returning(selectSender)
    .returning(selectImage)
    .executeTakeFirstOrThrow();
  return toChatMessage(row);
}

/** Keeps the row, so that a late retry of its client id cannot bring the message back. */
export async function eraseMessageContent(
  database: Database,
  messageId: string,
  version: number,
): Promise<ChatMessage> {
  const row = await database
    .updateTable('messages')
    .set({ text: '', imageKey: null, isDeleted: true, version })
    .where('id', '=', messageId)
    .returningAll()
    .returning(selectSender)
    .returning(selectImage)
    .executeTakeFirstOrThrow();
  return toChatMessage(row);
}

export async function findMessage(
  database: Database,
  key: { id: string } | { senderId: string; clientId: string },
): Promise<ChatMessage | undefined> {
  const row = await selectMessages(database)
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return row && toChatMessage(row);
}

/** Lists the messages that `userId` sees, newest first. */
export async function listMessages(
  database: Database,
  { userId, threadId, beforeSequence, limit }: ThreadAction & { beforeSequence: number; limit: number },
): Promise<ChatMessage[]> {
  const rows = await selectVisibleMessages(database, userId)
    .where('threadId', '=', threadId)
    .where('sequence', '<', beforeSequence)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toChatMessage);
}

export async function listDeletedMessages(
  database: Database,
  { userId, threadId, afterVersion }: ThreadAction & { afterVersion: number },
): Promise<ChatMessage[]> {
  const rows = await selectVisibleMessages(database, userId)
    .where('threadId', '=', threadId)
    .where('isDeleted', '=', sql.lit(true))
    .where('version', '>', afterVersion)
    .execute();
  return rows.map(toChatMessage);
}

/** Lists the latest message that `userId` sees in each of `threadIds`. */
export async function listLastMessages(
  database: Database,
  userId: string,
  threadIds: string[],
): Promise<ChatMessage[]> {
  const lastMessage = selectVisibleMessages(database, userId)
    .where('threadId', '=', sql.ref<string>('chatThreads.id'))
    .orderBy('sequence', 'desc')
    .limit(1)
    .as('lastMessage');
  const rows = await database
    .selectFrom('chatThreads')
    .crossJoinLateral(lastMessage)
    .selectAll('lastMessage')
    .where('chatThreads.id', '=', sql<string>`ANY(${threadIds})`)
    .execute();
  return rows.map(toChatMessage);
}

function selectMessages(database: Database): SelectQueryBuilder<DatabaseTables, 'messages', MessageRow> {
  return database.selectFrom('messages').selectAll().select(selectSender).select(selectImage);
}

// A system line stays visible even if it names a blocked user.
function selectVisibleMessages(
  database: Database,
  userId: string,
): SelectQueryBuilder<DatabaseTables, 'messages', MessageRow> {
  return selectMessages(database).where((builder) =>
    builder('event', 'is not', null).or(hasNotBlocked(userId, builder.ref('messages.senderId'))),
  );
}

function selectSender(
  builder: ExpressionBuilder<DatabaseTables, 'messages'>,
): AliasedRawBuilder<ChatMessage['sender'], 'sender'> {
  return jsonObjectFrom(
    builder
      .selectFrom('users')
      .select(['users.id', 'users.displayName', 'users.photoKey'])
      .whereRef('users.id', '=', 'messages.senderId'),
  ).as('sender');
}

function selectImage(
  builder: ExpressionBuilder<DatabaseTables, 'messages'>,
): AliasedRawBuilder<ChatMessage['image'], 'image'> {
  return jsonObjectFrom(
    builder
      .selectFrom('mediaFiles')
      .select(['key', 'width', 'height'])
      .whereRef('key', '=', 'messages.imageKey'),
  ).as('image');
}

function toChatMessage(row: MessageRow): ChatMessage {
  return {
    id: row.id,
    threadId: row.threadId,
    sequence: row.sequence,
    version: row.version,
    clientId: row.clientId,
    sender: row.sender,
    text: row.text,
    image: row.image,
    event: row.event,
    // Deleting an account erases its images, which leaves a message without a caption empty.
    isDeleted: row.event === null && row.text === '' && row.image === null,
    createdAt: row.createdAt.toISOString(),
  };
}
