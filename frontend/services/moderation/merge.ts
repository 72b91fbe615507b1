import { navigationRef } from '../navigation';

export type MergeSource = { type: 'professor' | 'course'; id: string; name: string; universityId: string };

/** Opens the screen on which a moderator chooses the entry that source is merged into. */
export function openMerge(source: MergeSource): void {
  navigationRef.navigate('MergeEntry', source);
}
