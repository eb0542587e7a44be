import { logError, type Logger } from '../logger';

/**
 * Processes the due records of a recurring job in order. A failure is logged and leaves its record due
 * for the next run, so that one record cannot block the others.
 */
export async function processRecords<DueRecord>(
  logger: Logger,
  records: DueRecord[],
  processRecord: (record: DueRecord) => Promise<unknown>,
): Promise<void> {
  for (const record of records) {
    try {
      await processRecord(record);
    } catch (error) {
      logError(logger, `processing ${JSON.stringify(record)} failed`, error);
    }
  }
}
