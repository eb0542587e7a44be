import { getDemoName } from './demoNames';

export function getDemoEmail(userIndex: number): string {
  return `${getDemoName(userIndex).toLowerCase().replace(' ', '.')}@cinque.test`;
}

/** The user index of each account that the preview and the terminal list. */
export const DEMO_USER_INDEXES = { host: 0, organizer: 1, captain: 2, player: 3 };

export const DEMO_ACCOUNTS = Object.entries(DEMO_USER_INDEXES).map(([role, userIndex]) => ({
  role,
  name: getDemoName(userIndex),
  email: getDemoEmail(userIndex),
}));
