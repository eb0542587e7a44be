import type { TournamentFollowing } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { deleteRedemption, hasRedeemedInvite, insertRedemption } from '../invites/inviteQueries';
import { assertCanViewTournament, lockViewableTournament, type TournamentAction } from './tournamentAccess';

export async function getFollowing(
  { database }: ServiceContext,
  action: TournamentAction,
): Promise<TournamentFollowing> {
  await assertCanViewTournament(database, action);
  const row = await database
    .selectFrom('tournaments')
    .select('id')
    .where('id', '=', action.tournamentId)
    .where((builder) => hasRedeemedInvite(builder.ref('tournaments.id'), action.userId))
    .executeTakeFirst();
  return { isFollowing: row !== undefined };
}

/** Following is stored as a redemption of the current invite code, so replacing the code also ends it. */
export function setFollowing(
  context: ServiceContext,
  { isFollowing, ...action }: TournamentAction & TournamentFollowing,
): Promise<TournamentFollowing> {
  return runInTransaction(context, async ({ database, clock }) => {
    // The row lock keeps the code from being replaced before the redemption is stored.
    const { inviteCode } = await lockViewableTournament(database, action);
    const key = { targetId: action.tournamentId, userId: action.userId };
    if (isFollowing) {
      await insertRedemption(database, { ...key, code: inviteCode, redeemedAt: clock.now() });
    } else {
      await deleteRedemption(database, key);
    }
    return { isFollowing };
  });
}
