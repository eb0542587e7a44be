import type { DocumentView } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { isTournamentOrganizer } from '../tournaments/tournamentAccess';
import { selectOfficialEntries } from './documentQueries';

interface DocumentRead {
  userId: string;
  ownerId: string;
  part: DocumentView['part'];
  /** Without it, any tournament that `userId` organizes can grant the read. */
  tournamentId?: string;
}

/**
 * The one gate to identity documents. It admits the owner, and an organizer of an official tournament in which
 * the owner has an active registration and has shared them. An organizer's read is logged before it is served.
 */
export async function authorizeDocumentRead(
  { database, clock }: ServiceContext,
  { userId, ownerId, part, tournamentId }: DocumentRead,
): Promise<void> {
  if (userId === ownerId) {
    return;
  }

  const grants = await selectOfficialEntries(database, ownerId)
    .innerJoin('identityDocuments', 'identityDocuments.userId', 'squadMembers.userId')
    .select('tournaments.id')
    .where('squadMembers.hasSharedDocuments', '=', true)
    .where((builder) => isTournamentOrganizer(builder.ref('tournaments.id'), userId))
    .execute();
  const grant = grants.find(({ id }) => tournamentId === undefined || id === tournamentId);
  if (grant === undefined) {
    throw new ApiError(
      403,
      'DOCUMENTS_NOT_ACCESSIBLE',
      `documents of user ${ownerId} are not readable by user ${userId}`,
    );
  }

  await database
    .insertInto('documentViews')
    .values({ ownerId, viewerId: userId, tournamentId: grant.id, part, viewedAt: clock.now() })
    .execute();
}
