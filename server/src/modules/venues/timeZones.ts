import type { Coordinates } from '@cinque/core';
import { find as findTimeZones } from 'geo-tz';

/** Returns the IANA time zone at a point. */
export function getTimeZoneAt({ latitude, longitude }: Coordinates): string {
  const [timeZone] = findTimeZones(latitude, longitude);
  if (timeZone === undefined) {
    throw new RangeError(`no time zone at latitude ${latitude}, longitude ${longitude}`);
  }
  return timeZone;
}
