import {
  type CompetitionUpdate,
  findResultBlocker,
  type Fixture,
  isSameResult,
  lacksPenaltyWinner,
  needsPenalties,
  type RecordResultRequest,
  toFixtureResult,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction } from '../../database/transaction';
import { claimIdempotencyKey } from '../idempotency/idempotencyService';
import { replaceFixturePlayers } from '../ratings/fixturePlayers';
import { replaceScorers } from '../scorers/scorerWrites';
import { assertTournamentStatus } from '../tournaments/tournamentAccess';
import { loadCompetitionForResult } from './competitionQueries';
import {
  getLockedFixture,
  lockFixtureTournament,
  resolveWithConsent,
  saveCompetition,
} from './competitionWrites';
import { notifySquads } from './fixtureNotifications';
import { getResultKey, setResultKey } from './fixtureQueries';
import { type FixtureAction, loadSchedule } from './scheduleService';
import { loadStandings } from './standingService';

/** Enters, corrects or removes the result of a fixture, and recomputes the tables and the bracket. */
export function recordResult(
  context: ServiceContext,
  input: FixtureAction & RecordResultRequest,
): Promise<CompetitionUpdate> {
  const { userId, fixtureId, idempotencyKey, scorers } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const tournament = await lockFixtureTournament(database, input);
    // A retry of a saved result succeeds even if the tournament has closed since.
    const { isRetry } = await claimIdempotencyKey(transaction, input);
    if (isRetry) {
      return {
        changes: await loadSchedule(transaction, tournament.id),
        standings: await loadStandings(transaction, tournament.id),
      };
    }

    assertTournamentStatus(tournament, ['running']);
    const competition = await loadCompetitionForResult(database, tournament, fixtureId);
    const fixture = getLockedFixture(competition.fixtures, fixtureId);
    const locked = { tournament, competition };

    const editedFixture = { ...fixture, ...toFixtureResult(input.result) };
    assertValidResult(editedFixture);
    // Two organizers who enter the same result are not in conflict.
    if (!isSameResult(fixture, editedFixture)) {
      await assertNotStale(database, fixture, input);
    }

    const fixtures = competition.fixtures.map((other) => (other === fixture ? editedFixture : other));
    const resolved = resolveWithConsent({ ...competition, fixtures }, input.clearedFixtureIds);
    const update = await saveCompetition(transaction, locked, resolved);
    if (fixture.status !== 'played' && editedFixture.status === 'played') {
      await replaceFixturePlayers(database, fixture);
    }
    if (scorers) {
      await replaceScorers(database, { sport: tournament.sport, fixture: editedFixture, scorers });
    }
    await setResultKey(database, fixtureId, idempotencyKey);
    await notifySquads(transaction, { ...locked, changedFixtures: update.changes.fixtures, actorId: userId });
    return update;
  });
}

function assertValidResult(fixture: Fixture): void {
  const blocker = findResultBlocker(fixture);
  if (blocker) {
    throw new ApiError(409, blocker, `fixture ${fixture.id} has an automatic result or lacks a team`);
  }
  if (lacksPenaltyWinner(fixture)) {
    throw new ApiError(
      400,
      'PENALTY_WINNER_REQUIRED',
      `penaltiesA and penaltiesB of drawn fixture ${fixture.id} must differ`,
    );
  }
  if (!needsPenalties(fixture) && (fixture.penaltiesA !== null || fixture.penaltiesB !== null)) {
    throw new ApiError(400, 'PENALTIES_NOT_ALLOWED', `fixture ${fixture.id} is not a drawn knockout fixture`);
  }
}

async function assertNotStale(
  database: Database,
  fixture: Fixture,
  { baseVersion, replacedKeys }: RecordResultRequest,
): Promise<void> {
  if (fixture.version === baseVersion) {
    return;
  }
  const resultKey = await getResultKey(database, fixture.id);
  if (resultKey === null || !replacedKeys.includes(resultKey)) {
    throw new ApiError(
      409,
      'RESULT_CONFLICT',
      `fixture ${fixture.id} has version ${fixture.version}; baseVersion is ${baseVersion}`,
      { fixture },
    );
  }
}
