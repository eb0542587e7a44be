import { randomUUID } from 'node:crypto';

import type { CalendarFeed } from '@cinque/core';
import createCalendar from 'ical-generator';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { signText } from '../../signature';
import { hashToken } from '../auth/sessionService';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { listCalendarEvents } from './calendarEvents';

const REFRESH_INTERVAL_SECONDS = 3600;

export async function getCalendarFeed(context: ServiceContext, userId: string): Promise<CalendarFeed> {
  const feed = await context.database
    .selectFrom('calendarFeeds')
    .select('nonce')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    url: feed ? `${context.config.PUBLIC_URL}/calendar/${deriveToken(context, feed.nonce)}.ics` : null,
  };
}

/** Creates the feed of `userId`. An existing feed keeps its address. */
export async function enableCalendarFeed(context: ServiceContext, userId: string): Promise<CalendarFeed> {
  const nonce = randomUUID();
  await context.database
    .insertInto('calendarFeeds')
    .values({
      userId,
      nonce,
      tokenHash: hashToken(deriveToken(context, nonce)),
      createdAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return getCalendarFeed(context, userId);
}

export async function revokeCalendarFeed(context: ServiceContext, userId: string): Promise<void> {
  await context.database.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

/** Returns the iCalendar text that `token` opens, in its owner's language. */
export async function renderCalendarFeed(context: ServiceContext, token: string): Promise<string> {
  const owner = await context.database
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(['userId', 'language'])
    .where('tokenHash', '=', hashToken(token))
    .where(IS_VISIBLE_USER)
    .executeTakeFirst();
  if (owner === undefined) {
    throw new ApiError(404, 'NOT_FOUND', 'calendar token is unknown or revoked, or its user is suspended');
  }

  return createCalendar({
    name: 'Cinque',
    prodId: { company: 'Cinque', product: 'Calendar', language: owner.language },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: await listCalendarEvents(context, owner),
  }).toString();
}

function deriveToken({ config }: ServiceContext, nonce: string): string {
  return signText(config.SIGNING_SECRET, `calendar-feed:${nonce}`).toString('base64url');
}
