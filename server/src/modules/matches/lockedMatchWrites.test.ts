import { createTestMatch, reloadMatch } from '@cinque/dev/testing/factories/matches';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

import { runInTransaction } from '../../database/transaction';
import { cancelLockedMatch } from './cancelMatch';
import { handOverLockedMatch } from './handOverMatch';
import { leaveLockedMatch } from './leaveMatch';
import { lockMatch } from './matchQueries';

const server = await setUpTestServer();

it.each(Object.entries({ cancelLockedMatch, handOverLockedMatch, leaveLockedMatch }))(
  "%s rolls back with the caller's transaction",
  async (_name, writeLockedMatch) => {
    const { match, players } = await createTestMatch(server, { participantCount: 2 });

    const operation = runInTransaction(server.context, async (transaction) => {
      await lockMatch(transaction.database, match.id);
      await writeLockedMatch(transaction, match, players[0].id);
      throw new Error('later step failed');
    });

    await expect(operation).rejects.toThrow('later step failed');
    expect(await reloadMatch(server, match)).toEqual(match);
  },
);
