import * as z from 'zod';

import { type Sport, SPORTS } from '../rules/sports';
import { type City, cityIdSchema } from './cities';
import { idSchema, type Level, levelSchema, publicNameSchema, sportSchema } from './common';

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;

export const profileSchema = z.object({
  displayName: publicNameSchema.min(1),
  sports: z
    .array(sportSchema)
    .min(1)
    .max(SPORTS.length)
    .overwrite((sports) => [...new Set(sports)]),
  level: levelSchema,
  /** Null removes the home city; omitting it keeps the stored one. */
  homeCityId: cityIdSchema.nullish(),
  /** Null removes the photo; omitting it keeps the stored one. */
  photoKey: idSchema.nullish(),
});
export type ProfileRequest = z.infer<typeof profileSchema>;

export const languageRequestSchema = z.object({ language: languageSchema });

/** What any signed-in user may see of another. */
export interface UserSummary {
  id: string;
  displayName: string;
  photoKey: string | null;
  level: Level;
  reputation: number;
  ratingCount: number;
}

/** What a user sees of their own account. */
export interface Account extends UserSummary {
  email: string;
  sports: Sport[];
  language: Language;
  homeCity: City | null;
  /** False until Profile setup is saved; `displayName` is empty until then. */
  hasProfile: boolean;
}

export type UserErrorCode = 'PROFILE_REQUIRED';
