import type { Language } from '@cinque/core';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { formatInTimeZone } from 'date-fns-tz';

const DATE_LOCALES = { en: enGB, it };

/** Formats as "Thu 14 Jan, 21:00". A notification may be read days later, so the date is never relative. */
export function formatKickOff(startsAt: string, timeZone: string, language: Language): string {
  const text = formatInTimeZone(startsAt, timeZone, 'EEE d MMM, HH:mm', { locale: DATE_LOCALES[language] });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats as "Thu 14 Jan, 21:00 · Centro Sportivo Barca". */
export function formatKickOffAndVenue(
  { startsAt, venue }: { startsAt: string; venue: { name: string; timeZone: string } },
  language: Language,
): string {
  return `${formatKickOff(startsAt, venue.timeZone, language)} · ${venue.name}`;
}
