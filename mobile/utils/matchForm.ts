import {
  type Account,
  costTextSchema,
  DEFAULT_SPORT,
  getNextWeeklyStart,
  type Home,
  type MatchDetail,
  type MatchFacts,
  type MatchSettings,
  matchSettingsSchema,
  requiredVenueSchema,
  SPORT_DEFINITIONS,
} from '@cinque/core';
import { addDays } from 'date-fns/addDays';
import * as z from 'zod';

import type { SchemaForm } from '../hooks/useSchemaForm';
import { describeError } from '../locales/errorTexts';
import { i18n } from '../locales/i18n';
import type { RequestError } from '../services/requestError';
import { getPhoneTimeZone, toInstant, toLocalDateTime } from './dates';

const DEFAULT_START_TIME = '21:00';
const DEFAULT_DURATION_MINUTES = 60;

export const matchFormSchema = matchSettingsSchema.omit({ startsAt: true, venueId: true }).extend({
  title: matchSettingsSchema.shape.title.unwrap(),
  date: z.iso.date(),
  time: z.iso.time(),
  venue: requiredVenueSchema,
  repeatsWeekly: z.boolean(),
  cost: costTextSchema,
});
export type MatchFormValues = z.input<typeof matchFormSchema>;
type ParsedMatchForm = z.output<typeof matchFormSchema>;
export type MatchForm = SchemaForm<MatchFormValues, ParsedMatchForm>;

/** Returns a match for tomorrow, like the last one that the user hosted or else by their profile. */
export function getNewMatchValues(home: Home, account: Account, now: Date): MatchFormValues {
  const { date } = toLocalDateTime(addDays(now, 1), getPhoneTimeZone());
  if (home.lastHostedMatch !== null) {
    return { ...toMatchFormValues(home.lastHostedMatch), title: '', date };
  }

  const sport = account.sports[0] ?? DEFAULT_SPORT;
  return {
    title: '',
    sport,
    date,
    time: DEFAULT_START_TIME,
    venue: home.pastMatches.find((match) => match.sport === sport)?.venue ?? null,
    capacity: SPORT_DEFINITIONS[sport].defaultCapacity,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    level: account.level,
    visibility: 'private',
    repeatsWeekly: false,
    cost: '',
  };
}

/** Returns a copy of `match` on its next weekday. */
export function getPlayAgainValues(match: MatchDetail, now: Date): MatchFormValues {
  const startsAt = getNextWeeklyStart(match.startsAt, match.venue.timeZone, now).toISOString();
  return { ...toMatchFormValues({ ...match, startsAt }), cost: formatCostInput(match.costCents) };
}

export function toMatchFormValues(match: MatchFacts): MatchFormValues {
  const { title, sport, venue, capacity, durationMinutes, level, visibility } = match;
  const start = toLocalDateTime(match.startsAt, venue.timeZone);
  return {
    ...start,
    title,
    sport,
    venue,
    capacity,
    durationMinutes,
    level,
    visibility,
    repeatsWeekly: false,
    cost: '',
  };
}

/** The date and time are read in the venue's time zone. */
export function toMatchSettings({
  date,
  time,
  venue,
  repeatsWeekly,
  cost,
  ...settings
}: ParsedMatchForm): MatchSettings {
  return { ...settings, venueId: venue.id, startsAt: toInstant({ date, time }, venue.timeZone) };
}

export function formatCostInput(costCents: number | null): string {
  if (costCents === null) {
    return '';
  }
  return (costCents / 100).toLocaleString(i18n.t('dates.localeTag'), { minimumFractionDigits: 2 });
}

/** Shows a refusal of `startsAt` beside the kick-off time, since the form has no field of that name. */
export function showMatchRefusal(form: MatchForm, error: RequestError): void {
  if (error.details.field === 'startsAt') {
    form.setError('time', { message: describeError(error) }, { shouldFocus: true });
  } else {
    form.showRefusal(error);
  }
}
