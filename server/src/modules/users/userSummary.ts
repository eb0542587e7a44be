import { computeReputation, type UserSummary } from '@cinque/core';

/** The columns of `users` that `toUserSummary` reads. */
export const USER_SUMMARY_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.photoKey',
  'users.level',
  'users.starSum',
  'users.ratingCount',
] as const;

export function toUserSummary(row: Omit<UserSummary, 'reputation'> & { starSum: number }): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    photoKey: row.photoKey,
    level: row.level,
    reputation: computeReputation(row.starSum, row.ratingCount),
    ratingCount: row.ratingCount,
  };
}
