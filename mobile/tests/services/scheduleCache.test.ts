import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { getRecordQueryKey } from '../../services/recordCache';
import { cacheFixtureChanges } from '../../services/scheduleCache';

const id = 'tournament-id';
const queryKey = getRecordQueryKey({ topic: 'schedule', id });
const schedule = {
  id,
  version: 4,
  fixtures: [
    { id: 'first', status: 'pending' },
    { id: 'second', status: 'pending' },
  ],
};
const playedFixture = { id: 'second', status: 'played' };

function receiveChange(version) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, schedule);
  cacheFixtureChanges(queryClient, { id, version, fixtures: [playedFixture] });
  return queryClient;
}

it('merges the next version', () => {
  expect(receiveChange(5).getQueryData(queryKey)).toEqual({
    id,
    version: 5,
    fixtures: [schedule.fixtures[0], playedFixture],
  });
});

it('keeps the identity of an unchanged fixture', () => {
  expect(receiveChange(5).getQueryData(queryKey).fixtures[0]).toBe(schedule.fixtures[0]);
});

it('ignores a version that the cache already holds', () => {
  expect(receiveChange(4).getQueryData(queryKey)).toBe(schedule);
});

it('invalidates the schedule after a missed version', async () => {
  const queryClient = receiveChange(6);

  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
});

it('invalidates the schedule again if the next version precedes the refetch', async () => {
  const queryClient = receiveChange(6);
  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));

  cacheFixtureChanges(queryClient, { id, version: 7, fixtures: [playedFixture] });

  await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
});
