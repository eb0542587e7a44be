import type { ChatMessage } from '@cinque/core';
import type { ExpressionBuilder, Insertable, Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { ChatTables } from './chatTables';

type MessageRow = Selectable<ChatTables['messages']> & Pick<ChatMessage, 'sender'>;

export async function insertMessage(
  database: Database,
  message: Insertable<ChatTables['messages']>,
): Promise<ChatMessage> {
  return toChatMessage(
    await database
      .insertInto('messages')
      .values(message)
      .returningAll()
      .returning(selectSender)
      .executeTakeFirstOrThrow(),
  );
}

function selectSender(builder: ExpressionBuilder<DatabaseTables, 'messages'>) {
  return jsonObjectFrom(
    builder
      .selectFrom('users')
      .select(['users.id', 'users.displayName', 'users.photoKey'])
      .whereRef('users.id', '=', 'messages.senderId'),
  ).as('sender');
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
    imageKey: row.imageKey,
    event: row.event,
    isDeleted: row.isDeleted,
    createdAt: row.createdAt.toISOString(),
  };
}
