import { haveSameMaximum } from './scales';
import type { GpaCourse, GpaEdit, GpaFigure, GpaRecord, GpaSettingsChange, GpaTerm } from './types';

export const EMPTY_RECORD: GpaRecord = { scale: '4.0', terms: [] };

/** Marks a deletion that the server has not numbered yet. */
const LOCAL_REVISION = 0;

function isLive(item: GpaTerm | GpaCourse): boolean {
  return item.deletedRevision === undefined;
}

export function removeDeleted(record: GpaRecord): GpaRecord {
  const terms = record.terms.filter(isLive).map((term) => ({ ...term, courses: term.courses.filter(isLive) }));
  return { ...record, terms };
}

export function isRecordEmpty(record: GpaRecord): boolean {
  return !record.terms.some(isLive) && !record.starting && !record.target;
}

/** Returns the target, unless it was set on a scale with another maximum. */
export function getCurrentTarget({ target, scale }: GpaRecord): GpaFigure | undefined {
  return target && haveSameMaximum(target.scale, scale) ? target : undefined;
}

function updateItem<Item extends { id: string }>(items: Item[], id: string, update: (item: Item) => Item): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

function mergeFigure(current: GpaFigure | undefined, change: GpaFigure | undefined): GpaFigure | undefined {
  return change?.credits === 0 ? undefined : (change ?? current);
}

function applySettings(record: GpaRecord, change: GpaSettingsChange): GpaRecord {
  return {
    ...record,
    scale: change.scale ?? record.scale,
    starting: mergeFigure(record.starting, change.starting),
    target: mergeFigure(record.target, change.target),
  };
}

function applyCourseEdit(courses: GpaCourse[], edit: Extract<GpaEdit, { courseId: string }>): GpaCourse[] {
  switch (edit.type) {
    case 'add_course':
      if (courses.some(({ id }) => id === edit.courseId)) return courses;
      return [...courses, { id: edit.courseId, name: '', included: true, replacesId: '', ...edit.course }];
    case 'update_course':
      return updateItem(courses, edit.courseId, (course) => (isLive(course) ? { ...course, ...edit.course } : course));
    case 'delete_course':
      return updateItem(courses, edit.courseId, (course) => ({ ...course, deletedRevision: LOCAL_REVISION }));
    case 'restore_course':
      return updateItem(courses, edit.courseId, (course) => ({ ...course, deletedRevision: undefined }));
  }
}

function moveTerm(terms: GpaTerm[], moved: GpaTerm, beforeTermId: string): GpaTerm[] {
  const others = terms.filter((term) => term !== moved);
  const index = others.findIndex(({ id }) => id === beforeTermId);
  if (index < 0) return terms;
  return [...others.slice(0, index), moved, ...others.slice(index)].map((term, order) => ({ ...term, order }));
}

function applyTermEdit(terms: GpaTerm[], edit: Extract<GpaEdit, { termId: string }>): GpaTerm[] {
  const term = terms.find(({ id }) => id === edit.termId);
  if (edit.type === 'add_term' && !term) {
    return [...terms, { id: edit.termId, name: edit.termName, order: terms.length, courses: [] }];
  }
  if (!term || (!isLive(term) && edit.type !== 'restore_term')) return terms;

  const setFields = (fields: Partial<GpaTerm>): GpaTerm[] => updateItem(terms, term.id, () => ({ ...term, ...fields }));
  switch (edit.type) {
    case 'add_term':
      return terms;
    case 'rename_term':
      return setFields({ name: edit.termName });
    case 'move_term':
      return moveTerm(terms, term, edit.beforeTermId);
    case 'delete_term':
      return setFields({ deletedRevision: LOCAL_REVISION });
    case 'restore_term':
      return setFields({ deletedRevision: undefined });
    default:
      return setFields({ courses: applyCourseEdit(term.courses, edit) });
  }
}

/** Predicts the server's merge. An edit that does not apply is skipped here; the server reports it. */
export function applyEdits(record: GpaRecord, edits: GpaEdit[]): GpaRecord {
  return edits.reduce(
    (current, edit) =>
      edit.type === 'update_settings'
        ? applySettings(current, edit.settings)
        : { ...current, terms: applyTermEdit(current.terms, edit) },
    record,
  );
}
