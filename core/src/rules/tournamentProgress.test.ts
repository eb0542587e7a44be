import { describe, expect, it } from 'vitest';

import { getOrganizerStep, getTournamentPhase } from './tournamentProgress';

const NOW = new Date('2027-03-01T12:00:00Z');
const OPEN_TOURNAMENT = {
  status: 'registration',
  maxTeams: 8,
  approvedTeamCount: 6,
  pendingRegistrationCount: 0,
  registrationDeadline: '2027-03-02T12:00:00Z',
} as const;
const PAST_DEADLINE = { registrationDeadline: NOW.toISOString() };

describe('getTournamentPhase', () => {
  it.each([
    ['open', {}],
    ['full', { approvedTeamCount: 8 }],
    ['deadline_passed', PAST_DEADLINE],
    ['running', { ...PAST_DEADLINE, status: 'running' }],
  ] as const)('is %s for %o', (expectedPhase, overrides) => {
    expect(getTournamentPhase({ ...OPEN_TOURNAMENT, ...overrides }, NOW)).toBe(expectedPhase);
  });
});

describe('getOrganizerStep', () => {
  it.each([
    ['enter_teams', { status: 'draft', approvedTeamCount: 1 }],
    ['draw', { status: 'draft', approvedTeamCount: 2 }],
    ['approve_teams', {}],
    ['approve_teams', { ...PAST_DEADLINE, pendingRegistrationCount: 1 }],
    ['approve_teams', { ...PAST_DEADLINE, approvedTeamCount: 1 }],
    ['draw', PAST_DEADLINE],
    ['draw', { approvedTeamCount: 8, pendingRegistrationCount: 1 }],
    ['play', { status: 'running' }],
    [null, { status: 'cancelled' }],
  ] as const)('is %s for %o', (expectedStep, overrides) => {
    expect(getOrganizerStep({ ...OPEN_TOURNAMENT, ...overrides }, NOW)).toBe(expectedStep);
  });
});
