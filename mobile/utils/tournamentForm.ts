import {
  buildFormatPlan,
  DEFAULT_SPORT,
  type FormatPlan,
  type FormatSettings,
  levelSchema,
  MIN_TOURNAMENT_TEAMS,
  planFormat,
  requiredVenueSchema,
  SPORT_DEFINITIONS,
  type TournamentDetail,
  type TournamentSettings,
  tournamentSettingsSchema,
} from '@cinque/core';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { nextSaturday } from 'date-fns/nextSaturday';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import type { SchemaForm } from '../hooks/useSchemaForm';
import { getPhoneTimeZone, type LocalDateTime, toInstant, toLocalDateTime } from './dates';

const DEFAULT_MAX_TEAMS = 8;
const DEFAULT_GROUP_SIZE = 4;
const DEFAULT_ADVANCE_PER_GROUP = 2;
const MIN_NOTICE_DAYS = 6;
const DEFAULT_DEADLINE_TIME = '20:00';
const LAST_MINUTE_OF_DAY = '23:59';

export const tournamentFormSchema = tournamentSettingsSchema
  .pick({
    name: true,
    sport: true,
    format: true,
    maxTeams: true,
    teamSize: true,
    visibility: true,
    startDate: true,
    endDate: true,
  })
  .extend({
    hasSeveralGroups: z.boolean(),
    groupSize: z.int(),
    advancePerGroup: z.int(),
    bestNextPlacedCount: z.int(),
    hasReturnLeg: z.boolean(),
    hasThirdPlaceMatch: z.boolean(),
    isOfficial: z.boolean(),
    level: levelSchema.nullable(),
    registrationDeadline: z.object({ date: z.iso.date(), time: z.iso.time() }),
    venue: requiredVenueSchema,
  });
export type TournamentFormValues = z.input<typeof tournamentFormSchema>;
type ParsedTournamentForm = z.output<typeof tournamentFormSchema>;
export type TournamentForm = SchemaForm<TournamentFormValues, ParsedTournamentForm>;

/** Returns a one-day cup on the first Saturday that leaves a week to register. */
export function getNewTournamentValues(now: Date): TournamentFormValues {
  const startDate = toCalendarDate(nextSaturday(addDays(now, MIN_NOTICE_DAYS)));
  return {
    name: '',
    sport: DEFAULT_SPORT,
    format: 'mixed',
    maxTeams: DEFAULT_MAX_TEAMS,
    teamSize: SPORT_DEFINITIONS[DEFAULT_SPORT].defaultTeamSize,
    hasSeveralGroups: false,
    groupSize: DEFAULT_GROUP_SIZE,
    advancePerGroup: DEFAULT_ADVANCE_PER_GROUP,
    bestNextPlacedCount: 0,
    hasReturnLeg: false,
    hasThirdPlaceMatch: false,
    startDate,
    endDate: startDate,
    registrationDeadline: getDefaultDeadline(startDate, getPhoneTimeZone(), now),
    venue: null,
    visibility: 'private',
    isOfficial: false,
    level: null,
  };
}

export function toTournamentFormValues(tournament: TournamentDetail): TournamentFormValues {
  return tournamentFormSchema.parse({
    ...tournament,
    hasSeveralGroups: tournament.format === 'groups' && tournament.groupSize !== null,
    groupSize: tournament.groupSize ?? DEFAULT_GROUP_SIZE,
    advancePerGroup: tournament.advancePerGroup ?? DEFAULT_ADVANCE_PER_GROUP,
    hasReturnLeg: tournament.legCount === 2,
    registrationDeadline: toLocalDateTime(tournament.registrationDeadline, tournament.venue.timeZone),
  });
}

/** Drops the values of the fields that the chosen format hides. */
export function toFormatSettings(values: TournamentFormValues): FormatSettings {
  const isMixed = values.format === 'mixed';
  const hasGroupSize = isMixed || (values.format === 'groups' && values.hasSeveralGroups);
  return {
    format: values.format,
    legCount: values.format !== 'knockout' && values.hasReturnLeg ? 2 : 1,
    groupSize: hasGroupSize ? values.groupSize : null,
    advancePerGroup: isMixed ? values.advancePerGroup : null,
    bestNextPlacedCount: isMixed ? values.bestNextPlacedCount : 0,
    hasThirdPlaceMatch: values.format !== 'groups' && values.hasThirdPlaceMatch,
  };
}

