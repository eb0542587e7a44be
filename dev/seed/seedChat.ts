import { randomUUID } from 'node:crypto';

import { MAX_PAGE_SIZE, type ThreadSummary } from '@cinque/core';
import { sendMessage } from '@cinque/server/modules/chat/sendMessage';
import { findMembership } from '@cinque/server/modules/chat/threadAccess';
import { listThreads } from '@cinque/server/modules/chat/threadList';
import { markThreadRead } from '@cinque/server/modules/chat/threadStatus';
import { isFuture } from 'date-fns/isFuture';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import { createFakeClock } from '../fakes/server/fakeClock';
import { DEMO_PICTURES } from '../pictures/demoPictures';
import { uploadPicture } from '../pictures/uploadPicture';
import { DEMO_USER_INDEXES } from './demoAccounts';
import { DEMO_CONVERSATIONS, type DemoConversation } from './demoConversations';
import { getDemoTime, type SeedContext } from './seedContext';

export async function seedChat(context: SeedContext): Promise<void> {
  // The conversations are seeded concurrently, so each needs its own clock.
  await Promise.all(
    DEMO_CONVERSATIONS.map((conversation) =>
      seedConversation({ ...context, clock: createFakeClock() }, conversation),
    ),
  );
}

async function seedConversation(context: SeedContext, conversation: DemoConversation): Promise<void> {
  const { id: threadId, lastActivityAt } = await getDemoThread(context, conversation);

  let lastSequence = 0;
  for (const [time, senderIndex, text, picture] of conversation.messages) {
    const sentAt = typeof time === 'string' ? getDemoTime(-1, time) : subMinutes(new Date(), time);
    // Just after midnight, a time in minutes ago can precede yesterday's last message.
    context.clock.setTime(max([sentAt, lastSequence === 0 ? lastActivityAt : context.clock.now()]));

    const userId = context.getUserId(senderIndex);
    const imageKey = picture
      ? await uploadPicture(context, userId, 'chat_image', DEMO_PICTURES[picture].drawSvg())
      : null;
    const message = await sendMessage(context, { userId, threadId, clientId: randomUUID(), text, imageKey });
    lastSequence = message.sequence;
  }

  for (const userId of Object.values(DEMO_USER_INDEXES).map(context.getUserId)) {
    if (await findMembership(context.database, { userId, threadId })) {
      await markThreadRead(context, { userId, threadId, sequence: lastSequence - conversation.unreadCount });
    }
  }
}

async function getDemoThread(
  context: SeedContext,
  { title, messages }: DemoConversation,
): Promise<ThreadSummary> {
  const [, senderIndex] = messages[0];
  const { items } = await listThreads(context, {
    userId: context.getUserId(senderIndex),
    limit: MAX_PAGE_SIZE,
  });
  const thread = items.find(({ owner }) =>
    owner.type === 'match' ? owner.title === title && isFuture(owner.startsAt) : owner.name === title,
  );
  if (thread === undefined) {
    throw new Error(`user index ${senderIndex} has no thread titled ${title}`);
  }
  return thread;
}
