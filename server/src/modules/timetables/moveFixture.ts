import {
  type Booking,
  findFixtureClashes,
  type Fixture,
  type FixtureChanges,
  type MoveFixtureRequest,
} from '@cinque/core';
import { isEqual } from 'date-fns/isEqual';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { getLockedFixture, lockFixtureTournament } from '../competition/competitionWrites';
import { getFixtureAudience } from '../competition/fixtureNotifications';
import { listFixtures } from '../competition/fixtureQueries';
import { type FixtureAction, loadSchedule } from '../competition/scheduleService';
import { notifyUsers } from '../notifications/notifyUsers';
import { assertTournamentStatus } from '../tournaments/tournamentAccess';
import { getVenue } from '../venues/venueQueries';
import { storeBookings } from './bookingWrites';

/** Gives one pending fixture another booking, or none, and notifies its squads. */
export function moveFixture(
  context: ServiceContext,
  input: FixtureAction & MoveFixtureRequest,
): Promise<FixtureChanges> {
  const { userId, fixtureId, booking } = input;

  return runInTransaction(context, async (transaction) => {
    const tournament = await lockFixtureTournament(transaction.database, input);
    assertTournamentStatus(tournament, ['running']);
    const fixtures = await listFixtures(transaction.database, tournament.id);
    const fixture = getLockedFixture(fixtures, fixtureId);
    // A retried request finds the booking stored and succeeds without a second notification.
    if (hasBooking(fixture, booking)) {
      return loadSchedule(transaction, tournament.id);
    }
    assertMovable(fixtures, fixture, input);

    const notification = { tournament, actorId: userId, ...(await getFixtureAudience(transaction, fixture)) };
    if (booking === null) {
      await notifyUsers(transaction, { ...notification, type: 'fixture_postponed' });
    } else {
      const { timeZone } = await getVenue(transaction, tournament.venueId);
      await notifyUsers(transaction, {
        ...notification,
        type: 'fixture_moved',
        startsAt: booking.startsAt,
        timeZone,
      });
    }
    return storeBookings(transaction, tournament.id, [{ fixtureId, ...booking }]);
  });
}

function hasBooking({ startsAt, pitchNumber, durationMinutes }: Fixture, booking: Booking | null): boolean {
  if (startsAt === null || booking === null) {
    return startsAt === booking;
  }
  return (
    isEqual(startsAt, booking.startsAt) &&
    pitchNumber === booking.pitchNumber &&
    durationMinutes === booking.durationMinutes
  );
}

function assertMovable(
  fixtures: Fixture[],
  fixture: Fixture,
  { booking, isClashAccepted }: MoveFixtureRequest,
): void {
  if (fixture.status !== 'pending') {
    throw new ApiError(409, 'FIXTURE_NOT_MOVABLE', `fixture ${fixture.id} has status ${fixture.status}`);
  }
  const clashes = booking === null ? [] : findFixtureClashes(fixtures, fixture, booking);
  if (clashes.length > 0 && !isClashAccepted) {
    throw new ApiError(
      409,
      'FIXTURE_CLASH',
      `booking clashes with ${clashes.length} fixtures; set isClashAccepted`,
      {
        clashes: clashes.map((clash) => ({ kind: clash.kind, fixtureId: clash.fixture.id })),
      },
    );
  }
}
