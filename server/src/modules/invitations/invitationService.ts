import type { InvitationCandidate, SendInvitationsRequest } from '@cinque/core';
import { subDays } from 'date-fns/subDays';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import type { RecurringJob } from '../../jobs/jobTypes';
import { filterContactIds, listInvitableContacts } from './contactQueries';
import { deleteTeamInvitationsBefore, type InviterAction } from './invitationQueries';
import { lockInvitationTarget } from './invitationTargets';
import { listInviteeIds } from './matchInvitations';

const REQUESTS_PER_USER: RateLimit = {
  name: 'invitation-requests-per-user',
  maxCount: 30,
  windowSeconds: 3600,
};
const TEAM_INVITATION_LIFETIME_DAYS = 14;

export function listInvitationCandidates(
  context: ServiceContext,
  action: InviterAction,
): Promise<InvitationCandidate[]> {
  return runInTransaction(context, async (transaction) => {
    const { memberIds } = await lockInvitationTarget(transaction, action);
    const inviteeIds = await listInviteeIds(transaction.database, action.targetId);
    const contacts = await listInvitableContacts(transaction.database, action.inviterId);

    function getStatus(userId: string): InvitationCandidate['status'] {
      if (memberIds.includes(userId)) {
        return 'member';
      }
      return inviteeIds.includes(userId) ? 'invited' : 'available';
    }
    return contacts.map((contact) => ({ ...contact, status: getStatus(contact.user.id) }));
  });
}

/** Members, earlier invitees and users with a block are skipped silently, so a retry is safe and a block stays private. */
export async function sendInvitations(
  context: ServiceContext,
  { userIds, ...action }: SendInvitationsRequest & { inviterId: string },
): Promise<void> {
  await context.rateLimiter.countAction(REQUESTS_PER_USER, action.inviterId);

  await runInTransaction(context, async (transaction) => {
    const target = await lockInvitationTarget(transaction, action);
    const contactIds = await filterContactIds(transaction.database, action.inviterId, userIds);
    const strangerId = userIds.find((userId) => !contactIds.includes(userId));
    if (strangerId !== undefined) {
      throw new ApiError(
        403,
        'INVITEE_NOT_CONTACT',
        `user ${strangerId} is not a teammate or recent co-player of user ${action.inviterId}`,
      );
    }
    await target.inviteUsers(userIds.filter((userId) => !target.memberIds.includes(userId)));
  });
}

/** A team has no end date, so its invitations expire; the same player can then be invited again. */
export const teamInvitationCleanupJob: RecurringJob = {
  name: 'delete-expired-team-invitations',
  cron: '25 3 * * *',
  run: ({ database, clock }) =>
    deleteTeamInvitationsBefore(database, subDays(clock.now(), TEAM_INVITATION_LIFETIME_DAYS)),
};
