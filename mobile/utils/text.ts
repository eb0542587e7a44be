import { i18n } from '../locales/i18n';

/** Returns the name to show for `user`. A deleted account has an empty `displayName`. */
export function getDisplayName(user: { displayName: string }): string {
  return user.displayName === '' ? i18n.t('common.deletedUser') : user.displayName;
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** Joins the facts of a meta line, as in "21:00 · Level 3", and skips absent ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatReputation(reputation: number): string {
  return `★ ${reputation.toFixed(2)}`;
}