/** Returns the plan that the form draws. For impossible `values`, its bracket is limited to a possible size. */
export function buildPreviewPlan(values: TournamentFormValues): FormatPlan {
  const plan = buildFormatPlan(toFormatSettings(values), values.maxTeams);
  if (values.format !== 'mixed') {
    return plan;
  }
  const knockoutTeamCount = Math.min(Math.max(plan.knockoutTeamCount, MIN_TOURNAMENT_TEAMS), values.maxTeams);
  return {
    ...plan,
    knockoutTeamCount,
    matchCount: plan.matchCount + knockoutTeamCount - plan.knockoutTeamCount,
  };
}

/** Returns the `bestNextPlacedCount` that removes the bracket's byes, or null if it has none or no count does. */
export function findBracketFillingCount(values: TournamentFormValues): number | null {
  const settings = toFormatSettings(values);
  const { byeCount } = buildFormatPlan(settings, values.maxTeams);
  if (values.format !== 'mixed' || byeCount === 0) {
    return null;
  }
  const bestNextPlacedCount = settings.bestNextPlacedCount + byeCount;
  return planFormat({ ...settings, bestNextPlacedCount }, values.maxTeams).isValid
    ? bestNextPlacedCount
    : null;
}

/** Returns the time zone of `venue`, or the phone's until a venue is chosen. */
export function getFormTimeZone(venue: TournamentFormValues['venue']): string {
  return venue?.timeZone ?? getPhoneTimeZone();
}

/** Rounds to the nearest day, as the console's countdown does. Returns 0 for a deadline that has passed. */
export function countDaysToDeadline(
  { registrationDeadline, venue }: Pick<TournamentFormValues, 'registrationDeadline' | 'venue'>,
  now: Date,
): number {
  const deadlineMs = Date.parse(toInstant(registrationDeadline, getFormTimeZone(venue)));
  return Math.max(0, Math.round((deadlineMs - now.getTime()) / millisecondsInDay));
}

/** The deadline is read in the venue's time zone. */
export function toTournamentSettings(values: ParsedTournamentForm): TournamentSettings {
  const { name, sport, maxTeams, teamSize, isOfficial, level, visibility, startDate, endDate, venue } =
    values;
  return {
    ...toFormatSettings(values),
    name,
    sport,
    maxTeams,
    teamSize,
    isOfficial,
    level,
    visibility,
    startDate,
    endDate,
    venueId: venue.id,
    registrationDeadline: toInstant(values.registrationDeadline, venue.timeZone),
  };
}

/** After the draw, the settings that the form hides keep their stored values. */
export function toDrawnTournamentSettings(
  values: ParsedTournamentForm,
  tournament: TournamentDetail,
): TournamentSettings {
  const { name, startDate, endDate, level, visibility, venue } = values;
  return tournamentSettingsSchema.parse({
    ...tournament,
    name,
    startDate,
    endDate,
    level,
    visibility,
    venueId: venue.id,
  });
}

/** Returns the dates that follow a new `startDate`: the length stays, and a deadline that the user chose stays while it fits. */
export function shiftTournamentDates(
  values: TournamentFormValues,
  startDate: string,
  now: Date,
): Pick<TournamentFormValues, 'endDate' | 'registrationDeadline'> {
  const timeZone = getFormTimeZone(values.venue);
  const extraDayCount = Math.max(
    0,
    differenceInCalendarDays(parseISO(values.endDate), parseISO(values.startDate)),
  );
  const deadline = values.registrationDeadline;
  const previousDefault = getDefaultDeadline(values.startDate, timeZone, now);
  const isDefault = deadline.date === previousDefault.date && deadline.time === previousDefault.time;

  return {
    endDate: toCalendarDate(addDays(parseISO(startDate), extraDayCount)),
    registrationDeadline:
      isDefault || deadline.date > startDate ? getDefaultDeadline(startDate, timeZone, now) : deadline,
  };
}

/** Returns the evening before `startDate`, or the end of `startDate` if that evening has passed. */
function getDefaultDeadline(startDate: string, timeZone: string, now: Date): LocalDateTime {
  const previousEvening = {
    date: toCalendarDate(addDays(parseISO(startDate), -1)),
    time: DEFAULT_DEADLINE_TIME,
  };
  return new Date(toInstant(previousEvening, timeZone)) > now
    ? previousEvening
    : { date: startDate, time: LAST_MINUTE_OF_DAY };
}

function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
