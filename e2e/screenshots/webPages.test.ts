import { ROOT_DIRECTORY } from '@cinque/dev/environment';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import type { Page } from '@playwright/test';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}screenshots/web`;

async function captureWebPage(page: Page, url: string, name: string, widths = [390, 1280]) {
  await page.goto(url);
  for (const width of widths) {
    await page.setViewportSize({ width, height: 844 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${width}.${colorScheme}.png`,
        fullPage: true,
      });
    }
  }
}

function printPage(page: Page, name: string) {
  return page.pdf({ path: `${OUTPUT_DIRECTORY}/${name}.pdf`, preferCSSPageSize: true });
}

test('invite pages', async ({ server, page }) => {
  const { match, host } = await createTestMatch(server, { title: 'Thursday five', participantCount: 8 });
  await captureWebPage(page, `${server.url}/join/${match.invite.code}`, 'invite-match');
  const { tournament } = await createTestTournament(server, { namedTeamCount: 5 });
  await captureWebPage(page, `${server.url}/join/${tournament.invite.code}`, 'invite-tournament', [390]);
  await captureWebPage(page, `${server.url}/live/${tournament.id}`, 'before-draw', [390]);
  await host.api.post(`/matches/${match.id}/cancellation`);
  await captureWebPage(page, `${server.url}/join/${match.invite.code}`, 'invite-closed', [390]);
  await captureWebPage(page, `${server.url}/join/AAAAAA`, 'invite-unknown', [390]);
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
  await captureWebPage(page, `${server.url}/live/${tournament.id}`, 'running');
  await printPage(page, 'running');
  await page.context().setOffline(true);
  await getText(page, 'Reconnecting…').waitFor();
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/offline-1280.dark.png` });
  await page.context().setOffline(false);

  const finished = await createFinishedTournament(server, { namedTeamCount: 4 });
  await captureWebPage(page, `${server.url}/live/${finished.tournament.id}`, 'finished');

  const phone = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}` });
  await getText(phone.page, 'Live web page').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'web/app-link');
  await pressButton(phone.page, 'Share the web page');
  await getText(phone.page, `Follow ${tournament.name} live: ${tournament.publicPageUrl}`).waitFor();
});

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' });

  test('public page of 64 teams with long names', async ({ server, page }) => {
    const teamNames = Array.from(
      { length: 64 },
      (_, index) => `Polisportiva Dilettantistica Bolognin ${index + 10}`,
    );
    const { tournament, playFixtures } = await createScheduledTournament(server, {
      format: 'knockout',
      teamNames,
    });
    await playFixtures(5);
    await captureWebPage(page, `${server.url}/live/${tournament.id}`, 'cup', [320]);
    await printPage(page, 'cup');

    const league = await createScheduledTournament(server, {
      teamNames: teamNames.slice(0, 3),
      isPublished: true,
    });
    await captureWebPage(page, `${server.url}/live/${league.tournament.id}`, 'league', [320]);
  });
});
