import * as z from 'zod';

import { findAbusiveTerm } from '../rules/abusiveText';
import { SPORTS } from '../rules/sports';
import { normalizeMultilineText, normalizeSingleLineText } from '../rules/text';

export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];

export const MAX_NAME_LENGTH = 40;
const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const sportSchema = z.enum(SPORTS);
export const levelSchema = z.literal(LEVELS);

export const visibilitySchema = z.enum(['private', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** An ISO 8601 instant in the years 2000 to 2099. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .startsWith('20')
  // ISO 8601 allows longer fractions and larger offsets than PostgreSQL parses.
  .regex(/:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/);

/** A calendar date (yyyy-MM-dd) in the years 2000 to 2099. */
export const localDateSchema = z.iso.date().startsWith('20');

/** Spread into the schema of a write that the app may retry; a repeated `idempotencyKey` creates no second record. */
export const idempotencyShape = { idempotencyKey: idSchema };

/** Returns a schema that normalizes one line of user text. Chain `.min(1)` to require it. */
export function createSingleLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeSingleLineText).max(maxLength);
}

/** Returns a schema that normalizes user text and keeps its line breaks. */
export function createMultilineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeMultilineText).max(maxLength);
}

/** A check for text that other users read. */
export function rejectAbusiveText({ value: input, issues }: z.core.ParsePayload<string>): void {
  const term = findAbusiveTerm(input);
  if (term !== undefined) {
    issues.push({ code: 'custom', input, params: { errorCode: 'TEXT_ABUSIVE', term } });
  }
}

/** The name of a person, match, team or tournament. Chain `.min(1)` to require it. */
export const publicNameSchema = createSingleLineSchema(MAX_NAME_LENGTH).check(rejectAbusiveText);

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(400).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A record whose `version` increases on every write, so that a client can discard a late copy. */
export interface VersionedRecord {
  id: string;
  version: number;
}

export type CommonErrorCode =
  | 'VALIDATION_FAILED'
  | 'UNAUTHENTICATED'
  | 'FORBIDDEN'
  | 'NOT_FOUND'
  | 'PAYLOAD_TOO_LARGE'
  | 'RATE_LIMITED'
  | 'INTERNAL_ERROR';
