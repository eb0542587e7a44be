import type { Room, TopicName, TopicRecords } from '@cinque/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

export function getRecordQueryKey(room: Room): QueryKey {
  return ['record', room.topic, room.id];
}

/** Caches `record` unless the cache holds a later version. Returns the later of the two. */
export function cacheRecord<Topic extends TopicName>(
  queryClient: QueryClient,
  topic: Topic,
  record: TopicRecords[Topic],
): TopicRecords[Topic] {
  const queryKey = getRecordQueryKey({ topic, id: record.id });
  const cachedRecord = queryClient.getQueryData<TopicRecords[Topic]>(queryKey);
  if (cachedRecord !== undefined && cachedRecord.version > record.version) {
    return cachedRecord;
  }
  // A query function that returns the stored instance spares TanStack Query a second deep comparison.
  return queryClient.setQueryData<TopicRecords[Topic]>(queryKey, record) ?? record;
}
