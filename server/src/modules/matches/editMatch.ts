import type { MatchDetail, MatchSettings, SystemEvent } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { getVenue } from '../venues/venueQueries';
import { promoteFromWaitlist } from './joinMatch';
import { assertMatchNotEnded, type MatchAction } from './matchAccess';
import { listAudienceIds } from './matchAudience';
import { publishMatchReset, publishMatchUpdate } from './matchDetail';
import { updateMatchRow } from './matchQueries';
import { writeMatchAsHost } from './matchWrite';
import { getSeriesSettings } from './weeklySeries';

interface MatchEdit {
  settings: MatchSettings;
  isOneOff?: boolean;
}

export function editMatch(context: ServiceContext, input: MatchAction & MatchEdit): Promise<MatchDetail> {
  return writeMatchAsHost(context, input, (transaction, match) => editLockedMatch(transaction, match, input));
}

/** The caller holds the row lock of `match` and has checked access. */
export async function editLockedMatch(
  transaction: TransactionContext,
  match: MatchDetail,
  { settings, isOneOff }: MatchEdit,
): Promise<MatchDetail> {
  const { database } = transaction;
  const now = transaction.clock.now();
  const startsAt = new Date(settings.startsAt);
  assertMatchNotEnded(match, now);
  if (startsAt.toISOString() !== match.startsAt) {
    assertStartsInFuture(startsAt, now);
  }
  assertCapacityFits(settings.capacity, match.participants.length);
  await getVenue(transaction, settings.venueId);

  const usualSettings = isOneOff && match.repeatsWeekly ? await getSeriesSettings(database, match.id) : null;
  await updateMatchRow(database, match.id, { ...settings, startsAt, usualSettings });
  await promoteFromWaitlist(transaction, match.id);

  const editedMatch =
    match.visibility === 'public' && settings.visibility === 'private'
      ? await publishMatchReset(transaction, match.id)
      : await publishMatchUpdate(transaction, match.id);
  await announceChanges(transaction, match, editedMatch);
  return editedMatch;
}

/** Reports a change of time or venue in the chat and by notification. */
async function announceChanges(
  transaction: TransactionContext,
  previous: MatchDetail,
  match: MatchDetail,
): Promise<void> {
  const events: SystemEvent[] = [];
  if (match.startsAt !== previous.startsAt) {
    events.push({ type: 'timeChanged', startsAt: match.startsAt, timeZone: match.venue.timeZone });
  }
  if (match.venue.id !== previous.venue.id) {
    events.push({ type: 'venueChanged', venueName: match.venue.name });
  }
  if (events.length === 0) {
    return;
  }

  for (const event of events) {
    await postSystemMessage(transaction, { threadId: match.id, event });
  }
  const userIds = await listAudienceIds(transaction.database, match);
  await notifyUsers(transaction, { type: 'match_changed', match, userIds, actorId: match.host.id });
}

export function assertStartsInFuture(startsAt: Date, now: Date): void {
  if (startsAt <= now) {
    throw new ApiError(400, 'START_IN_PAST', `startsAt ${startsAt.toISOString()} is not in the future`, {
      field: 'startsAt',
    });
  }
}

function assertCapacityFits(capacity: number, playerCount: number): void {
  if (capacity < playerCount) {
    throw new ApiError(
      409,
      'CAPACITY_BELOW_PLAYER_COUNT',
      `capacity ${capacity} is below the participant count ${playerCount}`,
      {
        field: 'capacity',
        playerCount,
      },
    );
  }
}
