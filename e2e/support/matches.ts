import { getDemoTime } from '@cinque/dev/seed/seedContext';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';

/** Creates a match for tomorrow at 21:00, so that a capture shows a plausible kick-off at any hour. */
export const createEveningMatch: typeof createTestMatch = (server, options) =>
  createTestMatch(server, { startsAt: getDemoTime(1, '21:00').toISOString(), ...options });
