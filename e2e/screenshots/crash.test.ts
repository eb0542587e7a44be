import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const VARIANTS = [
  { name: 'crash/screen', isSmallItalian: false, title: 'This screen stopped working' },
  { name: 'crash/small-screen', isSmallItalian: true, title: 'Questa schermata si è bloccata' },
];

for (const { name, isSmallItalian, title } of VARIANTS) {
  test(name, async ({ server, openPhone }) => {
    const user = await createTestUser(server);
    const { page } = await openPhone({ user, path: '/settings/calendar', isSmallItalian });

    // The screen destructures this reply, so it throws while rendering.
    await page.route('**/api/me/calendar-feed', (route) => route.fulfill({ body: 'null' }));
    await page.reload();

    await getText(page, title).waitFor();
    await captureScreen(page, name);
  });
}
