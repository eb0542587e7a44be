import {
  type Fixture,
  getMatchEnd,
  planTimetable,
  type RestShortfall,
  type TimetableSettings,
  timetableSettingsSchema,
} from '@cinque/core';
import { useDeferredValue, useMemo } from 'react';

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
  return useMemo(() => {
    const settings = timetableSettingsSchema.safeParse(deferredValues).data;
    return settings && summarizeTimetable(fixtures, settings, timeZone);
  }, [deferredValues, fixtures, timeZone]);
}

function summarizeTimetable(
  fixtures: Fixture[],
  settings: TimetableSettings,
  timeZone: string,
): TimetableSummary | undefined {
  const { bookings, restShortfalls } = planTimetable(fixtures, settings, timeZone);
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
