import { foldName } from './planImport';
import { removeDeleted } from './record';
import { isLetterGrade } from './scales';
import type { GpaCourse, GpaEdit, GpaFigure, GpaRecord, GpaTerm } from './types';

/** The starting GPA that an import leaves in the account, and the terms that it may cover, oldest first. */
export type StartingOverlap = { starting: GpaFigure; terms: GpaTerm[] };

function listCountedCourses(term: GpaTerm): GpaCourse[] {
  return term.courses.filter(({ included, grade }) => included && isLetterGrade(grade));
}

/**
 * A starting GPA covers the terms before those of its own record. It holds no term names, so only the
 * student knows whether it covers a term that just the other record lists.
 */
export function findStartingOverlap(guest: GpaRecord, account: GpaRecord): StartingOverlap | undefined {
  const [owner, other] = account.starting ? [account, guest] : [guest, account];
  const { starting } = owner;
  // Terms that follow a starting GPA of as many credits also follow this one.
  if (!starting || (other.starting?.credits ?? 0) >= starting.credits) return undefined;

  const ownTerms = removeDeleted(owner).terms;
  const terms = removeDeleted(other)
    .terms.filter((term) => !ownTerms.some(({ id, name }) => id === term.id || foldName(name) === foldName(term.name)))
    .filter((term) => listCountedCourses(term).length > 0);
  return terms.length > 0 ? { starting, terms } : undefined;
}

/** Returns the edits that take coveredTerms out of the GPA of the merged record, and put them first in it. */
export function planExclusion(coveredTerms: GpaTerm[], merged: GpaRecord): GpaEdit[] {
  const laterTerm = removeDeleted(merged).terms.find(({ id }) => !coveredTerms.some((term) => term.id === id));
  return coveredTerms.flatMap((term) => {
    const edits = listCountedCourses(term).map(({ id }): GpaEdit => ({
      type: 'update_course',
      termId: term.id,
      courseId: id,
      course: { included: false },
    }));
    if (laterTerm) edits.push({ type: 'move_term', termId: term.id, beforeTermId: laterTerm.id });
    return edits;
  });
}
