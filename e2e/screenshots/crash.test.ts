import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('a screen that throws', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/settings/calendar' });

  // The screen destructures this reply, so it throws while rendering.
  await page.route('**/api/me/calendar-feed', (route) => route.fulfill({ body: 'null' }));
  await page.reload();

  await getText(page, 'This screen stopped working').waitFor();
  await captureScreen(page, 'crash/screen');
});
