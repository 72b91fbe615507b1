import { sumCounts } from './figures';

export const MAX_COMPARED_COUNT = 3;

/** Returns the highest value, or undefined when fewer than two values exist or all of them are equal. */
export function findLeadingValue(values: (number | null | undefined)[]): number | undefined {
  const presentValues = values.filter((value) => typeof value === 'number');
  return new Set(presentValues).size > 1 ? Math.max(...presentValues) : undefined;
}

/** Returns each course of the professors once, with the courses that most of them teach first. */
export function listComparableCourses<Course extends { id: string }>(professors: { courses: Course[] }[]): Course[] {
  const courses = professors.flatMap((professor) => professor.courses);
  const countProfessors = (course: Course): number => courses.filter(({ id }) => id === course.id).length;
  const distinctCourses = [...new Map(courses.map((course) => [course.id, course])).values()];
  return distinctCourses.sort((first, second) => countProfessors(second) - countProfessors(first));
}

/** Returns the percentage of reported grades that are an A or a B, or null with no distribution. */
export function getTopGradePercent(grades: { letter: string; count: number }[]): number | null {
  const topGrades = grades.filter(({ letter }) => letter === 'A' || letter === 'B');
  return grades.length > 0 ? (100 * sumCounts(topGrades)) / sumCounts(grades) : null;
}
