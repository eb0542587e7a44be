import type { DocumentType, DocumentView } from '@cinque/core';
import type { GeneratedAlways } from 'kysely';

export interface DocumentTables {
  identityDocuments: {
    userId: string;
    documentType: DocumentType;
    encryptedDocumentNumber: Buffer;
    encryptedTaxCode: Buffer;
    imageKey: string;
    updatedAt: Date;
  };
  /** The access log that the owner reads. */
  documentViews: {
    id: GeneratedAlways<number>;
    ownerId: string;
    viewerId: string;
    tournamentId: string;
    part: DocumentView['part'];
    viewedAt: Date;
  };
}
