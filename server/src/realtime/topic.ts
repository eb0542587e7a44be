import type { TopicName, TopicRecords } from '@cinque/core';

import type { ServiceContext } from '../context';

/** What a module provides so that clients can subscribe to its records. */
export interface Topic<Name extends TopicName> {
  /** Throws an `ApiError` unless `userId` may read the record. */
  assertAccess(context: ServiceContext, userId: string, recordId: string): Promise<void>;
  getRecord(context: ServiceContext, recordId: string): Promise<TopicRecords[Name]>;
}
