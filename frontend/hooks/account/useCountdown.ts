import { useEffect, useState } from 'react';

/** Returns the whole seconds until endTime, updated each second. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((endTime - now) / 1000));
}
