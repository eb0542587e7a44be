import type { Language, Sport } from '@cinque/core';

interface EventTexts {
  localeTag: string;
  sports: Record<Sport, string>;
  pitch: string;
  unknownTeam: string;
  cancelled: string;
}

/** The words that web pages and the calendar feed share. */
export const EVENT_TEXTS: Record<Language, EventTexts> = {
  en: {
    localeTag: 'en-GB',
    sports: {
      five_a_side: 'Five-a-side',
      seven_a_side: 'Seven-a-side',
      football: 'Football',
      basketball: 'Basketball',
      volleyball: 'Volleyball',
      beach_volleyball: 'Beach volleyball',
      handball: 'Handball',
    },
    pitch: 'Pitch',
    unknownTeam: 'To be decided',
    cancelled: 'Cancelled',
  },
  it: {
    localeTag: 'it-IT',
    sports: {
      five_a_side: 'Calcio a 5',
      seven_a_side: 'Calcio a 7',
      football: 'Calcio',
      basketball: 'Basket',
      volleyball: 'Pallavolo',
      beach_volleyball: 'Beach volley',
      handball: 'Pallamano',
    },
    pitch: 'Campo',
    unknownTeam: 'Da definire',
    cancelled: 'Annullata',
  },
};

/** Formats two calendar dates as "16–17 Jan 2027", or as one date if they are equal. */
export function formatDateRange(
  { startDate, endDate }: { startDate: string; endDate: string },
  language: Language,
): string {
  const format = new Intl.DateTimeFormat(EVENT_TEXTS[language].localeTag, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  return format.formatRange(new Date(startDate), new Date(endDate));
}
