import {
  type Fixture,
  getMatchEnd,
  getResumptionMs,
  planTimetable,
  type RestShortfall,
  type TimetablePlan,
  type TimetableSettings,
  timetableSettingsSchema,
} from '@cinque/core';
import { useDeferredValue, useMemo } from 'react';

import { useNow } from '../useNow';

export interface TimetableSummary {
  startsAt: Date;
  endsAt: Date;
  matchCount: number;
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
    return settings && summarizeTimetable(planTimetable(fixtures, settings, timeZone, resumptionMs));
  }, [deferredValues, fixtures, timeZone, resumptionMs]);
}

function summarizeTimetable({ bookings, restShortfalls }: TimetablePlan): TimetableSummary | undefined {
  const [firstBooking] = bookings;
  const lastBooking = bookings.at(-1);
  if (firstBooking === undefined || lastBooking === undefined) {
    return undefined;
  }
  return {
    startsAt: new Date(firstBooking.startsAt),
    endsAt: getMatchEnd(lastBooking),
    matchCount: bookings.length,
    slotCount: new Set(bookings.map(({ startsAt }) => startsAt)).size,
    restShortfalls,
  };
}
