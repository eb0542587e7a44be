import type { Page } from '@playwright/test';

/** Finds the control that gives `user` a rating of `stars`. */
export function getStar(page: Page, user: { displayName: string }, stars: number) {
  return page
    .getByRole('radiogroup', { name: user.displayName })
    .getByRole('radio')
    .nth(stars - 1);
}
