import { isReadyToPlay } from '@cinque/core';
import { buildResultRequest } from '@cinque/dev/testing/factories/competition';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { closeDueVotes } from '@cinque/server/modules/mvp/closeVotes';

import { getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { saveScores } from '../support/results';

test('12 teams go from the draw to a champion and an MVP', async ({ server, openPhone }) => {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    format: 'mixed',
    bestNextPlacedCount: 2,
    registeredTeamCount: 1,
    namedTeamCount: 11,
  });
  const path = `/tournaments/${tournament.id}`;
  const teamIds = tournament.teams.map((team) => team.id);
  const [{ team: champion, captain, members }] = registeredTeams;
  const mvp = members.find((member) => member.id !== captain.id);
  const { page } = await openPhone({ user: organizer, path: `${path}/console` });

  async function listFixtures() {
    return (await organizer.api.get(`${path}/schedule`)).data.fixtures;
  }
  /** The team that entered first wins, so the outcome does not depend on the random draw. */
  async function playReadyFixtures() {
    for (const fixture of (await listFixtures()).filter(isReadyToPlay)) {
      const isWonByA = teamIds.indexOf(fixture.teamAId) < teamIds.indexOf(fixture.teamBId);
      await organizer.api.put(
        `/fixtures/${fixture.id}/result`,
        buildResultRequest(fixture, isWonByA ? [2, 1] : [1, 2]),
      );
    }
  }

  await test.step('draw', async () => {
    await pressButton(page, 'Make the draw');
    await expect(getText(page, '3 groups of 4, top 2 and 2 best thirds, 25 matches')).toBeVisible();
    await pressButton(page, 'Draw and create fixtures');
  });

  await test.step('withdraw a team', async () => {
    await pressButton(page, new RegExp(tournament.teams.at(-1).name));
    await pressButton(page, 'Withdraw team');
    await pressButton(page.getByRole('dialog', { name: /^Withdraw/ }), 'Withdraw team');
    await expect(getText(page, 'Withdrawn')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Results 3 of 25 played' })).toBeVisible();
  });

  await test.step('confirm the qualifiers and reach the final', async () => {
    await playReadyFixtures();
    await pressButton(page, 'Review');
    await pressButton(page, 'Confirm qualifiers');
    await expect(getText(page, 'QF1')).toBeVisible();
    await playReadyFixtures();
    await playReadyFixtures();
    await expect(page.getByRole('heading', { name: 'Results 24 of 25 played' })).toBeVisible();
  });

  await test.step('enter the final, then correct it to a shoot-out', async () => {
    await pressButton(page, new RegExp(`^To be played Final.*${champion.name}`));
    await pressButton(page, 'Enter result');
    await saveScores(page, { [champion.name]: 1 });
    await pressButton(page, 'Correct result');
    await saveScores(page, { [champion.name]: 0, [`Penalties of ${champion.name}`]: 3 });
    await expect(getText(page, /^(3–0|0–3) on penalties$/)).toBeVisible();
    await expect.poll(async () => (await listFixtures()).at(-1)).toMatchObject({ scoreA: 0, scoreB: 0 });
    await pressButton(page, 'Back');
  });

  await test.step('close the tournament and vote', async () => {
    await pressButton(page, 'Close tournament');
    await pressButton(page.getByRole('dialog'), 'Close tournament');
    const { page: playerPage } = await openPhone({ user: captain, path });
    await expect(playerPage.getByRole('heading', { name: champion.name })).toBeVisible();

    await openTab(playerPage, 'MVP vote');
    await playerPage.getByRole('radio', { name: mvp.displayName }).click();
    await pressButton(playerPage, 'Vote');
    await expect(getText(playerPage, `You voted for ${mvp.displayName}.`)).toBeVisible();
    server.clock.setTime(new Date((await captain.api.get(`${path}/mvp`)).data.closesAt));
    await closeDueVotes(server.context);
    await playerPage.reload();
    await expect(playerPage.getByRole('heading', { name: mvp.displayName })).toBeVisible();
  });
});
