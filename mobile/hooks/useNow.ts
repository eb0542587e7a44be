import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 15_000;

/** Returns the current time, and renders again often enough for countdowns in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
