import type { GpaBatchResult, GpaRecord, GpaRejectionCode, QueuedEdit } from '../../utils/gpa/types';

/** An edit that the server refused, with the names that its term and course had on this device. */
export type RejectedEdit = { edit: QueuedEdit; code: GpaRejectionCode; termName: string; courseName: string };

export function listRejectedEdits(batch: QueuedEdit[], result: GpaBatchResult, localRecord: GpaRecord): RejectedEdit[] {
  return batch.flatMap((edit) => {
    const rejection = result.rejections.find(({ operationId }) => operationId === edit.id);
    if (!rejection) return [];
    const term = localRecord.terms.find(({ id }) => 'termId' in edit && id === edit.termId);
    const course = term?.courses.find(({ id }) => 'courseId' in edit && id === edit.courseId);
    const editedName = 'course' in edit ? edit.course.name : undefined;
    return { edit, code: rejection.code, termName: term?.name ?? '', courseName: editedName ?? course?.name ?? '' };
  });
}
