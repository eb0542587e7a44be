import type { InvitedMatch, MatchInvitation } from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { ListScope } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { hasNotBlocked } from '../blocks/blockQueries';
import { MATCH_FACT_COLUMNS, type MatchFactsRow, toMatchFacts } from '../matches/matchDetail';
import {
  selectUserSummary,
  toUserSummary,
  USER_SUMMARY_COLUMNS,
  type UserSummaryRow,
} from '../users/userSummary';
import { selectVenue } from '../venues/venueQueries';

const MAX_INVITED_MATCHES = 5;

type InvitedMatchRow = MatchFactsRow & { inviter: UserSummaryRow };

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

/** Selects the soonest future matches whose invitation `userId` has not answered. */
export function selectInvitedMatches({ userId, now }: ListScope): RawBuilder<InvitedMatchRow[]> {
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('invitations')
      .innerJoin('matches', 'matches.id', 'invitations.targetId')
      .select(MATCH_FACT_COLUMNS)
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
      .where('startsAt', '>', now)
      .where(IS_NOT_ACCEPTED)
      .where(hasNotBlocked(userId, sql.ref('invitations.inviterId')))
      .orderBy('startsAt')
      .limit(MAX_INVITED_MATCHES),
  );
}

export function toInvitedMatch(row: InvitedMatchRow): InvitedMatch {
  return { ...toMatchFacts(row), inviter: toUserSummary(row.inviter) };
}

function selectInviter(): RawBuilder<UserSummaryRow> {
  const builder = expressionBuilder<DatabaseTables, 'invitations'>();
  return selectUserSummary(builder.ref('invitations.inviterId')).$notNull();
}
