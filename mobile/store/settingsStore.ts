import { languageSchema } from '@cinque/core';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

export const THEME_SETTINGS = ['system', 'dark', 'light'] as const;
export const LANGUAGE_SETTINGS = ['system', ...languageSchema.options] as const;

const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  hasAnsweredPushOffer: z.boolean(),
});
type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({ theme: 'system', language: 'system', hasAnsweredPushOffer: false }),
    createPersistOptions('settings', settingsSchema),
  ),
);
