import type { GpaGrade, GpaScale } from './types';

/** Grades that no GPA counts. They are labelled in words, because their abbreviations differ by country. */
export const UNGRADED_MARKS = ['pass', 'no_credit', 'withdrawn', 'in_progress'] as const;

export type UngradedMark = (typeof UNGRADED_MARKS)[number];
export type LetterGrade = Exclude<GpaGrade, UngradedMark>;

/** Grade points, best grade first. */
export const GRADE_POINTS: Record<GpaScale, Partial<Record<LetterGrade, number>>> = {
  '4.0': { A: 4, 'A-': 3.7, 'B+': 3.3, B: 3, 'B-': 2.7, 'C+': 2.3, C: 2, 'C-': 1.7, 'D+': 1.3, D: 1, F: 0 },
  '5.0': { A: 5, 'B+': 4.5, B: 4, 'C+': 3.5, C: 3, 'D+': 2.5, D: 2, F: 0 },
  saudi_5: { 'A+': 5, A: 4.75, 'B+': 4.5, B: 4, 'C+': 3.5, C: 3, 'D+': 2.5, D: 2, F: 1 },
  saudi_4: { 'A+': 4, A: 3.75, 'B+': 3.5, B: 3, 'C+': 2.5, C: 2, 'D+': 1.5, D: 1, F: 0 },
  qatar_uae_4: { A: 4, 'B+': 3.5, B: 3, 'C+': 2.5, C: 2, 'D+': 1.5, D: 1, F: 0 },
};

export const SCALES = Object.keys(GRADE_POINTS) as GpaScale[];

export function isLetterGrade(grade: GpaGrade): grade is LetterGrade {
  return !UNGRADED_MARKS.some((mark) => mark === grade);
}

export function listLetterGrades(scale: GpaScale): LetterGrade[] {
  return Object.keys(GRADE_POINTS[scale]) as LetterGrade[];
}

export function getMaxPoints(scale: GpaScale): number {
  return Math.max(...Object.values(GRADE_POINTS[scale]));
}

export function getMinPoints(scale: GpaScale): number {
  return Math.min(...Object.values(GRADE_POINTS[scale]));
}

/** A starting or target GPA carries over to another scale only when both have the same maximum. */
export function haveSameMaximum(first: GpaScale, second: GpaScale): boolean {
  return getMaxPoints(first) === getMaxPoints(second);
}
