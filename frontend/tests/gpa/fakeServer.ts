import type { GpaServer } from '../../stores/gpa/GpaReplica';
import { applyEdits, EMPTY_RECORD, removeDeleted } from '../../utils/gpa/record';
import type { GpaRecord, GpaRejectionCode, QueuedEdit } from '../../utils/gpa/types';

function findRejectionCode(record: GpaRecord, edit: QueuedEdit): GpaRejectionCode | null {
  if (!('termId' in edit) || ['add_term', 'delete_term', 'restore_term', 'delete_course'].includes(edit.type))
    return null;
  const term = removeDeleted(record).terms.find(({ id }) => id === edit.termId);
  if (!term) return 'term_deleted';
  return edit.type === 'update_course' && !term.courses.some(({ id }) => id === edit.courseId)
    ? 'course_deleted'
    : null;
}

/** An in-memory `/gpa/terms`. The browser tests run the same simulation against the real server. */
export function createFakeServer(initialRecord = EMPTY_RECORD): GpaServer {
  let record = initialRecord;
  const outcomes = new Map<string, GpaRejectionCode | null>();
  return {
    fetchRecord: async () => record,
    sendEdits: async (edits) => {
      for (const edit of edits.filter(({ id }) => !outcomes.has(id))) {
        outcomes.set(edit.id, findRejectionCode(record, edit));
        record = applyEdits(record, [edit]);
      }
      const rejections = edits.flatMap(({ id }) => {
        const code = outcomes.get(id);
        return code ? [{ operationId: id, code }] : [];
      });
      return { record, rejections };
    },
  };
}
