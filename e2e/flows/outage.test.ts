import { dropDatabaseConnections } from '@cinque/dev/testing/databaseFaults';
import { createTestThread, insertTestMessages, sendTestMessage } from '@cinque/dev/testing/factories/chat';

import { getText } from '../support/actions';
import { expect, test } from '../support/fixtures';

test.afterEach(({ server }) => {
  server.logger.silent = false;
});

test('an open chat catches up by itself after the server loses its database connections', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  const { page } = await openPhone({ user: player, path: `/matches/${threadId}?tab=chat` });
  await sendTestMessage(server, { threadId, sender: host, text: 'Pitch is booked' });
  await expect(getText(page, 'Pitch is booked')).toBeVisible();

  // This factory emits no event, like a write whose event is lost in the outage.
  await insertTestMessages(server, { threadId, sender: host, messageCount: 1 });
  server.logger.silent = true;
  await dropDatabaseConnections(server);

  await expect(getText(page, 'Message 1')).toBeVisible({ timeout: 20_000 });
});
