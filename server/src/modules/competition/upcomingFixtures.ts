import type { UpcomingFixture } from '@cinque/core';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { ServiceContext } from '../../context';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { selectVenue } from '../venues/venueQueries';

const MAX_FIXTURES_PER_TEAM = 3;
/** How long after its kick-off a fixture without a result still counts as upcoming. */
const KICK_OFF_GRACE_HOURS = 2;

const fetchUpcomingFixtureRows = precompileQuery(
  (database, bindValue: BindValue<{ userId: string; earliestKickOff: Date }>) =>
    database
      .selectFrom('squadMembers')
      .innerJoin('tournaments', 'tournaments.id', 'squadMembers.tournamentId')
      .crossJoinLateral((builder) =>
        builder
          .selectFrom('fixtures')
          .selectAll('fixtures')
          .where('squadMembers.registrationId', 'in', sql<string>`(team_a_id, team_b_id)`)
          .where('fixtures.status', '=', 'pending')
          .where((fixture) =>
            fixture('startsAt', 'is', null).or('startsAt', '>', bindValue('earliestKickOff')),
          )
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
        'next.startsAt',
        'next.pitchNumber',
        'next.durationMinutes',
        'tournaments.name as tournamentName',
        'tournaments.sport',
        'teamA.name as teamAName',
        'teamB.name as teamBName',
        selectVenue(builder.ref('tournaments.venueId')).as('venue'),
      ])
      .where('squadMembers.userId', '=', bindValue('userId'))
      .where('tournaments.status', '=', 'running')
      .orderBy('next.startsAt')
      .orderBy('next.sequence'),
);

/** Returns the next fixtures of each running tournament in which `userId` plays. */
export async function listUpcomingFixtures(
  context: ServiceContext,
  userId: string,
): Promise<UpcomingFixture[]> {
  const earliestKickOff = subHours(context.clock.now(), KICK_OFF_GRACE_HOURS);
  const rows = await fetchUpcomingFixtureRows(context.database, { userId, earliestKickOff });
  return rows.map((row) => ({ ...row, startsAt: row.startsAt?.toISOString() ?? null }));
}
