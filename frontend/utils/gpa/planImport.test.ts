import { buildCourse, buildRecord, buildTerm } from '../../tests/gpa/records';
import { planImport } from './planImport';
import { applyEdits, EMPTY_RECORD } from './record';
import { summarizeRecord } from './summarizeRecord';
import type { GpaRecord } from './types';

function importRecord(guest: GpaRecord, account: GpaRecord) {
  return applyEdits(account, planImport(guest, account));
}

function listCourseNames(record: GpaRecord) {
  return record.terms.map((term) => term.courses.map(({ name }) => name));
}

const buildNamedCourse = (name: string) => buildCourse('A', 3, { name });

test('an empty account takes the whole record', () => {
  const starting = { gpa: 4.2, credits: 60, scale: 'saudi_5' } as const;
  const guest = buildRecord([buildTerm([buildCourse('A+', 3, { included: false })])], { scale: 'saudi_5', starting });

  expect(importRecord(guest, EMPTY_RECORD)).toEqual(guest);
});

test('terms of one name merge without repeating a course', () => {
  const account = buildRecord([
    buildTerm([buildNamedCourse('Calculus'), buildNamedCourse('Art')], { name: 'Fall 2026' }),
  ]);
  const guest = buildRecord([
    buildTerm([buildNamedCourse('calculus'), buildNamedCourse('Physics')], { name: 'fall2026' }),
  ]);

  expect(listCourseNames(importRecord(guest, account))).toEqual([['Calculus', 'Art', 'Physics']]);
});

test('two identical guest courses stay two', () => {
  const account = buildRecord([buildTerm([buildNamedCourse('')])]);
  const guest = buildRecord([buildTerm([buildNamedCourse(''), buildNamedCourse('')])]);

  expect(listCourseNames(importRecord(guest, account))).toEqual([['', '']]);
});

test("a retake links to the account's copy of the earlier attempt", () => {
  const failed = buildCourse('F', 3);
  const retakeTerm = buildTerm([buildCourse('A', 3, { replacesId: failed.id })], { name: 'Spring 2027' });
  const merged = importRecord(
    buildRecord([buildTerm([failed]), retakeTerm]),
    buildRecord([buildTerm([buildCourse('F', 3)])]),
  );

  expect(summarizeRecord(merged).cumulative.gpa).toBe(4);
});

test('an account with terms keeps its scale', () => {
  const account = buildRecord([buildTerm([])], { scale: 'saudi_4' });
  expect(importRecord(buildRecord([buildTerm([])]), account).scale).toBe('saudi_4');
});

test('a second import adds nothing', () => {
  const guest = buildRecord([buildTerm([buildNamedCourse('Calculus')])], { scale: '5.0' });
  expect(planImport(guest, importRecord(guest, EMPTY_RECORD))).toEqual([]);
});

test('a retake keeps its link when the replaced attempt is in a later term that the account has', () => {
  const [guestAttempt, accountAttempt] = [buildCourse('F', 3), buildCourse('F', 3)];
  const retake = buildCourse('A', 3, { replacesId: guestAttempt.id });
  const guest = buildRecord([buildTerm([retake], { name: 'Spring 2027' }), buildTerm([guestAttempt])]);

  const edits = planImport(guest, buildRecord([buildTerm([accountAttempt])]));

  expect(edits.at(-1)).toMatchObject({ courseId: retake.id, course: { replacesId: accountAttempt.id } });
});
