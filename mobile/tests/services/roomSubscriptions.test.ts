import { QueryClient } from '@tanstack/react-query';

import { getRecordQueryKey } from '../../services/recordCache';
import { createRoomSubscriptions } from '../../services/roomSubscriptions';

const room = { topic: 'schedule', id: 'tournament-id' };
const queryKey = getRecordQueryKey(room);
const schedule = { id: room.id, version: 3, fixtures: [] };

function createSubscriptionsWithCachedSchedule() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, schedule);
  const emit = jest.fn((_eventName, _payload, acknowledge) => acknowledge({ ok: true, data: null }));
  const { subscribeToRoom } = createRoomSubscriptions({ connected: true, on: jest.fn(), emit }, queryClient);
  return { queryClient, emit, subscribeToRoom };
}

it('sends the version of the cached record', () => {
  const { emit, subscribeToRoom } = createSubscriptionsWithCachedSchedule();

  subscribeToRoom(room);

  expect(emit).toHaveBeenCalledWith('room.subscribe', { ...room, knownVersion: 3 }, expect.any(Function));
});

it('sends no version for an invalidated record', async () => {
  const { queryClient, emit, subscribeToRoom } = createSubscriptionsWithCachedSchedule();
  await queryClient.invalidateQueries({ queryKey });

  subscribeToRoom(room);

  expect(emit).toHaveBeenCalledWith('room.subscribe', room, expect.any(Function));
});

it('keeps the cached record when the reply omits it', () => {
  const { queryClient, subscribeToRoom } = createSubscriptionsWithCachedSchedule();

  subscribeToRoom(room);

  expect(queryClient.getQueryData(queryKey)).toBe(schedule);
});
