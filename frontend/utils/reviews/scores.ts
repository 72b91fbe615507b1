/** The scores of a review for each target type, in the order of the form. */
export const SCORE_NAMES = {
  professor: ['quality', 'difficulty'],
  course: ['rating', 'difficulty', 'workload'],
  university: ['facilities', 'programs', 'studentLife'],
} as const;

export type ScoreName = (typeof SCORE_NAMES)[keyof typeof SCORE_NAMES][number];

export const GRADES = ['A+', 'A', 'A-', 'B+', 'B', 'B-', 'C+', 'C', 'C-', 'D+', 'D', 'F'];
