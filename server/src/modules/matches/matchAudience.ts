import type { MatchDetail, MatchParticipant } from '@cinque/core';

import type { Database } from '../../database/database';
import { listInviteeIds } from '../invitations/matchInvitations';

/** Guests have no user id. */
export function listUserIds(participants: MatchParticipant[]): string[] {
  return participants.flatMap(({ user }) => user?.id ?? []);
}

/** Lists everyone who plays in `match`, waits for it or was invited to it. */
export async function listAudienceIds(database: Database, match: MatchDetail): Promise<string[]> {
  const inviteeIds = await listInviteeIds(database, match.id);
  return [
    ...new Set([...listUserIds(match.participants), ...match.waitlist.map((user) => user.id), ...inviteeIds]),
  ];
}
