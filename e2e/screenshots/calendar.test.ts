import { createTestMatch } from '@cinque/dev/testing/factories/matches';

import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('calendar feed', async ({ server, openPhone }) => {
  const { host } = await createTestMatch(server);
  server.clock.advanceBy({ days: 4 });
  await createTestMatch(server, { host });
  server.clock.resetTime();
  const { page } = await openPhone({ user: host, path: '/settings' });
  // The browser has no calendar app to take the address.
  await page.evaluate(() => void (window.open = () => null));
  await pressButton(page, /^Calendar/);
  await page.getByRole('img', { name: /^You play on/ }).waitFor();
  await captureScreen(page, 'calendar/off');
  await pressButton(page, 'Add to my calendar');
  await getText(page, 'Your private link').waitFor();
  await captureScreen(page, 'calendar/on');

  await pressButton(page, 'Turn off this link');
  await captureScreen(page, 'calendar/revoke');
  await pressButton(page, 'Turn off');
  await getText(page, 'Always up to date').waitFor();
  await captureLoadingAndError(page, 'calendar/feed', '**/api/me/calendar-feed');
});
