import * as z from 'zod';

import { createMultilineSchema, idSchema } from './common';

export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const MAX_REPORT_NOTE_LENGTH = 500;

/** The `targetId` of a photo is its media key, and that of a comment is the id of its rating. */
export const reportTargetSchema = z.object({
  targetType: z.enum(['message', 'photo', 'comment', 'user']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportDetailsSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createMultilineSchema(MAX_REPORT_NOTE_LENGTH),
});

export const reportSchema = reportTargetSchema.extend(reportDetailsSchema.shape);
export type ReportRequest = z.infer<typeof reportSchema>;

export type SafetyErrorCode = 'TARGET_IS_SELF' | 'ACCOUNT_SUSPENDED' | 'TEXT_ABUSIVE';
