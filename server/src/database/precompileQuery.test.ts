import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { type BindValue, precompileQuery } from './precompileQuery';

const server = await setUpTestServer();

describe('precompileQuery', () => {
  it('binds the values of each execution', async () => {
    const fetchRows = precompileQuery((database, bindValue: BindValue<{ text: string }>) =>
      database.selectNoFrom([bindValue('text').as('boundText'), sql.val('constant').as('constantText')]),
    );

    const results = await Promise.all(
      ['first', 'second'].map((text) => fetchRows(server.context.database, { text })),
    );

    expect(results).toEqual([
      [{ boundText: 'first', constantText: 'constant' }],
      [{ boundText: 'second', constantText: 'constant' }],
    ]);
  });

  it('runs in the transaction of each execution', async () => {
    const fetchTransactionId = precompileQuery((database) =>
      database.selectNoFrom(sql`pg_current_xact_id()`.as('id')),
    );
    await fetchTransactionId(server.context.database, {});

    const [firstId, secondId] = await server.context.database
      .transaction()
      .execute(async (transaction) => [
        await fetchTransactionId(transaction, {}),
        await fetchTransactionId(transaction, {}),
      ]);

    expect(secondId).toEqual(firstId);
  });
});
