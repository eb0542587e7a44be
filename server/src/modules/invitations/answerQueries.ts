import type { InvitedMatch, MatchInvitation } from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import type { DatabaseTables } from '../../database/tables';
import { hasNotBlocked } from '../blocks/blockQueries';
import { toMatchFacts } from '../matches/matchDetail';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { selectVenue } from '../venues/venueQueries';

const MAX_INVITED_MATCHES = 5;

/** The answer In is not stored: it is a spot or an entry in the waiting list. */
const IS_NOT_ACCEPTED = sql<boolean>`
  NOT EXISTS (SELECT FROM match_participants WHERE match_id = target_id AND user_id = invitations.user_id)
  AND NOT EXISTS (SELECT FROM match_waitlist_entries WHERE match_id = target_id AND user_id = invitations.user_id)
`;

/** Lists the unanswered invitations of `matchId`, then the declined ones. */
export async function listUnacceptedInvitations(
  database: Database,
  matchId: string,
): Promise<MatchInvitation[]> {
  const rows = await database
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.userId')
    .select([...USER_SUMMARY_COLUMNS, 'isDeclined', 'isReminded', selectInviter().as('inviter')])
    .where('targetId', '=', matchId)
    .where(IS_NOT_ACCEPTED)
    .orderBy('isDeclined')
    .orderBy('displayName')
    .execute();
  return rows.map((row) => ({
    user: toUserSummary(row),
    inviter: toUserSummary(row.inviter),
    isDeclined: row.isDeclined,
    isReminded: row.isReminded,
  }));
}

/** Returns the invitees who have not answered and were not reminded before. */
export async function markUnansweredAsReminded(
  database: Database,
  matchId: string,
  hostId: string,
): Promise<string[]> {
  const rows = await database
    .updateTable('invitations')
    .set({ isReminded: true })
    .where('targetId', '=', matchId)
    .where('isDeclined', '=', false)
    .where('isReminded', '=', false)
    .where(IS_NOT_ACCEPTED)
    // An invitee who blocked the host is marked too, so the list does not reveal the block.
    .returning(['userId', hasNotBlocked(sql.ref('invitations.userId'), hostId).as('isReachable')])
    .execute();
  return rows.filter((row) => row.isReachable).map((row) => row.userId);
}

const fetchInvitedMatchRows = precompileQuery(
  (database, bindValue: BindValue<{ userId: string; now: Date }>) => {
    const userId = bindValue('userId');
    return database
      .selectFrom('invitations')
      .innerJoin('matches', 'matches.id', 'invitations.targetId')
      .selectAll('matches')
      .select((builder) => [
        selectVenue(builder.ref('matches.venueId')).as('venue'),
        selectInviter().as('inviter'),
        sql<number>`(SELECT count(*) FROM match_participants WHERE match_id = matches.id)`.as(
          'participantCount',
        ),
      ])
      .where('invitations.userId', '=', userId)
      .where('isDeclined', '=', false)
      .where('status', '=', 'open')
      .where('startsAt', '>', bindValue('now'))
      .where(IS_NOT_ACCEPTED)
      .where(hasNotBlocked(userId, sql.ref('invitations.inviterId')))
      .orderBy('startsAt')
      .limit(MAX_INVITED_MATCHES);
  },
);

/** Lists the soonest future matches whose invitation `userId` has not answered. */
export async function listInvitedMatches(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<InvitedMatch[]> {
  const rows = await fetchInvitedMatchRows(database, { userId, now: clock.now() });
  return rows.map((row) => ({ ...toMatchFacts(row), inviter: toUserSummary(row.inviter) }));
}

function selectInviter(): RawBuilder<Parameters<typeof toUserSummary>[0]> {
  const builder = expressionBuilder<DatabaseTables, 'invitations'>();
  return jsonObjectFrom(
    builder
      .selectFrom('users')
      .select(USER_SUMMARY_COLUMNS)
      .whereRef('users.id', '=', 'invitations.inviterId'),
  ).$notNull();
}
