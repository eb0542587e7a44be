import * as z from 'zod';

import { parseTaxCode } from '../rules/taxCode';
import { createSingleLineSchema, idSchema } from './common';
import type { DocumentStatus } from './registrations';
import type { UserSummary } from './users';

export const DOCUMENT_TYPES = ['id_card', 'passport', 'licence'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

const MAX_DOCUMENT_FIELD_LENGTH = 32;

export const documentFieldsSchema = z.object({
  documentType: z.enum(DOCUMENT_TYPES),
  documentNumber: createSingleLineSchema(MAX_DOCUMENT_FIELD_LENGTH).min(1),
  taxCode: createSingleLineSchema(MAX_DOCUMENT_FIELD_LENGTH)
    .min(1)
    .transform((input, context) => {
      const taxCode = parseTaxCode(input);
      if (taxCode === null) {
        context.issues.push({ code: 'custom', input, params: { errorCode: 'TAX_CODE_CHECK_LETTER' } });
        return z.NEVER;
      }
      return taxCode;
    }),
  imageKey: idSchema,
});

/** `shareWithTournamentId` is set when the form was opened from that tournament's request. */
export const saveDocumentsSchema = documentFieldsSchema.extend({
  shareWithTournamentId: idSchema.optional(),
});
export type SaveDocumentsRequest = z.infer<typeof saveDocumentsSchema>;

export const playerDocumentsParamsSchema = z.object({ id: idSchema, playerId: idSchema });

export interface IdentityDocuments extends z.infer<typeof documentFieldsSchema> {
  updatedAt: string;
}

/** An official tournament in which the caller has an active registration. */
export interface DocumentRequest {
  tournamentId: string;
  tournamentName: string;
  teamName: string;
  status: DocumentStatus;
}

export interface OwnDocuments {
  documents: IdentityDocuments | null;
  requests: DocumentRequest[];
}

/** One read of the caller's documents by an organizer. */
export interface DocumentView {
  id: number;
  viewer: UserSummary;
  tournamentName: string;
  part: 'details' | 'image';
  viewedAt: string;
}

export type DocumentErrorCode =
  'TAX_CODE_CHECK_LETTER' | 'DOCUMENTS_NOT_ON_FILE' | 'DOCUMENTS_NOT_REQUESTED' | 'DOCUMENTS_NOT_ACCESSIBLE';
