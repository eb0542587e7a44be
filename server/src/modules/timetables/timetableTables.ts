import type { TimetableSettings } from '@cinque/core';
import type { JSONColumnType } from 'kysely';

export interface TimetableTables {
  /** The last saved settings, which fill the form again. The times themselves are columns of `fixtures`. */
  timetables: { tournamentId: string; settings: JSONColumnType<TimetableSettings> };
}
