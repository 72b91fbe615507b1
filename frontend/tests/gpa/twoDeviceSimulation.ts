import assert from 'node:assert/strict';
import fc from 'fast-check';
import type { GpaServer } from '../../stores/gpa/GpaReplica';
import { removeDeleted } from '../../utils/gpa/record';
import type { GpaEdit, GpaRecord, QueuedEdit } from '../../utils/gpa/types';
import { createId } from './records';
import { startDevice } from './TestDevice';

const EDIT_KINDS = [
  'add_term',
  'add_course',
  'add_course',
  'rename',
  'name',
  'credits',
  'move',
  'delete_term',
  'delete_course',
  'undo',
] as const;
const FAULTS = ['none', 'request_lost', 'response_lost', 'killed_before_write'] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  editKind: fc.constantFrom(...EDIT_KINDS),
  choice: fc.nat(18),
  syncFault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });

function createEdit({ editKind, choice }: Step, record: GpaRecord, lastEdit: GpaEdit | undefined): GpaEdit {
  if (editKind === 'undo' && lastEdit?.type === 'delete_term') return { ...lastEdit, type: 'restore_term' };
  if (editKind === 'undo' && lastEdit?.type === 'delete_course') return { ...lastEdit, type: 'restore_course' };
  const { terms } = removeDeleted(record);
  const term = terms[choice % terms.length];
  if (!term || editKind === 'add_term') return { type: 'add_term', termId: createId(), termName: `Term ${choice}` };

  const termId = term.id;
  const beforeTermId = terms[0]?.id ?? termId;
  const courseId = term.courses[choice % term.courses.length]?.id;
  if (editKind === 'rename') return { type: 'rename_term', termId, termName: `Renamed ${choice}` };
  if (editKind === 'delete_term') return { type: 'delete_term', termId };
  if (editKind === 'move' && beforeTermId !== termId) return { type: 'move_term', termId, beforeTermId };
  if (courseId && editKind === 'name')
    return { type: 'update_course', termId, courseId, course: { name: `Name ${choice}` } };
  if (courseId && editKind === 'credits')
    return { type: 'update_course', termId, courseId, course: { credits: (choice + 1) / 2 } };
  if (courseId && editKind === 'delete_course') return { type: 'delete_course', termId, courseId };
  return { type: 'add_course', termId, courseId: createId(), course: { name: 'New', credits: 3, grade: 'B' } };
}

/** The oracle: each item's fields as its accepted edits wrote them, in the order of their first arrival. */
function collectExpectedItems(acceptedEdits: QueuedEdit[]) {
  const items = new Map<string, { termId: string; isDeleted?: boolean; name?: string; credits?: number }>();
  for (const edit of acceptedEdits) {
    if (edit.type === 'update_settings' || edit.type === 'move_term') continue;
    const id = 'courseId' in edit ? edit.courseId : edit.termId;
    // Deleting a course that is gone, or whose term is, changes nothing.
    if (edit.type === 'delete_course' && (!items.has(id) || items.get(edit.termId)?.isDeleted)) continue;
    const item = { termId: edit.termId, ...items.get(id), isDeleted: edit.type.startsWith('delete') };
    if ('termName' in edit) item.name = edit.termName;
    items.set(id, 'course' in edit ? { ...item, ...edit.course } : item);
  }
  return [...items]
    .filter(([, item]) => !item.isDeleted && !items.get(item.termId)?.isDeleted)
    .map(([id, item]) => [id, item.name, item.credits].join());
}

function collectActualItems(record: GpaRecord) {
  return removeDeleted(record).terms.flatMap((term) => [
    [term.id, term.name, undefined].join(),
    ...term.courses.map((course) => [course.id, course.name, course.credits].join()),
  ]);
}

/** Runs the steps on two devices, syncs both, and asserts that they converge and that no edit is lost. */
export async function assertConvergence(steps: Step[], server: GpaServer) {
  const arrivedEdits = new Map<string, QueuedEdit>();
  const observedServer: GpaServer = {
    fetchRecord: server.fetchRecord,
    sendEdits: (edits) => {
      for (const edit of edits) arrivedEdits.set(edit.id, edit);
      return server.sendEdits(edits);
    },
  };
  const devices = [await startDevice(observedServer), await startDevice(observedServer)] as const;
  const lastEdits: GpaEdit[] = [];
  for (const step of steps) {
    const device = devices[step.deviceIndex === 0 ? 0 : 1];
    const edit = createEdit(step, device.replica.getState().record, lastEdits[step.deviceIndex]);
    lastEdits[step.deviceIndex] = edit;
    await device.replica.applyEdits([edit]);
    if (step.syncFault) await device.sync(step.syncFault);
  }
  for (const device of [...devices, ...devices]) await device.sync();

  const record = await server.fetchRecord();
  const rejections = devices.flatMap((device) => device.replica.getState().rejections);
  const acceptedEdits = [...arrivedEdits.values()].filter(({ id }) => !rejections.some(({ edit }) => edit.id === id));
  for (const device of devices) assert.deepEqual(device.replica.getState().record, record);
  assert.equal(arrivedEdits.size, steps.length);
  assert.equal(acceptedEdits.length + rejections.length, steps.length);
  assert.deepEqual(collectActualItems(record).sort(), collectExpectedItems(acceptedEdits).sort());
}
