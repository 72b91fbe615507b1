import { calculateGpa, sumCredits, type WeightedGrade } from './calculateGpa';
import { removeDeleted } from './record';
import { findReplacedIds } from './retakes';
import { GRADE_POINTS, haveSameMaximum, isLetterGrade } from './scales';
import type { GpaCourse, GpaRecord, GpaScale, GpaTerm } from './types';

export type GpaResult = {
  /** Null without credits, or when `unknownReason` is set. */
  gpa: number | null;
  unknownReason: 'grade_not_on_scale' | 'starting_on_other_scale' | null;
  credits: number;
  grades: WeightedGrade[];
};

export type TermSummary = { term: GpaTerm; result: GpaResult; cumulative: GpaResult };

export type GpaSummary = {
  /** Oldest first, without deleted terms and courses. */
  terms: TermSummary[];
  cumulative: GpaResult;
  replacedIds: Set<string>;
  /** The latest term that has graded credits. */
  latestTerm: TermSummary | undefined;
  /** How far `latestTerm` moved the cumulative GPA. */
  latestChange: number | null;
};

export function needsRegrading(course: GpaCourse, scale: GpaScale): boolean {
  return isLetterGrade(course.grade) && GRADE_POINTS[scale][course.grade] === undefined;
}

function calculateResult(courses: GpaCourse[], { scale, starting }: Pick<GpaRecord, 'scale' | 'starting'>): GpaResult {
  const grades: WeightedGrade[] = starting ? [{ points: starting.gpa, credits: starting.credits }] : [];
  let unknownReason: GpaResult['unknownReason'] =
    starting && !haveSameMaximum(starting.scale, scale) ? 'starting_on_other_scale' : null;
  for (const { included, grade, credits } of courses) {
    if (!included || !isLetterGrade(grade)) continue;
    const points = GRADE_POINTS[scale][grade];
    if (points === undefined) unknownReason = 'grade_not_on_scale';
    grades.push({ points: points ?? 0, credits });
  }
  return { gpa: unknownReason ? null : calculateGpa(grades), unknownReason, credits: sumCredits(grades), grades };
}

/** A replaced attempt stays in its own term's GPA, and leaves the cumulative GPA from the retake's term on. */
function calculateCumulative(terms: GpaTerm[], record: GpaRecord): GpaResult {
  const courses = terms.flatMap((term) => term.courses);
  const replacedIds = findReplacedIds(courses);
  const countedCourses = courses.filter(({ id }) => !replacedIds.has(id));
  return calculateResult(countedCourses, record);
}

export function summarizeRecord(record: GpaRecord): GpaSummary {
  const liveTerms = removeDeleted(record).terms;
  const terms = liveTerms.map((term, index) => ({
    term,
    result: calculateResult(term.courses, { scale: record.scale }),
    cumulative: calculateCumulative(liveTerms.slice(0, index + 1), record),
  }));
  const cumulative = calculateCumulative(liveTerms, record);
  const latestTerm = terms.filter(({ result }) => result.credits > 0).at(-1);
  const previousGpa = latestTerm
    ? calculateCumulative(liveTerms.slice(0, terms.indexOf(latestTerm)), record).gpa
    : null;
  return {
    terms,
    cumulative,
    replacedIds: findReplacedIds(liveTerms.flatMap((term) => term.courses)),
    latestTerm,
    latestChange:
      cumulative.gpa === null || previousGpa === null ? null : Math.round((cumulative.gpa - previousGpa) * 100) / 100,
  };
}
