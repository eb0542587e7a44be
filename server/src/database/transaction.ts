import type { ServiceContext } from '../context';

/** A `ServiceContext` whose `database` is an open transaction. */
export interface TransactionContext extends ServiceContext {
  /** Defers `callback`, typically a socket event, until the commit. A rollback discards it. */
  runAfterCommit(callback: () => void): void;
}

export async function runInTransaction<Result>(
  context: ServiceContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await context.database
    .transaction()
    .execute((database) =>
      operation({ ...context, database, runAfterCommit: (callback) => callbacks.push(callback) }),
    );
  for (const callback of callbacks) {
    callback();
  }
  return result;
}
