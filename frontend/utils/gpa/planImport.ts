import { toAsciiDigits } from '../text';
import { isRecordEmpty, removeDeleted } from './record';
import type { GpaCourse, GpaEdit, GpaRecord, GpaSettingsChange } from './types';

export function foldName(name: string): string {
  return toAsciiDigits(name).toLowerCase().replace(/\s+/g, '');
}

function isSameCourse(first: GpaCourse, second: GpaCourse): boolean {
  return (
    foldName(first.name) === foldName(second.name) && first.credits === second.credits && first.grade === second.grade
  );
}

/** Removes and returns the first match, so that one account item stands for one guest item at most. */
function takeMatch<Item>(items: Item[], isMatch: (item: Item) => boolean): Item | undefined {
  const index = items.findIndex(isMatch);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

function planSettings(guest: GpaRecord, account: GpaRecord): GpaEdit[] {
  const settings: GpaSettingsChange = {};
  if (isRecordEmpty(account) && guest.scale !== account.scale) settings.scale = guest.scale;
  if (guest.starting && !account.starting) settings.starting = guest.starting;
  if (guest.target && !account.target) settings.target = guest.target;
  return Object.keys(settings).length > 0 ? [{ type: 'update_settings', settings }] : [];
}

/** Points a retake at the account's copy of the attempt that it replaces, which may lie in any term. */
function remapRetake(edit: GpaEdit, matchedCourseIds: Map<string, string>): GpaEdit {
  if (!('course' in edit)) return edit;
  const replacesId = matchedCourseIds.get(edit.course.replacesId ?? '');
  return replacesId ? ({ ...edit, course: { ...edit.course, replacesId } } as GpaEdit) : edit;
}

/**
 * Returns the edits that add a guest's record to an account's. Terms of one name become one term, a course that
 * the account's term already has is skipped, and the account's own settings stay. So a second import adds nothing.
 */
export function planImport(guest: GpaRecord, account: GpaRecord): GpaEdit[] {
  const unmatchedTerms = removeDeleted(account).terms;
  const matchedCourseIds = new Map<string, string>();
  const edits: GpaEdit[] = [];
  for (const term of removeDeleted(guest).terms) {
    const accountTerm =
      takeMatch(unmatchedTerms, ({ id }) => id === term.id) ??
      takeMatch(unmatchedTerms, ({ name }) => foldName(name) === foldName(term.name));
    const termId = accountTerm?.id ?? term.id;
    if (!accountTerm) edits.push({ type: 'add_term', termId, termName: term.name });

    const unmatchedCourses = accountTerm?.courses ?? [];
    for (const course of term.courses) {
      const { id: courseId, name, credits, grade, included, replacesId } = course;
      const match = takeMatch(unmatchedCourses, (other) => other.id === courseId || isSameCourse(other, course));
      if (!match) {
        edits.push({ type: 'add_course', termId, courseId, course: { name, credits, grade, included, replacesId } });
        continue;
      }
      matchedCourseIds.set(courseId, match.id);
      if (replacesId && !match.replacesId) {
        edits.push({ type: 'update_course', termId, courseId: match.id, course: { replacesId } });
      }
    }
  }
  return [...edits.map((edit) => remapRetake(edit, matchedCourseIds)), ...planSettings(guest, account)];
}
