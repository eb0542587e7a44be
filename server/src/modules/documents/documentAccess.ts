import type { DocumentView } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { isTournamentOrganizer } from '../tournaments/tournamentAccess';
import { selectOfficialEntries } from './documentQueries';

interface DocumentReader {
  userId: string;
  ownerId: string;
  /** Without it, any tournament that `userId` organizes can grant the read. */
  tournamentId?: string;
}

/**
 * The one gate to identity documents. It admits the owner, and an organizer of an official tournament in which
 * the owner has an active registration and has shared them. Returns that tournament's id, or null for the owner.
 */
export async function requireDocumentGrant(
  database: Database,
  { userId, ownerId, tournamentId }: DocumentReader,
): Promise<string | null> {
  if (userId === ownerId) {
    return null;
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
  return grant.id;
}

/** Checks access, and logs an organizer's read before it is served. */
export async function authorizeDocumentRead(
  { database, clock }: ServiceContext,
  read: DocumentReader & Pick<DocumentView, 'part'>,
): Promise<void> {
  const { userId: viewerId, ownerId, part } = read;
  const tournamentId = await requireDocumentGrant(database, read);
  if (tournamentId !== null) {
    await database
      .insertInto('documentViews')
      .values({ ownerId, viewerId, tournamentId, part, viewedAt: clock.now() })
      .execute();
  }
}
