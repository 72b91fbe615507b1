import { isLetterGrade } from './scales';
import type { GpaCourse } from './types';

/** Groups the courses that `replacesId` links, directly or through another attempt. */
function assignGroupIds(courses: GpaCourse[]): Map<string, string> {
  const groupIds = new Map(courses.map(({ id }) => [id, id]));
  for (const course of courses) {
    const keptId = groupIds.get(course.replacesId);
    if (keptId === undefined) continue;
    const mergedId = groupIds.get(course.id);
    for (const [courseId, groupId] of groupIds) {
      if (groupId === mergedId) groupIds.set(courseId, keptId);
    }
  }
  return groupIds;
}

/**
 * Returns the IDs of the attempts that a later one replaces, for `courses` in chronological order.
 * A retake replaces nothing while it is excluded or has no letter grade.
 */
export function findReplacedIds(courses: GpaCourse[]): Set<string> {
  const groupIds = assignGroupIds(courses);
  const gradedAttempts = courses.filter((course) => course.included && isLetterGrade(course.grade));
  const latestIds = new Map(gradedAttempts.map(({ id }) => [groupIds.get(id), id]));
  return new Set(gradedAttempts.map(({ id }) => id).filter((id) => latestIds.get(groupIds.get(id)) !== id));
}
