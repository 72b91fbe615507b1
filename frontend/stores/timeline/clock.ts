import { observable } from '@legendapp/state';

const TICK_INTERVAL_MS = 30_000;

/** A coarse time. A selector that formats it re-renders its component only when the text changes. */
export const now$ = observable(Date.now());

/** Advances now$ until the returned function is called. */
export function startClock(): () => void {
  const timer = setInterval(() => now$.set(Date.now()), TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
