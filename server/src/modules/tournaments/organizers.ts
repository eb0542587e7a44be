import {
  ACTIVE_TOURNAMENT_STATUSES,
  MAX_ORGANIZER_COUNT,
  type TournamentDetail,
  type UserSummary,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { hasNotBlocked } from '../blocks/blockQueries';
import { notifyUsers } from '../notifications/notifyUsers';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import {
  assertIsOrganizer,
  assertTournamentStatus,
  lockTournamentAsOrganizer,
  type TournamentAction,
} from './tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from './tournamentDetail';
import { insertOrganizer, listOrganizerIds, listTournamentFollowerIds } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

export interface OrganizerAction extends TournamentAction {
  organizerId: string;
}

/** Returns whom `userId` may appoint: their teammates and the tournament's followers, so never a stranger. */
export async function listOrganizerCandidates(
  { database }: ServiceContext,
  action: TournamentAction,
): Promise<UserSummary[]> {
  const { userId, tournamentId } = action;
  await assertIsOrganizer(database, action);

  const teammates = await database
    .selectFrom('teamMembers as own')
    .innerJoin('teamMembers as other', 'other.teamId', 'own.teamId')
    .select('other.userId')
    .where('own.userId', '=', userId)
    .where('own.status', '=', 'active')
    .where('other.status', '=', 'active')
    .execute();
  const candidateIds = [
    ...(await listTournamentFollowerIds(database, tournamentId)),
    ...teammates.map((teammate) => teammate.userId),
  ];

  const rows = await database
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(candidateIds))))
    .where('id', 'not in', await listOrganizerIds(database, tournamentId))
    .where(IS_VISIBLE_USER)
    .where((builder) => hasNotBlocked(builder.ref('users.id'), userId))
    .orderBy('displayName')
    .execute();
  return rows.map(toUserSummary);
}

export function appointOrganizer(
  context: ServiceContext,
  action: OrganizerAction,
): Promise<TournamentDetail> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { userId, tournamentId, organizerId } = action;
    const tournament = await lockTournamentAsOrganizer(database, action);
    const organizerIds = await listOrganizerIds(database, tournamentId);
    if (organizerIds.includes(organizerId)) {
      return getTournamentDetail(transaction, tournamentId);
    }

    assertTournamentStatus(tournament, ACTIVE_TOURNAMENT_STATUSES);
    if (organizerIds.length >= MAX_ORGANIZER_COUNT) {
      throw new ApiError(
        409,
        'TOO_MANY_ORGANIZERS',
        `tournament ${tournamentId} has ${MAX_ORGANIZER_COUNT} organizers`,
        {
          maxCount: MAX_ORGANIZER_COUNT,
        },
      );
    }
    if (!(await listOrganizerCandidates(transaction, action)).some(({ id }) => id === organizerId)) {
      throw new ApiError(
        404,
        'ORGANIZER_CANDIDATE_NOT_FOUND',
        `user ${organizerId} is not a candidate of user ${userId}`,
      );
    }

    await insertOrganizer(database, { tournamentId, userId: organizerId });
    await notifyUsers(transaction, {
      type: 'organizer_assigned',
      userIds: [organizerId],
      actorId: userId,
      tournament,
    });
    return publishTournamentUpdate(transaction, tournamentId);
  });
}

/** Removes another organizer, or the caller. The last one cannot leave an active tournament. */
export function removeOrganizer(context: ServiceContext, action: OrganizerAction): Promise<TournamentDetail> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { tournamentId, organizerId } = action;
    const { status } = await lockTournamentAsOrganizer(database, action);

    const isLastOrganizer = (await listOrganizerIds(database, tournamentId)).every(
      (id) => id === organizerId,
    );
    if (isLastOrganizer && ACTIVE_TOURNAMENT_STATUSES.includes(status)) {
      throw new ApiError(
        409,
        'LAST_ORGANIZER',
        `user ${organizerId} is the only organizer of tournament ${tournamentId}`,
      );
    }

    await database
      .deleteFrom('tournamentOrganizers')
      .where('tournamentId', '=', tournamentId)
      .where('userId', '=', organizerId)
      .execute();
    resetTournamentRooms(transaction, tournamentId);
    return publishTournamentUpdate(transaction, tournamentId);
  });
}
