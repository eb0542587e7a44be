import { roundReputation } from '@cinque/core';

import { i18n } from '../locales/i18n';

/** Returns the name to show for `user`. A deleted account has an empty `displayName`. */
export function getDisplayName(user: { displayName: string }): string {
  return user.displayName === '' ? i18n.t('common.deletedUser') : user.displayName;
}

/** Joins the facts of a meta line, as in "21:00 · Level 3", and skips absent ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatReputation(reputation: number): string {
  return `★ ${roundReputation(reputation).toFixed(2)}`;
}
