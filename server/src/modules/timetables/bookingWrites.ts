import type { FixtureBooking, FixtureChanges } from '@cinque/core';
import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import type { TransactionContext } from '../../database/transaction';
import { publishFixtureChanges } from '../competition/scheduleService';

/** Stores `bookings` in one statement and emits them. An element with only a `fixtureId` clears that booking. */
export async function storeBookings(
  transaction: TransactionContext,
  tournamentId: string,
  bookings: (FixtureBooking | { fixtureId: string })[],
): Promise<FixtureChanges> {
  await sql`
    UPDATE fixtures
    SET starts_at = "startsAt", pitch_number = "pitchNumber", duration_minutes = "durationMinutes"
    FROM json_to_recordset(${JSON.stringify(bookings)})
      AS bookings ("fixtureId" uuid, "startsAt" timestamptz, "pitchNumber" int, "durationMinutes" int)
    WHERE id = "fixtureId"
  `.execute(transaction.database);
  return publishFixtureChanges(
    transaction,
    tournamentId,
    bookings.map(({ fixtureId }) => fixtureId),
  );
}

export function assertHasBookings(bookings: FixtureBooking[], tournamentId: string): void {
  if (bookings.length === 0) {
    throw new ApiError(
      409,
      'NO_REMAINING_FIXTURES',
      `tournament ${tournamentId} has no remaining fixture to book`,
    );
  }
}
