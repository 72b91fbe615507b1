import { useSelector } from '@legendapp/state/react';
import { formatAge } from '../../locales/format';
import { now$ } from '../../stores/timeline/clock';

/** Returns "12 min ago", and keeps it current in a memoized row. */
export function useAge(createdAt: string): string {
  return useSelector(() => {
    now$.get();
    return formatAge(createdAt);
  });
}
