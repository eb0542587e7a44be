import {
  buildFormatPlan,
  type Competition,
  drawGroups,
  type ResolvedCompetition,
  type TournamentTeam,
} from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { TournamentRow } from '../tournaments/tournamentQueries';
import { listFixtures, listTableFixtures } from './fixtureQueries';

export type CompetitionState = Omit<ResolvedCompetition, 'plan' | 'teamIds'>;

/** `tournament` must be drawn, and locked so that both statements read the same state. */
export async function loadCompetition(database: Database, tournament: TournamentRow): Promise<Competition> {
  return { ...(await loadDraw(database, tournament)), fixtures: await listFixtures(database, tournament.id) };
}

/** Like `loadCompetition`, but `fixtures` holds only those that a result of `fixtureId` can change. */
export async function loadCompetitionForResult(
  database: Database,
  tournament: TournamentRow,
  fixtureId: string,
): Promise<Competition> {
  const isAffected = sql<boolean>`(id = ${fixtureId} OR stage <> 'group')`;
  return {
    ...(await loadDraw(database, tournament)),
    fixtures: await listFixtures(database, tournament.id, isAffected),
    unaffectedFixtures: await listTableFixtures(database, tournament.id, sql`NOT ${isAffected}`),
  };
}

async function loadDraw(
  database: Database,
  tournament: TournamentRow,
): Promise<Omit<Competition, 'fixtures'>> {
  const row = await database
    .selectFrom('competitions')
    .select([
      'withdrawals',
      'tieDecisions',
      'qualifierSeeds',
      sql<string[]>`ARRAY(
        SELECT id FROM registrations WHERE tournament_id = ${tournament.id} AND seed IS NOT NULL ORDER BY seed
      )`.as('teamIds'),
    ])
    .where('tournamentId', '=', tournament.id)
    .executeTakeFirstOrThrow();
  return { ...row, plan: buildFormatPlan(tournament, row.teamIds.length) };
}

/** Stores `state` except its fixtures, and returns the new version. */
export async function upsertCompetition(
  database: Database,
  { tournamentId, state, now }: { tournamentId: string; state: CompetitionState; now: Date },
): Promise<number> {
  const values = {
    withdrawals: JSON.stringify(state.withdrawals),
    tieDecisions: JSON.stringify(state.tieDecisions),
    qualifierSeeds: JSON.stringify(state.qualifierSeeds),
    groupStandings: JSON.stringify(state.groups),
    unconfirmedQualifiers: JSON.stringify(state.unconfirmedQualifiers),
    updatedAt: now,
  };
  const { version } = await database
    .insertInto('competitions')
    .values({ tournamentId, ...values })
    .onConflict((conflict) =>
      conflict
        .column('tournamentId')
        .doUpdateSet((builder) => ({ ...values, version: builder('competitions.version', '+', 1) })),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Sets the seed and group of each registration of `tournamentId`. Those not in `teamIds` get neither. */
export async function saveSeeds(
  database: Database,
  tournamentId: string,
  { plan, teamIds }: Pick<Competition, 'plan' | 'teamIds'>,
): Promise<void> {
  const groups = drawGroups(plan, teamIds);
  const groupLabels = teamIds.map((teamId) => groups.find((group) => group.teamIds.includes(teamId))?.label);
  const seed = sql<number | null>`array_position(${teamIds}::uuid[], id)`;
  await database
    .updateTable('registrations')
    .set({ seed, groupLabel: sql`(${groupLabels}::text[])[${seed}]` })
    .where('tournamentId', '=', tournamentId)
    .execute();
}

export function listSquads(
  database: Database,
  teamIds: (string | null)[],
): Promise<Pick<TournamentTeam, 'id' | 'name' | 'playerIds'>[]> {
  return database
    .selectFrom('registrations')
    .select([
      'id',
      'name',
      sql<string[]>`ARRAY(SELECT user_id FROM squad_members WHERE registration_id = registrations.id)`.as(
        'playerIds',
      ),
    ])
    .where('id', '=', sql<string>`ANY(${teamIds})`)
    .execute();
}
