import { useEffect, useState } from 'react';

/** Returns the seconds left of durationMs after startTime, rounded up and updated each second. */
export function useCountdown(startTime: number, durationMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  // A new startTime can be later than the last update of now.
  const elapsedMs = Math.max(0, now - startTime);
  return Math.max(0, Math.ceil((durationMs - elapsedMs) / 1000));
}
