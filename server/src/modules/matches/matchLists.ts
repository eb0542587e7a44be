import { idSchema, instantSchema, type MatchListQuery, type MatchSummary, type Page } from '@cinque/core';
import { subDays } from 'date-fns/subDays';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor } from '../../database/pagination';
import type { DatabaseTables } from '../../database/tables';
import { selectVenue } from '../venues/venueQueries';
import { toMatchFacts } from './matchDetail';
import { MATCH_END } from './matchQueries';

const AVATAR_ROW_LENGTH = 4;
const SCORE_PROMPT_DAYS = 7;
const MAX_SCORE_PROMPTS = 3;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

type MatchQuery = SelectQueryBuilder<DatabaseTables, 'matches', object>;

/** Lists the matches of `userId`. A match is upcoming until it is finished, cancelled or past its scheduled end. */
export async function listOwnMatches(
  { database, clock }: ServiceContext,
  { userId, period, cursor, limit }: MatchListQuery & { userId: string },
): Promise<Page<MatchSummary>> {
  const isUpcoming = period === 'upcoming';
  const direction = isUpcoming ? 'asc' : 'desc';
  const sortKey = decodeCursor(sortKeySchema, cursor);

  let query = selectOwnMatches(database, { userId, includesWaitlists: isUpcoming })
    .where(sql<boolean>`(matches.status = 'open' AND ${MATCH_END} > ${clock.now()})`, '=', isUpcoming)
    .orderBy('startsAt', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (sortKey !== undefined) {
    const [startsAt, matchId] = sortKey;
    query = query.where((builder) =>
      builder(
        builder.refTuple('startsAt', 'id'),
        isUpcoming ? '>' : '<',
        builder.tuple(new Date(startsAt), matchId),
      ),
    );
  }
  return buildPage(await readSummaries(query, userId), limit, (match) => [match.startsAt, match.id]);
}

export function listMatchesAwaitingScore(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<MatchSummary[]> {
  const now = clock.now();
  const query = database
    .selectFrom('matches')
    .where('hostId', '=', userId)
    .where('status', '=', 'open')
    .where('startsAt', '>', subDays(now, SCORE_PROMPT_DAYS))
    .where(MATCH_END, '<=', now)
    .orderBy('startsAt', 'desc')
    .limit(MAX_SCORE_PROMPTS);
  return readSummaries(query, userId);
}

export async function findLastHostedMatch(
  { database }: ServiceContext,
  userId: string,
): Promise<MatchSummary | null> {
  const query = database
    .selectFrom('matches')
    .where('hostId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [match] = await readSummaries(query, userId);
  return match ?? null;
}

function selectOwnMatches(
  database: Database,
  { userId, includesWaitlists }: { userId: string; includesWaitlists: boolean },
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

async function readSummaries(query: MatchQuery, userId: string): Promise<MatchSummary[]> {
  const rows = await query
    .selectAll()
    .select((builder) => {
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
    })
    .execute();

  return rows.map((row) => {
    const waitlistIndex = row.waitlist.findIndex((entry) => entry.userId === userId);
    return {
      ...toMatchFacts(row),
      participantCount: row.participantCount,
      firstParticipants: row.firstParticipants,
      ownSide: row.ownSide,
      waitlistPosition: waitlistIndex === -1 ? null : waitlistIndex + 1,
    };
  });
}
