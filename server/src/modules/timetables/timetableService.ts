import {
  delayBookings,
  type DelayFixturesRequest,
  type FixtureChanges,
  getResumptionMs,
  listFixtureTeamIds,
  planTimetable,
  type SavedTimetable,
  type TimetableSettings,
} from '@cinque/core';
import { formatInTimeZone } from 'date-fns-tz';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { listSquads } from '../competition/competitionQueries';
import { lockCompetition } from '../competition/competitionWrites';
import { loadSchedule } from '../competition/scheduleService';
import { claimIdempotencyKey } from '../idempotency/idempotencyService';
import { notifyUsers } from '../notifications/notifyUsers';
import { assertIsOrganizer, type TournamentAction } from '../tournaments/tournamentAccess';
import { listTournamentMemberIds } from '../tournaments/tournamentQueries';
import { getVenue } from '../venues/venueQueries';
import { assertHasBookings, storeBookings } from './bookingWrites';

export async function getSavedTimetable(
  { database }: ServiceContext,
  action: TournamentAction,
): Promise<SavedTimetable> {
  await assertIsOrganizer(database, action);
  const row = await database
    .selectFrom('timetables')
    .select('settings')
    .where('tournamentId', '=', action.tournamentId)
    .executeTakeFirst();
  return { settings: row?.settings ?? null };
}

/** Gives every pending fixture a kick-off time and a pitch. */
export function saveTimetable(
  context: ServiceContext,
  input: TournamentAction & { settings: TimetableSettings },
): Promise<FixtureChanges> {
  const { userId, tournamentId, settings } = input;

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { tournament, competition } = await lockCompetition(database, input);
    const { timeZone } = await getVenue(transaction, tournament.venueId);
    const today = formatInTimeZone(clock.now(), timeZone, 'yyyy-MM-dd');
    if (settings.startDate < today) {
      throw new ApiError(400, 'TIMETABLE_IN_PAST', `startDate ${settings.startDate} is before ${today}`, {
        field: 'startDate',
      });
    }

    const resumptionMs = getResumptionMs(competition.fixtures, clock.now());
    const { bookings } = planTimetable(competition.fixtures, settings, timeZone, resumptionMs);
    assertHasBookings(bookings, tournamentId);
    // The plan reuses the slots of void and forfeited fixtures, which would clash if they became pending again.
    const releasedBookings = competition.fixtures
      .filter(({ status }) => status !== 'pending' && status !== 'played')
      .map(({ id }) => ({ fixtureId: id }));

    const row = { tournamentId, settings: JSON.stringify(settings) };
    await database
      .insertInto('timetables')
      .values(row)
      .onConflict((conflict) => conflict.column('tournamentId').doUpdateSet(row))
      .execute();
    const userIds = await listTournamentMemberIds(database, tournamentId);
    await notifyUsers(transaction, { type: 'fixtures_scheduled', tournament, userIds, actorId: userId });
    return storeBookings(transaction, tournamentId, [...bookings, ...releasedBookings]);
  });
}

/** Moves the remaining fixtures later by `minutes`, and notifies the squads that play in them. */
export function delayFixtures(
  context: ServiceContext,
  input: TournamentAction & DelayFixturesRequest,
): Promise<FixtureChanges> {
  const { userId, tournamentId, minutes } = input;

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { tournament, competition } = await lockCompetition(database, input);
    const { isRetry } = await claimIdempotencyKey(transaction, input);
    if (isRetry) {
      return loadSchedule(transaction, tournamentId);
    }

    const bookings = delayBookings(competition.fixtures, input, clock.now());
    assertHasBookings(bookings, tournamentId);

    const delayedIds = new Set(bookings.map(({ fixtureId }) => fixtureId));
    const teamIds = new Set(
      competition.fixtures.filter(({ id }) => delayedIds.has(id)).flatMap(listFixtureTeamIds),
    );
    const squads = await listSquads(database, [...teamIds]);
    await notifyUsers(transaction, {
      type: 'fixtures_delayed',
      tournament,
      delayMinutes: minutes,
      userIds: squads.flatMap((squad) => squad.playerIds),
      actorId: userId,
    });
    return storeBookings(transaction, tournamentId, bookings);
  });
}
