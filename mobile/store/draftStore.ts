import * as z from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

const draftSchema = z.object({
  /** The fields that differ from the form's default values. */
  values: z.record(z.string(), z.unknown()),
  /** A sensitive draft is kept in memory only. */
  isSensitive: z.boolean(),
  /** The latest submission, until the next edit. Its request may have succeeded without a reply. */
  submission: z
    .object({ idempotencyKey: z.string(), valuesJson: z.string(), submittedAtMs: z.number() })
    .optional(),
});
const draftsSchema = z.record(z.string(), draftSchema);
export type Draft = z.infer<typeof draftSchema>;
type Drafts = z.infer<typeof draftsSchema>;

/** Unsent forms, keyed by user and form. The store outlives a session, so a draft survives a 401. */
export const draftStore = createStore<Drafts>()(
  persist((): Drafts => ({}), {
    ...createPersistOptions('drafts', draftsSchema),
    partialize: (drafts) =>
      Object.fromEntries(Object.entries(drafts).filter(([, draft]) => !draft.isSensitive)),
  }),
);

export function getDraft(userId: string, draftKey: string): Draft | undefined {
  return draftStore.getState()[`${userId}:${draftKey}`];
}

export function saveDraft(userId: string, draftKey: string, draft: Draft): void {
  draftStore.setState({ [`${userId}:${draftKey}`]: draft });
}

export function deleteDraft(userId: string, draftKey: string): void {
  deleteMatchingDrafts((key) => key === `${userId}:${draftKey}`);
}

export function deleteUserDrafts(userId: string): void {
  deleteMatchingDrafts((key) => key.startsWith(`${userId}:`));
}

function deleteMatchingDrafts(isMatch: (key: string) => boolean): void {
  draftStore.setState(
    (drafts) => Object.fromEntries(Object.entries(drafts).filter(([key]) => !isMatch(key))),
    true,
  );
}
