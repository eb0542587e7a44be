import { type Fixture, PENDING_RESULT } from '@cinque/core';

/** Builds a pending group fixture without a kick-off. */
export function buildFixture(overrides: Partial<Fixture>): Fixture {
  return {
    ...PENDING_RESULT,
    id: 'fixture',
    version: 1,
    sequence: 1,
    stage: 'group',
    round: 1,
    groupLabel: null,
    roundTeamCount: null,
    bracketPosition: null,
    teamAId: 'borgo',
    teamBId: 'savena',
    seedA: null,
    seedB: null,
    feederAId: null,
    feederBId: null,
    isAutomatic: false,
    startsAt: null,
    pitchNumber: null,
    durationMinutes: null,
    ...overrides,
  };
}
