import type { TopicName, TopicRecords } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheRecord, getRecordQueryKey } from '../services/recordCache';
import { isRefusal } from '../services/requestError';
import { useSession } from './session/useSession';
import { useApiQuery } from './useApiQuery';

interface LiveRecordOptions<Topic> {
  topic: Topic;
  id: string;
  /** The REST route that returns the same record. */
  path: string;
  enabled?: boolean;
}

/** Reads a record and follows its `<topic>.updated` events while the component is mounted. */
export function useLiveRecord<Topic extends TopicName>({
  topic,
  id,
  path,
  enabled = true,
}: LiveRecordOptions<Topic>): UseQueryResult<TopicRecords[Topic]> {
  const { api, queryClient, rooms } = useSession();
  const query = useApiQuery({
    queryKey: getRecordQueryKey({ topic, id }),
    queryFn: async () => cacheRecord(queryClient, topic, await api.get<TopicRecords[Topic]>(path)),
    meta: { isPersisted: true },
    enabled,
  });

  // A refused subscription starts a refetch, which clears `error` while there is no data.
  // Requiring data keeps that from subscribing again in a loop.
  const canSubscribe = enabled && query.data !== undefined && !isRefusal(query.error);
  useEffect(
    () => (canSubscribe ? rooms.subscribeToRoom({ topic, id }) : undefined),
    [rooms, topic, id, canSubscribe],
  );

  return query;
}
