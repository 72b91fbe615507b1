import { runAsStudent } from '../account/access';
import type { Schemas } from '../api/types';
import { navigationRef } from '../navigation';

type EntryReference = { type: Schemas['EntryType']; id: string };

const ENTRY_PATHS = { university: 'universities', professor: 'professors', course: 'courses' };

/** Returns the deep link path of an entry's screen. */
export function buildEntryPath({ type, id }: EntryReference): string {
  return `${ENTRY_PATHS[type]}/${id}`;
}

/** Opens the review form, after any sign-in. It edits the user's review when there is one. */
export function openReviewForm({ type, id }: EntryReference): void {
  runAsStudent(() => navigationRef.navigate('WriteReview', { targetType: type, targetId: id }));
}

export function openComparison(professorIds: string[], courseId?: string): void {
  navigationRef.navigate('Compare', { ids: professorIds.join(','), courseId });
}

export function openRatingsTab(): void {
  navigationRef.navigate('Tabs', { screen: 'Ratings' }, { pop: true });
}
