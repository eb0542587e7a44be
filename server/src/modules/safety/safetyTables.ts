import type { ReportRequest } from '@cinque/core';
import type { Generated } from 'kysely';

/** A copy made when the report is filed, so that its text outlasts a deletion by the author. */
export interface ReportedContent {
  authorId: string;
  /** The text of a message, or the name of a user. */
  contentText: string;
  mediaKey: string | null;
}

export interface SafetyTables {
  contentReports: ReportRequest &
    ReportedContent & { id: Generated<string>; reporterId: string; createdAt: Date; resolvedAt: Date | null };
}
