import {
  type Competition,
  type CompetitionUpdate,
  type Fixture,
  hasEnteredResult,
  hasSameTeams,
  isSameResult,
  resolveCompetition,
  type ResolvedCompetition,
  type Schedule,
  type Standings,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import type { TransactionContext } from '../../database/transaction';
import { deleteOutdatedScorers } from '../scorers/scorerWrites';
import {
  assertIsOrganizer,
  assertTournamentStatus,
  lockTournamentAsOrganizer,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { lockTournament, type TournamentRow } from '../tournaments/tournamentQueries';
import { type CompetitionState, loadCompetition, upsertCompetition } from './competitionQueries';
import { deleteFixtures, upsertFixtures } from './fixtureQueries';
import {
  createFixtureNotFoundError,
  emitFixtureChanges,
  type FixtureAction,
  getFixtureReference,
} from './scheduleService';

export interface LockedCompetition {
  tournament: TournamentRow;
  competition: Competition;
}

/** Starts an organizer's write to a running tournament. The row lock makes each write see all earlier results. */
export async function lockCompetition(
  database: Database,
  action: TournamentAction,
): Promise<LockedCompetition> {
  const tournament = await lockTournamentAsOrganizer(database, action);
  assertTournamentStatus(tournament, ['running']);
  return { tournament, competition: await loadCompetition(database, tournament) };
}

/** Starts an organizer's write to one fixture. The caller checks the status. */
export async function lockFixtureTournament(
  database: Database,
  action: FixtureAction,
): Promise<TournamentRow> {
  const { tournamentId } = await getFixtureReference(database, action);
  const tournament = await lockTournament(database, tournamentId);
  await assertIsOrganizer(database, { userId: action.userId, tournamentId });
  return tournament;
}

/** Throws if `fixtures`, read under the lock, lacks `fixtureId`: the draw can be undone before the lock is acquired. */
export function getLockedFixture(fixtures: Fixture[], fixtureId: string): Fixture {
  const fixture = fixtures.find(({ id }) => id === fixtureId);
  if (fixture === undefined) {
    throw createFixtureNotFoundError(fixtureId);
  }
  return fixture;
}

/** Resolves `edited`, and refuses if that clears an entered result that `clearedFixtureIds` does not list. */
export function resolveWithConsent(edited: Competition, clearedFixtureIds: string[]): ResolvedCompetition {
  const resolved = resolveCompetition(edited);
  const keptIds = new Set(resolved.fixtures.filter(hasEnteredResult).map((fixture) => fixture.id));
  const fixtureIds = edited.fixtures
    .filter((fixture) => hasEnteredResult(fixture) && !keptIds.has(fixture.id))
    .map((fixture) => fixture.id);
  if (fixtureIds.some((fixtureId) => !clearedFixtureIds.includes(fixtureId))) {
    throw new ApiError(
      409,
      'RESULTS_WOULD_BE_CLEARED',
      `the write clears ${fixtureIds.length} results; clearedFixtureIds must list all of them`,
      { fixtureIds },
    );
  }
  return resolved;
}

/** Stores what differs between the locked competition and `state`, and emits it after the commit. */
export async function saveCompetition(
  transaction: TransactionContext,
  { tournament, competition }: LockedCompetition,
  state: CompetitionState,
): Promise<CompetitionUpdate> {
  const storedFixtures = new Map(competition.fixtures.map((fixture) => [fixture.id, fixture]));
  const fixtures = state.fixtures
    .filter((fixture) => hasChanged(fixture, storedFixtures.get(fixture.id)))
    .map((fixture) => ({ ...fixture, version: fixture.version + 1 }));

  const standings = await storeState(transaction, tournament.id, { ...state, fixtures });
  const correctedIds = fixtures
    .map(({ id }) => id)
    .filter((id) => storedFixtures.get(id)?.status === 'played');
  if (correctedIds.length > 0) {
    await deleteOutdatedScorers(transaction.database, correctedIds);
  }
  const changes = { id: tournament.id, version: standings.version, fixtures };
  emitFixtureChanges(transaction, changes);
  return { changes, standings };
}

/** Replaces all fixtures and tables of a locked tournament, and emits the whole schedule after the commit. */
export async function replaceCompetition(
  transaction: TransactionContext,
  tournamentId: string,
  state: CompetitionState,
): Promise<void> {
  await deleteFixtures(transaction.database, tournamentId);
  const { version } = await storeState(transaction, tournamentId, state);
  const schedule: Schedule = { id: tournamentId, version, fixtures: state.fixtures };
  transaction.runAfterCommit(() =>
    transaction.realtime.emitToRoom({ topic: 'schedule', id: tournamentId }, 'schedule.updated', schedule),
  );
}

/** Voids the pending fixtures of a locked tournament that is being closed. No team gets a bye from this. */
export async function voidUnplayedFixtures(
  transaction: TransactionContext,
  tournament: TournamentRow,
): Promise<void> {
  const competition = await loadCompetition(transaction.database, tournament);
  const fixtures = competition.fixtures.map((fixture): Fixture =>
    fixture.status === 'pending' ? { ...fixture, status: 'void' } : fixture,
  );
  const resolved = resolveCompetition({ ...competition, fixtures });
  await saveCompetition(transaction, { tournament, competition }, { ...resolved, fixtures });
}

async function storeState(
  transaction: TransactionContext,
  tournamentId: string,
  state: CompetitionState,
): Promise<Standings> {
  const { database, clock, realtime } = transaction;
  const now = clock.now();
  await upsertFixtures(database, { tournamentId, fixtures: state.fixtures, now });
  const version = await upsertCompetition(database, { tournamentId, state, now });

  const { groups, unconfirmedQualifiers } = state;
  const standings = {
    id: tournamentId,
    version,
    groups,
    unconfirmedQualifiers,
    updatedAt: now.toISOString(),
  };
  transaction.runAfterCommit(() =>
    realtime.emitToRoom({ topic: 'standing', id: tournamentId }, 'standing.updated', standings),
  );
  return standings;
}

function hasChanged(fixture: Fixture, stored: Fixture | undefined): boolean {
  return (
    stored?.isAutomatic !== fixture.isAutomatic ||
    !hasSameTeams(stored, fixture) ||
    !isSameResult(stored, fixture)
  );
}
