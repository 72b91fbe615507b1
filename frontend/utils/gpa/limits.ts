import { limits } from '../../services/api/limits.gen';
import { removeDeleted } from './record';
import type { GpaRecord } from './types';

export const MAX_TERM_COUNT = limits.GpaLimits.termCount.maximum;
export const MAX_COURSE_COUNT = limits.GpaLimits.courseCount.maximum;

export function exceedsLimits(record: GpaRecord): boolean {
  const { terms } = removeDeleted(record);
  return terms.length > MAX_TERM_COUNT || terms.some((term) => term.courses.length > MAX_COURSE_COUNT);
}
