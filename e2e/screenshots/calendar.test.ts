import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('calendar feed', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/settings' });
  await pressButton(page, /^Calendar/);
  await getText(page, 'Create my calendar link').waitFor();
  await captureScreen(page, 'calendar/off');
  await pressButton(page, 'Create my calendar link');
  await getText(page, 'Your private link').waitFor();
  await captureScreen(page, 'calendar/on');

  const small = await openPhone({ user, path: '/settings/calendar', isSmallItalian: true });
  await getText(small.page, 'Il tuo link privato').waitFor();
  await captureScreen(small.page, 'calendar/small-on');

  await pressButton(page, 'Turn off this link');
  await captureScreen(page, 'calendar/revoke');
  await pressButton(page, 'Turn off');
  await getText(page, 'Create my calendar link').waitFor();
  await captureLoadingAndError(page, 'calendar/feed', '**/api/me/calendar-feed');
});
