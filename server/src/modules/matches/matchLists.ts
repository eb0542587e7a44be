import { idSchema, instantSchema, type MatchListQuery, type MatchSummary, type Page } from '@cinque/core';
import { expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { executeSubquery, type ListScope } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { selectVenue } from '../venues/venueQueries';
import { MATCH_FACT_COLUMNS, type MatchFactsRow, toMatchFacts } from './matchDetail';
import { MATCH_END } from './matchQueries';

const AVATAR_ROW_LENGTH = 4;
const SCORE_PROMPT_DAYS = 7;
const MAX_SCORE_PROMPTS = 3;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

type MatchQuery = SelectQueryBuilder<DatabaseTables, 'matches', object>;

interface OwnMatchQuery extends ListScope, Pick<MatchListQuery, 'period' | 'limit'> {
  /** That of the last match of the previous page. */
  sortKey?: z.infer<typeof sortKeySchema>;
}

interface MatchSummaryRow extends MatchFactsRow, Pick<MatchSummary, 'firstParticipants' | 'ownSide'> {
  waitlist: { userId: string }[];
}

/** Lists the matches of `userId`. A match is upcoming until it is finished, cancelled or past its scheduled end. */
export async function listOwnMatches(
  { database, clock }: ServiceContext,
  { userId, period, cursor, limit }: MatchListQuery & { userId: string },
): Promise<Page<MatchSummary>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await executeSubquery(
    database,
    selectOwnMatches({ userId, now: clock.now(), period, sortKey, limit: limit + 1 }),
  );
  const matches = rows.map((row) => toMatchSummary(row, userId));
  return buildPage(matches, limit, (match) => [match.startsAt, match.id]);
}

export function selectOwnMatches({
  userId,
  now,
  period,
  sortKey,
  limit,
}: OwnMatchQuery): RawBuilder<MatchSummaryRow[]> {
  const builder = expressionBuilder<DatabaseTables>();
  const isUpcoming = period === 'upcoming';
  const direction = isUpcoming ? 'asc' : 'desc';
  const matchIds = builder
    .selectFrom('matches')
    .select('id as matchId')
    .where('hostId', '=', userId)
    .union(builder.selectFrom('matchParticipants').select('matchId').where('userId', '=', userId))
    .$if(isUpcoming, (query) =>
      query.union(builder.selectFrom('matchWaitlistEntries').select('matchId').where('userId', '=', userId)),
    );

  let query = builder
    .selectFrom('matches')
    .where('id', 'in', matchIds)
    .where(sql<boolean>`(matches.status = 'open' AND ${MATCH_END} > ${now})`, '=', sql.lit(isUpcoming))
    .orderBy('startsAt', direction)
    .orderBy('id', direction)
    .limit(limit);
  if (sortKey !== undefined) {
    const [startsAt, matchId] = sortKey;
    query = query.where(
      sql`(starts_at, id)`,
      isUpcoming ? '>' : '<',
      sql`(${new Date(startsAt)}, ${matchId})`,
    );
  }
  return jsonArrayFrom(selectSummaries(query, userId));
}

export function selectMatchesAwaitingScore({ userId, now }: ListScope): RawBuilder<MatchSummaryRow[]> {
  const query = expressionBuilder<DatabaseTables>()
    .selectFrom('matches')
    .where('hostId', '=', userId)
    .where('status', '=', 'open')
    .where('startsAt', '>', sql<Date>`${now}::timestamptz - make_interval(days => ${SCORE_PROMPT_DAYS})`)
    .where(MATCH_END, '<=', now)
    .orderBy('startsAt', 'desc')
    .limit(MAX_SCORE_PROMPTS);
  return jsonArrayFrom(selectSummaries(query, userId));
}

export function selectLastHostedMatch(userId: ListScope['userId']): RawBuilder<MatchSummaryRow | null> {
  const query = expressionBuilder<DatabaseTables>()
    .selectFrom('matches')
    .where('hostId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1);
  return jsonObjectFrom(selectSummaries(query, userId));
}

function selectSummaries(
  query: MatchQuery,
  userId: ListScope['userId'],
): SelectQueryBuilder<DatabaseTables, 'matches', MatchSummaryRow> {
  return query.select(MATCH_FACT_COLUMNS).select((builder) => {
    const participants = builder.selectFrom('matchParticipants').whereRef('matchId', '=', 'matches.id');
    const firstSpots = participants
      .select(['matchParticipants.id', 'userId', 'guestName', 'joinSequence'])
      .orderBy('joinSequence')
      .limit(sql.lit(AVATAR_ROW_LENGTH));
    return [
      selectVenue(builder.ref('matches.venueId')).as('venue'),
      participants
        .select(builder.fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('participantCount'),
      participants.select('side').where('userId', '=', userId).where('isNoShow', '=', false).as('ownSide'),
      jsonArrayFrom(
        builder
          .selectFrom(firstSpots.as('firstSpots'))
          .leftJoin('users', 'users.id', 'firstSpots.userId')
          .select(({ fn }) => [
            fn.coalesce('users.id', 'firstSpots.id').as('id'),
            fn.coalesce('users.displayName', 'guestName').$notNull().as('displayName'),
            'users.photoKey',
          ])
          .orderBy('joinSequence'),
      ).as('firstParticipants'),
      jsonArrayFrom(
        builder
          .selectFrom('matchWaitlistEntries')
          .select('userId')
          .whereRef('matchId', '=', 'matches.id')
          .orderBy('queueSequence'),
      ).as('waitlist'),
    ];
  });
}

export function toMatchSummary(row: MatchSummaryRow, userId: string): MatchSummary {
  const waitlistIndex = row.waitlist.findIndex((entry) => entry.userId === userId);
  return {
    ...toMatchFacts(row),
    participantCount: row.participantCount,
    firstParticipants: row.firstParticipants,
    ownSide: row.ownSide,
    waitlistPosition: waitlistIndex === -1 ? null : waitlistIndex + 1,
  };
}
