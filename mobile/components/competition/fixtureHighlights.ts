import { type Fixture, isTeamFixture } from '@cinque/core';

import { compareKickOffs } from './scheduleItems';

const HIGHLIGHT_COUNT = 2;

interface FixtureHighlights {
  /** The pending fixture that kicks off first, which names the current round. */
  currentFixture: Fixture | undefined;
  nextFixtures: Fixture[];
  /** Latest first. */
  playedFixtures: Fixture[];
}

/** Selects the fixtures for Overview. The next fixture of `ownTeamId` is always among `nextFixtures`. */
export function selectFixtureHighlights(fixtures: Fixture[], ownTeamId?: string): FixtureHighlights {
  const sortedFixtures = [...fixtures].sort(compareKickOffs);
  const pendingFixtures = sortedFixtures.filter(({ status }) => status === 'pending');
  const ownFixture = pendingFixtures.find((fixture) => ownTeamId && isTeamFixture(fixture, ownTeamId));
  const soonestFixtures = pendingFixtures.slice(0, HIGHLIGHT_COUNT);

  return {
    currentFixture: pendingFixtures[0],
    nextFixtures:
      ownFixture && !soonestFixtures.includes(ownFixture)
        ? [...soonestFixtures.slice(0, -1), ownFixture]
        : soonestFixtures,
    playedFixtures: sortedFixtures
      .filter(({ status }) => status === 'played')
      .slice(-HIGHLIGHT_COUNT)
      .reverse(),
  };
}
