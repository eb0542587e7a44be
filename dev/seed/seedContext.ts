import type { ServiceContext } from '@cinque/server/context';
import { addDays } from 'date-fns/addDays';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { FakeClock } from '../fakes/server/fakeClock';

/** A seed step sets `clock` back to create past records through the services. */
export interface SeedContext extends ServiceContext {
  clock: FakeClock;
  getUserId: (userIndex: number) => string;
}

const DEMO_TIME_ZONE = 'Europe/Rome';

/** Returns the calendar date in Bologna, `dayOffset` days from today. */
export function getDemoDate(dayOffset: number): string {
  return formatInTimeZone(addDays(new Date(), dayOffset), DEMO_TIME_ZONE, 'yyyy-MM-dd');
}

/** Returns the instant at `time` (HH:mm) in Bologna, `dayOffset` days from today. */
export function getDemoTime(dayOffset: number, time: string): Date {
  return fromZonedTime(`${getDemoDate(dayOffset)}T${time}`, DEMO_TIME_ZONE);
}
