import type { Clock } from '@cinque/server/adapters/clock';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** A clock that runs at normal speed, at an adjustable offset from the system clock. */
export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceBy(duration: Duration): void;
  resetTime(): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceBy(duration) {
      this.setTime(add(this.now(), duration));
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
