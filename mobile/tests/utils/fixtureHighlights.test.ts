import { selectFixtureHighlights } from '../../components/competition/fixtureHighlights';
import { buildFixture } from '../support/fixtures';

it('orders nextFixtures by kick-off, not by sequence', () => {
  const postponedFixture = buildFixture({ sequence: 1, startsAt: '2027-01-16T12:00:00.000Z' });
  const earlierFixture = buildFixture({ sequence: 2, startsAt: '2027-01-16T10:00:00.000Z' });

  const { nextFixtures } = selectFixtureHighlights([postponedFixture, earlierFixture]);

  expect(nextFixtures).toEqual([earlierFixture, postponedFixture]);
});

it('includes the next fixture of ownTeamId when others kick off sooner', () => {
  const otherFixtures = [1, 2, 3].map((sequence) => buildFixture({ sequence }));
  const ownFixture = buildFixture({ sequence: 4, teamBId: 'pratello' });

  const { nextFixtures } = selectFixtureHighlights([...otherFixtures, ownFixture], 'pratello');

  expect(nextFixtures).toEqual([otherFixtures[0], ownFixture]);
});

it('lists the latest played fixtures first, without a forfeit of a later round', () => {
  const fixtures = [1, 2, 3].map((sequence) => buildFixture({ sequence, status: 'played' }));
  const forfeit = buildFixture({ sequence: 9, status: 'forfeit' });

  const { playedFixtures } = selectFixtureHighlights([...fixtures, forfeit]);

  expect(playedFixtures).toEqual([fixtures[2], fixtures[1]]);
});
