import type { CompetitionUpdate, FixtureChanges, Schedule } from '@cinque/core';
import type { QueryClient } from '@tanstack/react-query';

import { cacheRecord, getRecordQueryKey } from './recordCache';

/** Merges `changes` into the cached schedule. Unchanged fixtures keep their identity, so their rows do not render again. */
export function cacheFixtureChanges(queryClient: QueryClient, changes: FixtureChanges): void {
  const queryKey = getRecordQueryKey({ topic: 'schedule', id: changes.id });
  const schedule = queryClient.getQueryData<Schedule>(queryKey);
  if (schedule !== undefined && schedule.version >= changes.version) {
    return;
  }

  const lacksEarlierChange =
    schedule?.version !== changes.version - 1 || queryClient.getQueryState(queryKey)?.isInvalidated;
  if (schedule !== undefined) {
    const changedFixtures = new Map(changes.fixtures.map((fixture) => [fixture.id, fixture]));
    queryClient.setQueryData<Schedule>(queryKey, {
      ...schedule,
      version: changes.version,
      fixtures: schedule.fixtures.map((fixture) => changedFixtures.get(fixture.id) ?? fixture),
    });
  }
  // A fetch that is in flight may have read the record before this change.
  if (lacksEarlierChange) {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function cacheCompetitionUpdate(
  queryClient: QueryClient,
  { changes, standings }: CompetitionUpdate,
): void {
  cacheFixtureChanges(queryClient, changes);
  cacheRecord(queryClient, 'standing', standings);
}
