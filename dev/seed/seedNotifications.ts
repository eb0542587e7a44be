import { sendInvitations } from '@cinque/server/modules/invitations/invitationService';
import { leaveMatch } from '@cinque/server/modules/matches/leaveMatch';
import { listOwnMatches } from '@cinque/server/modules/matches/matchLists';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';

import { DEMO_USER_INDEXES } from './demoAccounts';
import type { SeedContext } from './seedContext';

const UNREAD_COUNT = 2;

const { host, organizer, captain, player } = DEMO_USER_INDEXES;

const DEMO_INVITATIONS = [
  { title: 'The weekly five', hostIndex: host, inviteeIndexes: [12], declinerIndexes: [9], ageMinutes: 300 },
  {
    title: 'Morning seven',
    hostIndex: 5,
    inviteeIndexes: [organizer, player, 4, 9],
    declinerIndexes: [4],
    ageMinutes: 140,
  },
  {
    title: 'Late-night futsal',
    hostIndex: 4,
    inviteeIndexes: [host, captain, 5, 7],
    declinerIndexes: [],
    ageMinutes: 25,
  },
];

/** Runs last, because the other steps create most notifications. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  for (const { title, hostIndex, inviteeIndexes, declinerIndexes, ageMinutes } of DEMO_INVITATIONS) {
    context.clock.setTime(subMinutes(new Date(), ageMinutes));
    const inviterId = context.getUserId(hostIndex);
    const matchId = await getUpcomingMatchId(context, inviterId, title);

    await sendInvitations(context, {
      targetType: 'match',
      targetId: matchId,
      inviterId,
      userIds: inviteeIndexes.map(context.getUserId),
    });
    for (const userId of declinerIndexes.map(context.getUserId)) {
      await leaveMatch(context, { userId, matchId });
    }
  }
  await markOlderNotificationsRead(context);
}

async function getUpcomingMatchId(context: SeedContext, userId: string, title: string): Promise<string> {
  const { items } = await listOwnMatches(context, { userId, period: 'upcoming', limit: 30 });
  const match = items.find((item) => item.title === title);
  if (match === undefined) {
    throw new Error(`user ${userId} has no upcoming demo match titled "${title}"`);
  }
  return match.id;
}

/** The service marks by id, but seeded ids are not in chronological order. */
async function markOlderNotificationsRead({ database }: SeedContext): Promise<void> {
  await sql`
    UPDATE notifications SET is_read = true
    WHERE id NOT IN (
      SELECT id FROM notifications AS latest WHERE latest.user_id = notifications.user_id
      ORDER BY created_at DESC, id DESC LIMIT ${UNREAD_COUNT}
    )
  `.execute(database);
}
