import {
  type Fixture,
  getMatchEnd,
  getResumptionMs,
  isFinal,
  planTimetable,
  type RestShortfall,
  type TimetablePlan,
  type TimetableSettings,
  timetableSettingsSchema,
} from '@cinque/core';
import { useDeferredValue, useMemo } from 'react';

import { useNow } from '../useNow';

/** A planned fixture. A slot is a kick-off time that one or more pitches share. */
export interface TimetableCell {
  slotIndex: number;
  pitchNumber: number;
  kind: 'group' | 'knockout' | 'final';
}

export interface TimetableSummary {
  startsAt: Date;
  endsAt: Date;
  cells: TimetableCell[];
  pitchCount: number;
  slotCount: number;
  restShortfalls: RestShortfall[];
}

/** Plans the timetable as the server would. Returns undefined while `values` are invalid. */
export function useTimetablePreview(
  fixtures: Fixture[],
  values: TimetableSettings,
  timeZone: string,
): TimetableSummary | undefined {
  // Planning thousands of fixtures would otherwise delay the control that changed.
  const deferredValues = useDeferredValue(values);
  const resumptionMs = getResumptionMs(fixtures, useNow());
  return useMemo(() => {
    const settings = timetableSettingsSchema.safeParse(deferredValues).data;
    if (settings === undefined) {
      return undefined;
    }
    const plan = planTimetable(fixtures, settings, timeZone, resumptionMs);
    return summarizeTimetable(plan, fixtures, settings.pitchCount);
  }, [deferredValues, fixtures, timeZone, resumptionMs]);
}

function summarizeTimetable(
  { bookings, restShortfalls }: TimetablePlan,
  fixtures: Fixture[],
  pitchCount: number,
): TimetableSummary | undefined {
  const [firstBooking] = bookings;
  const lastBooking = bookings.at(-1);
  if (firstBooking === undefined || lastBooking === undefined) {
    return undefined;
  }
  const kickOffs = [...new Set(bookings.map(({ startsAt }) => startsAt))];
  const slotIndexes = new Map(kickOffs.map((startsAt, index) => [startsAt, index]));
  const cellKinds = new Map(fixtures.map((fixture) => [fixture.id, getCellKind(fixture)]));

  return {
    startsAt: new Date(firstBooking.startsAt),
    endsAt: getMatchEnd(lastBooking),
    cells: bookings.map(({ fixtureId, startsAt, pitchNumber }) => ({
      slotIndex: slotIndexes.get(startsAt) ?? 0,
      pitchNumber,
      kind: cellKinds.get(fixtureId) ?? 'group',
    })),
    pitchCount,
    slotCount: kickOffs.length,
    restShortfalls,
  };
}

function getCellKind(fixture: Fixture): TimetableCell['kind'] {
  if (fixture.stage === 'group') {
    return 'group';
  }
  return isFinal(fixture) ? 'final' : 'knockout';
}
