import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import type { Page } from '@playwright/test';

import { getText, pressButton } from '../support/actions';
import { LONG_TEAM_NAMES } from '../support/competition';
import { expect, test } from '../support/fixtures';
import { captureWebPage, WEB_OUTPUT_DIRECTORY } from '../support/screenshots';

function printPage(page: Page, name: string) {
  return page.pdf({ path: `${WEB_OUTPUT_DIRECTORY}/${name}.pdf`, preferCSSPageSize: true });
}

test('invite pages', async ({ server, page }) => {
  const { match, host } = await createTestMatch(server, { title: 'The weekly five', participantCount: 8 });
  await page.goto(`${server.url}/join/${match.invite.code}`);
  await captureWebPage(page, 'invite-match');
  const { tournament } = await createTestTournament(server, { namedTeamCount: 5 });
  await page.goto(`${server.url}/join/${tournament.invite.code}`);
  await captureWebPage(page, 'invite-tournament', [390]);
  await page.goto(`${server.url}/live/${tournament.id}`);
  await captureWebPage(page, 'before-draw', [390]);
  await host.api.post(`/matches/${match.id}/cancellation`);
  await page.goto(`${server.url}/join/${match.invite.code}`);
  await captureWebPage(page, 'invite-closed', [390]);
  await page.goto(`${server.url}/join/AAAAAA`);
  await captureWebPage(page, 'invite-unknown', [390]);
});

test('public tournament page', async ({ server, page, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    namedTeamCount: 12,
    bestNextPlacedCount: 2,
    hasThirdPlaceMatch: true,
    isPublished: true,
  });
  await playFixtures(10);
  await page.goto(`${server.url}/live/${tournament.id}`);
  await captureWebPage(page, 'running');
  await printPage(page, 'running');
  await page.getByRole('combobox').selectOption({ label: tournament.teams[0].name });
  await expect(page.locator('.fixture')).toHaveCount(3);
  await page.getByRole('heading', { level: 1 }).scrollIntoViewIfNeeded();
  await captureWebPage(page, 'one-team', [390]);
  await page.context().setOffline(true);
  await getText(page, 'Reconnecting…').waitFor();
  await page.screenshot({ path: `${WEB_OUTPUT_DIRECTORY}/offline-390.dark.png` });
  await page.context().setOffline(false);

  const finished = await createFinishedTournament(server, { namedTeamCount: 4 });
  await page.goto(`${server.url}/join/${finished.tournament.invite.code}`);
  await captureWebPage(page, 'invite-finished', [390]);
  await page.goto(`${server.url}/live/${finished.tournament.id}`);
  await captureWebPage(page, 'finished');

  const phone = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}` });
  await pressButton(phone.page, 'Share the web page');
  await getText(phone.page, `Follow ${tournament.name} live: ${tournament.publicPageUrl}`).waitFor();
});

test('public page of a league whose schedule has several pages', async ({ server, page }) => {
  const { tournament, playFixtures } = await createDrawnTournament(server, {
    namedTeamCount: 20,
    isPublished: true,
  });
  await playFixtures(12);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${server.url}/live/${tournament.id}`);
  await page.getByRole('combobox', { name: 'Show the rounds' }).selectOption({ index: 1 });
  await page.getByRole('heading', { name: 'Round 19' }).waitFor();
  await page.screenshot({ path: `${WEB_OUTPUT_DIRECTORY}/later-rounds-390.png` });
});

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' });

  test('public page of 64 teams with long names', async ({ server, page }) => {
    const { tournament, playFixtures } = await createScheduledTournament(server, {
      format: 'knockout',
      teamNames: LONG_TEAM_NAMES,
    });
    await playFixtures(5);
    await page.goto(`${server.url}/live/${tournament.id}`);
    await captureWebPage(page, 'cup', [320]);
    await printPage(page, 'cup');

    const league = await createScheduledTournament(server, {
      teamNames: LONG_TEAM_NAMES.slice(0, 3),
      isPublished: true,
    });
    await page.goto(`${server.url}/live/${league.tournament.id}`);
    await captureWebPage(page, 'league', [320]);
  });
});
