import type { CreateTournamentRequest, TournamentDetail } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { claimIdempotencyKey } from '../idempotency/idempotencyService';
import { issueInviteCode } from '../invites/inviteService';
import { lockActiveUser } from '../users/userQueries';
import { saveTournamentSettings } from './editTournament';
import { assertSettingsValid } from './settingsChecks';
import { getTournamentDetail } from './tournamentDetail';
import { insertOrganizer, insertTournament } from './tournamentQueries';

/** Creates a draft whose only organizer is `userId`. */
export function createTournament(
  context: ServiceContext,
  input: CreateTournamentRequest & { userId: string },
): Promise<TournamentDetail> {
  const { userId, idempotencyKey, ...settings } = input;

  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction.database, userId);
    const { recordId: tournamentId, isRetry } = await claimIdempotencyKey(transaction, {
      userId,
      idempotencyKey,
    });
    if (isRetry) {
      return saveTournamentSettings(transaction, { ...settings, userId, tournamentId });
    }

    await assertSettingsValid(transaction, settings);
    await insertTournament(transaction.database, {
      ...settings,
      id: tournamentId,
      registrationDeadline: new Date(settings.registrationDeadline),
      inviteCode: await issueInviteCode(transaction, { targetType: 'tournament', targetId: tournamentId }),
      createdAt: transaction.clock.now(),
    });
    await insertOrganizer(transaction.database, { tournamentId, userId });
    return getTournamentDetail(transaction, tournamentId);
  });
}
