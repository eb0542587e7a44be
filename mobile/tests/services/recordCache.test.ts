import { QueryClient } from '@tanstack/react-query';

import { cacheRecord, getRecordQueryKey } from '../../services/recordCache';

it.each([
  [1, 2],
  [2, 1],
])('keeps version 2 when version %i arrives before version %i', (firstVersion, secondVersion) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  cacheRecord(queryClient, 'match', { id: 'match-id', version: firstVersion });
  cacheRecord(queryClient, 'match', { id: 'match-id', version: secondVersion });

  expect(queryClient.getQueryData(getRecordQueryKey({ topic: 'match', id: 'match-id' }))).toMatchObject({
    version: 2,
  });
});
