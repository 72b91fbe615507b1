import { useEffect, useState } from 'react';

/** Returns the seconds until endTime, rounded up and updated each second. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((endTime - now) / 1000));
}
