import type { Schemas } from '../api/types';
import { navigationRef } from '../navigation';

const ROUTE_NAMES = { university: 'University', professor: 'Professor', course: 'Course' } as const;

export function openEntry({ type, id }: { type: Schemas['EntryType']; id: string }): void {
  navigationRef.navigate(ROUTE_NAMES[type], { id });
}
