import * as z from 'zod';

import { idempotencyShape, instantSchema, localDateSchema } from './common';

export const MAX_PITCH_COUNT = 32;
export const MIN_FIXTURE_MINUTES = 5;
export const MAX_FIXTURE_MINUTES = 180;
export const MAX_CHANGEOVER_MINUTES = 60;
export const MAX_REST_MINUTES = 240;
export const MAX_DELAY_MINUTES = 180;
export const MAX_KICK_OFF_TIME_COUNT = 12;
export const MAX_SKIPPED_DATE_COUNT = 60;

/** Monday first, numbered as by `Date.getDay`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const localTimeSchema = z.iso.time({ precision: -1 });
const pitchNumberSchema = z.int().min(1).max(MAX_PITCH_COUNT);
const durationSchema = z.int().min(MIN_FIXTURE_MINUTES).max(MAX_FIXTURE_MINUTES);

const commonShape = {
  startDate: localDateSchema,
  pitchCount: pitchNumberSchema,
  matchMinutes: durationSchema,
};

const oneDaySettingsSchema = z
  .object({
    mode: z.literal('one_day'),
    ...commonShape,
    firstKickOffTime: localTimeSchema,
    /** Fixtures that would start later move to the next day. Null lets play continue past midnight. */
    lastKickOffTime: localTimeSchema.nullable(),
    changeoverMinutes: z.int().min(0).max(MAX_CHANGEOVER_MINUTES),
    minRestMinutes: z.int().min(0).max(MAX_REST_MINUTES),
    /** Stops play on every pitch when that is the only way to meet `minRestMinutes`. */
    hasRestBreaks: z.boolean(),
  })
  .refine(
    ({ firstKickOffTime, lastKickOffTime }) => (lastKickOffTime ?? firstKickOffTime) >= firstKickOffTime,
    {
      path: ['lastKickOffTime'],
      params: { errorCode: 'LAST_KICK_OFF_TOO_EARLY' },
    },
  );
export type OneDaySettings = z.infer<typeof oneDaySettingsSchema>;

const leagueSettingsSchema = z
  .object({
    mode: z.literal('league'),
    ...commonShape,
    weekday: z.literal(WEEKDAYS),
    kickOffTimes: z
      .array(localTimeSchema)
      .min(1)
      .max(MAX_KICK_OFF_TIME_COUNT)
      .overwrite((times) => [...times].sort()),
    skippedDates: z.array(localDateSchema).max(MAX_SKIPPED_DATE_COUNT),
  })
  .refine(({ kickOffTimes, matchMinutes }) => areTimesSpaced(kickOffTimes, matchMinutes), {
    path: ['kickOffTimes'],
    params: { errorCode: 'KICK_OFF_TIMES_OVERLAP' },
  });
export type LeagueSettings = z.infer<typeof leagueSettingsSchema>;

/** Dates and times are local to the venue. */
export const timetableSettingsSchema = z.discriminatedUnion('mode', [
  oneDaySettingsSchema,
  leagueSettingsSchema,
]);
export type TimetableSettings = z.infer<typeof timetableSettingsSchema>;

export interface SavedTimetable {
  settings: TimetableSettings | null;
}

export const bookingSchema = z.object({
  startsAt: instantSchema,
  pitchNumber: pitchNumberSchema,
  durationMinutes: durationSchema,
});
/** When and where one fixture is played. */
export type Booking = z.infer<typeof bookingSchema>;

export const moveFixtureSchema = z.object({
  /** Null postpones the fixture without a new date. */
  booking: bookingSchema.nullable(),
  isClashAccepted: z.boolean().default(false),
});
export type MoveFixtureRequest = z.infer<typeof moveFixtureSchema>;

export const delayFixturesSchema = z.object({
  ...idempotencyShape,
  minutes: z.int().min(1).max(MAX_DELAY_MINUTES),
  /** `match_day` delays only the current or next day of play. */
  scope: z.enum(['all', 'match_day']).default('all'),
});
export type DelayFixturesRequest = z.infer<typeof delayFixturesSchema>;

export type TimetableErrorCode =
  | 'LAST_KICK_OFF_TOO_EARLY'
  | 'KICK_OFF_TIMES_OVERLAP'
  | 'TIMETABLE_IN_PAST'
  | 'NO_REMAINING_FIXTURES'
  | 'FIXTURE_NOT_MOVABLE'
  | 'FIXTURE_CLASH';

function areTimesSpaced(sortedTimes: string[], minGapMinutes: number): boolean {
  const minutesOfDay = sortedTimes.map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  return minutesOfDay.every(
    (minute, index) => (minutesOfDay[index + 1] ?? Infinity) - minute >= minGapMinutes,
  );
}
