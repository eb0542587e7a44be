import { describe, expect, it, vi } from 'vitest';

import { processRecords } from './processRecords';

async function processWithFirstFailure() {
  const logger = { error: vi.fn() };
  const processRecord = vi.fn().mockRejectedValueOnce(new Error('deadlock detected'));
  await processRecords(logger, [{ id: 1 }, { id: 2 }], processRecord);
  return { logger, processRecord };
}

describe('processRecords', () => {
  it('continues after a record fails', async () => {
    const { processRecord } = await processWithFirstFailure();

    expect(processRecord).toHaveBeenLastCalledWith({ id: 2 });
  });

  it('logs the record that failed', async () => {
    const { logger } = await processWithFirstFailure();

    expect(logger.error).toHaveBeenCalledExactlyOnceWith('processing {"id":1} failed', expect.anything());
  });
});
