import type { ServiceContext } from '@cinque/server/context';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';

import type { FakeClock } from '../fakes/server/fakeClock';

/** A seed step sets `clock` back to create past records through the services. */
export interface SeedContext extends ServiceContext {
  clock: FakeClock;
  getUserId: (userIndex: number) => string;
}

const DEMO_TIME_ZONE = 'Europe/Rome';
// Read once, so that day offsets stay consistent in a seed that runs across midnight.
const PROCESS_START_TIME = new Date();

/** Returns the calendar date in Bologna, `dayOffset` days from today. */
export function getDemoDate(dayOffset: number, now = PROCESS_START_TIME): string {
  return formatISO(addDays(toZonedTime(now, DEMO_TIME_ZONE), dayOffset), { representation: 'date' });
}

/** Returns the instant at `time` (HH:mm) in Bologna, `dayOffset` days from today. */
export function getDemoTime(dayOffset: number, time: string): Date {
  return fromZonedTime(`${getDemoDate(dayOffset)}T${time}`, DEMO_TIME_ZONE);
}
