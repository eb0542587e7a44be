import { idSchema, instantSchema, type MatchListQuery, type MatchSummary, type Page } from '@cinque/core';
import { subDays } from 'date-fns/subDays';
import { type Compilable, type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor } from '../../database/pagination';
import { type BindValue, type PrecompiledQuery, precompileQuery } from '../../database/precompileQuery';
import type { DatabaseTables } from '../../database/tables';
import { selectVenue } from '../venues/venueQueries';
import { toMatchFacts } from './matchDetail';
import { MATCH_END, type MatchRow } from './matchQueries';

const AVATAR_ROW_LENGTH = 4;
const SCORE_PROMPT_DAYS = 7;
const MAX_SCORE_PROMPTS = 3;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

type MatchQuery = SelectQueryBuilder<DatabaseTables, 'matches', object>;

interface SummaryRow
  extends MatchRow, Pick<MatchSummary, 'venue' | 'participantCount' | 'firstParticipants' | 'ownSide'> {
  waitlist: { userId: string }[];
}

interface OwnMatchValues {
  userId: string;
  now: Date;
  limit: number;
  /** With `lastId`, the sort key that ended the previous page. Null for the first page. */
  lastStartsAt: Date | null;
  lastId: string | null;
}

const OWN_MATCH_QUERIES = { upcoming: precompileOwnMatches('upcoming'), past: precompileOwnMatches('past') };

/** Lists the matches of `userId`. A match is upcoming until it is finished, cancelled or past its scheduled end. */
export async function listOwnMatches(
  { database, clock }: ServiceContext,
  { userId, period, cursor, limit }: MatchListQuery & { userId: string },
): Promise<Page<MatchSummary>> {
  const [startsAt, lastId = null] = decodeCursor(sortKeySchema, cursor) ?? [];
  const rows = await OWN_MATCH_QUERIES[period](database, {
    userId,
    now: clock.now(),
    limit: limit + 1,
    lastStartsAt: startsAt === undefined ? null : new Date(startsAt),
    lastId,
  });
  const matches = rows.map((row) => toMatchSummary(row, userId));
  return buildPage(matches, limit, (match) => [match.startsAt, match.id]);
}

const fetchUnscoredMatchRows = precompileQuery(
  (database, bindValue: BindValue<{ userId: string; now: Date; cutoff: Date }>) => {
    const query = database
      .selectFrom('matches')
      .where('hostId', '=', bindValue('userId'))
      .where('status', '=', 'open')
      .where('startsAt', '>', bindValue('cutoff'))
      .where(MATCH_END, '<=', bindValue('now'))
      .orderBy('startsAt', 'desc')
      .limit(MAX_SCORE_PROMPTS);
    return selectSummaries(query, bindValue('userId'));
  },
);

export async function listMatchesAwaitingScore(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<MatchSummary[]> {
  const now = clock.now();
  const rows = await fetchUnscoredMatchRows(database, {
    userId,
    now,
    cutoff: subDays(now, SCORE_PROMPT_DAYS),
  });
  return rows.map((row) => toMatchSummary(row, userId));
}

const fetchLastHostedMatchRows = precompileQuery((database, bindValue: BindValue<{ userId: string }>) => {
  const query = database
    .selectFrom('matches')
    .where('hostId', '=', bindValue('userId'))
    .orderBy('createdAt', 'desc')
    .limit(1);
  return selectSummaries(query, bindValue('userId'));
});

export async function findLastHostedMatch(
  { database }: ServiceContext,
  userId: string,
): Promise<MatchSummary | null> {
  const [row] = await fetchLastHostedMatchRows(database, { userId });
  return row === undefined ? null : toMatchSummary(row, userId);
}

function precompileOwnMatches(
  period: MatchListQuery['period'],
): PrecompiledQuery<OwnMatchValues, SummaryRow> {
  const isUpcoming = period === 'upcoming';
  const direction = isUpcoming ? 'asc' : 'desc';

  return precompileQuery((database, bindValue: BindValue<OwnMatchValues>) => {
    const userId = bindValue('userId');
    const lastStartsAt = sql<Date>`${bindValue('lastStartsAt')}::timestamptz`;
    const query = selectOwnMatches(database, { userId, includesWaitlists: isUpcoming })
      .where(
        sql<boolean>`(matches.status = 'open' AND ${MATCH_END} > ${bindValue('now')})`,
        '=',
        sql.lit(isUpcoming),
      )
      .where((builder) =>
        builder(lastStartsAt, 'is', null).or(
          sql`(starts_at, id)`,
          isUpcoming ? '>' : '<',
          sql`(${lastStartsAt}, ${bindValue('lastId')})`,
        ),
      )
      .orderBy('startsAt', direction)
      .orderBy('id', direction)
      .limit(bindValue('limit'));
    return selectSummaries(query, userId);
  });
}

function selectOwnMatches(
  database: Database,
  { userId, includesWaitlists }: { userId: Expression<string>; includesWaitlists: boolean },
): MatchQuery {
  const matchIds = database
    .selectFrom('matches')
    .select('id as matchId')
    .where('hostId', '=', userId)
    .union(database.selectFrom('matchParticipants').select('matchId').where('userId', '=', userId))
    .$if(includesWaitlists, (query) =>
      query.union(database.selectFrom('matchWaitlistEntries').select('matchId').where('userId', '=', userId)),
    );
  return database.selectFrom('matches').where('id', 'in', matchIds);
}

function selectSummaries(query: MatchQuery, userId: Expression<string>): Compilable<SummaryRow> {
  return query.selectAll().select((builder) => {
    const participants = builder.selectFrom('matchParticipants').whereRef('matchId', '=', 'matches.id');
    return [
      selectVenue(builder.ref('matches.venueId')).as('venue'),
      participants
        .select(builder.fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('participantCount'),
      participants.select('side').where('userId', '=', userId).where('isNoShow', '=', false).as('ownSide'),
      jsonArrayFrom(
        participants
          .leftJoin('users', 'users.id', 'matchParticipants.userId')
          .select(({ fn }) => [
            fn.coalesce('users.id', 'matchParticipants.id').as('id'),
            fn.coalesce('users.displayName', 'guestName').$notNull().as('displayName'),
            'users.photoKey',
          ])
          .orderBy('joinSequence')
          .limit(AVATAR_ROW_LENGTH),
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

function toMatchSummary(row: SummaryRow, userId: string): MatchSummary {
  const waitlistIndex = row.waitlist.findIndex((entry) => entry.userId === userId);
  return {
    ...toMatchFacts(row),
    participantCount: row.participantCount,
    firstParticipants: row.firstParticipants,
    ownSide: row.ownSide,
    waitlistPosition: waitlistIndex === -1 ? null : waitlistIndex + 1,
  };
}
