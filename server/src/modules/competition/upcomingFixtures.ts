import type { UpcomingFixture } from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { type ListScope, selectIsoInstant } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { selectVenue } from '../venues/venueQueries';

const MAX_FIXTURES_PER_TEAM = 3;
/** How long after its kick-off a fixture without a result still counts as upcoming. */
const KICK_OFF_GRACE_HOURS = 2;

/** Returns the next fixtures of each running tournament in which `userId` plays. */
export function selectUpcomingFixtures({ userId, now }: ListScope): RawBuilder<UpcomingFixture[]> {
  const earliestKickOff = sql<Date>`${now}::timestamptz - make_interval(hours => ${KICK_OFF_GRACE_HOURS})`;
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('squadMembers')
      .innerJoin('tournaments', 'tournaments.id', 'squadMembers.tournamentId')
      .crossJoinLateral((builder) =>
        builder
          .selectFrom('fixtures')
          .selectAll('fixtures')
          .where('squadMembers.registrationId', 'in', sql<string>`(team_a_id, team_b_id)`)
          .where('fixtures.status', '=', 'pending')
          .where((fixture) => fixture('startsAt', 'is', null).or('startsAt', '>', earliestKickOff))
          .orderBy('startsAt')
          .orderBy('sequence')
          .limit(MAX_FIXTURES_PER_TEAM)
          .as('next'),
      )
      .leftJoin('registrations as teamA', 'teamA.id', 'next.teamAId')
      .leftJoin('registrations as teamB', 'teamB.id', 'next.teamBId')
      .select((builder) => [
        'next.id',
        'next.tournamentId',
        'next.stage',
        'next.round',
        'next.roundTeamCount',
        selectIsoInstant<string | null>('next.startsAt').as('startsAt'),
        'next.pitchNumber',
        'next.durationMinutes',
        'tournaments.name as tournamentName',
        'tournaments.sport',
        'teamA.name as teamAName',
        'teamB.name as teamBName',
        selectVenue(builder.ref('tournaments.venueId')).as('venue'),
      ])
      .where('squadMembers.userId', '=', userId)
      .where('tournaments.status', '=', 'running')
      .orderBy('next.startsAt')
      .orderBy('next.sequence'),
  );
}
