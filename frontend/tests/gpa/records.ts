import type { GpaCourse, GpaGrade, GpaRecord, GpaTerm } from '../../utils/gpa/types';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildCourse(grade: GpaGrade, credits: number, fields: Partial<GpaCourse> = {}): GpaCourse {
  return { id: createId(), name: 'Course', grade, credits, included: true, replacesId: '', ...fields };
}

export function buildTerm(courses: GpaCourse[], fields: Partial<GpaTerm> = {}): GpaTerm {
  return { id: createId(), name: 'Fall 2026', order: 0, courses, ...fields };
}

export function buildRecord(terms: GpaTerm[], fields: Partial<GpaRecord> = {}): GpaRecord {
  return { scale: '4.0', terms, ...fields };
}
