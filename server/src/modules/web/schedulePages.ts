import type { Fixture } from '@cinque/core';
import { sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { listFixtures } from '../competition/fixtureQueries';

/** A 16-team league, or 16 groups of four with their knockout stage, fits on one page and so prints whole. */
const MAX_FIXTURES_PER_PAGE = 128;

export interface RoundSummary extends Pick<Fixture, 'round' | 'roundTeamCount'> {
  fixtureCount: number;
  playedCount: number;
  settledCount: number;
}

/** Consecutive whole rounds. */
export interface SchedulePage {
  first: RoundSummary;
  last: RoundSummary;
  fixtureCount: number;
}

export function listRoundSummaries(database: Database, tournamentId: string): Promise<RoundSummary[]> {
  return database
    .selectFrom('fixtures')
    .select(({ fn }) => [
      'round',
      'roundTeamCount',
      fn.countAll<number>().as('fixtureCount'),
      fn.countAll<number>().filterWhere('status', '=', 'played').as('playedCount'),
      fn.countAll<number>().filterWhere('status', '!=', 'pending').as('settledCount'),
    ])
    .where('tournamentId', '=', tournamentId)
    .groupBy(['round', 'roundTeamCount'])
    .orderBy('round')
    .execute();
}

export function splitIntoPages(rounds: RoundSummary[]): SchedulePage[] {
  const pages: SchedulePage[] = [];
  for (const round of rounds) {
    const page = pages.at(-1);
    if (page !== undefined && page.fixtureCount + round.fixtureCount <= MAX_FIXTURES_PER_PAGE) {
      page.last = round;
      page.fixtureCount += round.fixtureCount;
    } else {
      pages.push({ first: round, last: round, fixtureCount: round.fixtureCount });
    }
  }
  return pages;
}

/** Returns the latest round with a played fixture, or 1. A forfeit can be entered weeks ahead, so it does not count. */
export function findCurrentRound(rounds: RoundSummary[]): number {
  return rounds.findLast(({ playedCount }) => playedCount > 0)?.round ?? 1;
}

/** Lists the fixtures of `teamId` in all rounds or, without one, those of all teams on `page`. */
export function listScheduleFixtures(
  database: Database,
  { tournamentId, teamId, page }: { tournamentId: string; teamId: string | undefined; page: SchedulePage },
): Promise<Fixture[]> {
  const condition =
    teamId === undefined
      ? sql<SqlBool>`round BETWEEN ${page.first.round} AND ${page.last.round}`
      : sql<SqlBool>`${teamId} IN (team_a_id, team_b_id)`;
  return listFixtures(database, tournamentId, condition);
}

export function listBracketFixtures(database: Database, tournamentId: string): Promise<Fixture[]> {
  return listFixtures(database, tournamentId, sql`stage = 'knockout'`);
}
