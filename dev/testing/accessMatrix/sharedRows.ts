import { randomUUID } from 'node:crypto';

import type { TopicName } from '@cinque/core';

import { createTestMedia } from '../factories/media';
import type { InputContext, RowDefinition, Scenario, Statuses } from './accessRows';
import type { RequestInput } from './sendRequest';

function buildMessageBody(): object {
  return { clientId: randomUUID(), text: 'Who has the ball?', imageKey: null };
}

/** The chat of the match, team or tournament whose id is the scenario's `id` parameter. */
export const THREAD_ROWS: RowDefinition<Scenario>[] = [
  [
    'GET /threads/:id/messages',
    [401, 404, 200, 200],
    () => ({ query: { beforeSequence: 9, knownVersion: 1 } }),
  ],
  ['POST /threads/:id/messages', [401, 404, 201, 201], () => ({ body: buildMessageBody() })],
  [
    'SOCKET message.send',
    [401, 404, 200, 200],
    ({ params }) => ({ body: { ...buildMessageBody(), threadId: params.id } }),
  ],
];

export function defineSubscriptionRow(topic: TopicName, statuses: Statuses): RowDefinition<Scenario> {
  return [`SOCKET room.subscribe ${topic}`, statuses, ({ params }) => ({ body: { topic, id: params.id } })];
}

export async function buildPhotoInput({ server, caller }: InputContext<Scenario>): Promise<RequestInput> {
  return { body: { key: await createTestMedia(server, caller, 'gallery_photo') } };
}
