import type { Schemas } from '../../services/api/types';

export type GpaScale = Schemas['GpaScale'];
export type GpaGrade = Schemas['GpaGrade'];
export type GpaRecord = Schemas['GpaRecord'];
export type GpaTerm = Schemas['GpaTerm'];
export type GpaCourse = Schemas['GpaCourse'];
export type GpaFigure = Schemas['GpaFigure'];
export type GpaCourseChange = Schemas['GpaCourseChange'];
export type GpaSettingsChange = Schemas['GpaSettingsChange'];
export type GpaBatchResult = Schemas['GpaBatchResult'];
export type GpaRejectionCode = Schemas['GpaRejectionCode'];

type CourseReference = { termId: string; courseId: string };

/** An operation before it has an ID, with the fields that its type requires. */
export type GpaEdit =
  | { type: 'add_term' | 'rename_term'; termId: string; termName: string }
  | { type: 'move_term'; termId: string; beforeTermId: string }
  | { type: 'delete_term' | 'restore_term'; termId: string }
  | (CourseReference & { type: 'add_course'; course: GpaCourseChange & Pick<GpaCourse, 'credits' | 'grade'> })
  | (CourseReference & { type: 'update_course'; course: GpaCourseChange })
  | (CourseReference & { type: 'delete_course' | 'restore_course' })
  | { type: 'update_settings'; settings: GpaSettingsChange };

export type QueuedEdit = GpaEdit & { id: string };
