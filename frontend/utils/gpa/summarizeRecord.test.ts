import { buildCourse, buildRecord, buildTerm } from '../../tests/gpa/records';
import { UNGRADED_MARKS } from './scales';
import { summarizeRecord } from './summarizeRecord';
import type { GpaCourse, GpaRecord } from './types';

function summarizeTerms(coursesByTerm: GpaCourse[][], fields: Partial<GpaRecord> = {}) {
  const terms = coursesByTerm.map((courses) => buildTerm(courses));
  return summarizeRecord(buildRecord(terms, fields));
}

test('a 3-credit A and a 4-credit B give 3.43', () => {
  expect(summarizeTerms([[buildCourse('A', 3), buildCourse('B', 4)]]).cumulative.gpa).toBe(3.43);
});

test("Prince Sultan University's published example gives 3.02, 2.83 and 2.93", () => {
  const first = [buildCourse('B+', 2), buildCourse('C', 3), buildCourse('A', 3), buildCourse('B', 4)];
  const second = [buildCourse('A+', 2), buildCourse('B', 3), buildCourse('C', 4), buildCourse('B', 3)];
  const { terms, cumulative } = summarizeTerms([first, second], { scale: 'saudi_4' });

  expect([...terms.map(({ result }) => result.gpa), cumulative.gpa]).toEqual([3.02, 2.83, 2.93]);
});

test.each([
  ['5.0', 2.5],
  ['saudi_5', 2.88],
  ['qatar_uae_4', 2],
] as const)('an A and an F on the %s scale give %d', (scale, expected) => {
  expect(summarizeTerms([[buildCourse('A', 3), buildCourse('F', 3)]], { scale }).cumulative.gpa).toBe(expected);
});

test.each(UNGRADED_MARKS)('%s is not counted', (mark) => {
  expect(summarizeTerms([[buildCourse(mark, 3)]]).cumulative).toMatchObject({ gpa: null, credits: 0 });
});

test('excluded and deleted courses are not counted', () => {
  const courses = [
    buildCourse('A', 3),
    buildCourse('B', 4, { included: false }),
    buildCourse('F', 4, { deletedRevision: 1 }),
  ];
  expect(summarizeTerms([courses]).cumulative.gpa).toBe(4);
});

test('a grade that the scale lacks hides only the GPAs that depend on it', () => {
  const { terms } = summarizeTerms([[buildCourse('A', 3)], [buildCourse('A-', 3)]], { scale: '5.0' });

  expect(terms[0]?.cumulative.gpa).toBe(5);
  expect(terms[1]?.cumulative).toMatchObject({ gpa: null, unknownReason: 'grade_not_on_scale' });
});

test('the starting GPA counts in the cumulative GPA only', () => {
  const { terms } = summarizeTerms([[buildCourse('A', 10)]], { starting: { gpa: 3, credits: 30, scale: '4.0' } });
  expect(terms[0]).toMatchObject({ result: { gpa: 4 }, cumulative: { gpa: 3.25, credits: 40 } });
});

test('a starting GPA out of 4 is not read as one out of 5', () => {
  const { cumulative } = summarizeTerms([], { scale: '5.0', starting: { gpa: 3, credits: 30, scale: '4.0' } });
  expect(cumulative).toMatchObject({ gpa: null, unknownReason: 'starting_on_other_scale' });
});

test('the latest change skips a term that has no grades yet', () => {
  const terms = [[buildCourse('B', 3)], [buildCourse('A', 3)], [buildCourse('in_progress', 3)]];
  expect(summarizeTerms(terms).latestChange).toBe(0.5);
});

describe('retakes', () => {
  const failed = buildCourse('F', 3);
  const firstTerm = [failed, buildCourse('B', 3)];

  test('both attempts count until one replaces the other', () => {
    expect(summarizeTerms([firstTerm, [buildCourse('A', 3)]]).cumulative.gpa).toBe(2.33);
  });

  test("a retake replaces the earlier attempt from the retake's term on", () => {
    const { terms } = summarizeTerms([firstTerm, [buildCourse('A', 3, { replacesId: failed.id })]]);
    expect(terms.map(({ cumulative }) => cumulative.gpa)).toEqual([1.5, 3.5]);
  });

  test.each([{ included: false }, { grade: 'in_progress' }] as const)('a retake with %j replaces nothing', (fields) => {
    const retake = buildCourse('A', 3, { replacesId: failed.id, ...fields });
    expect(summarizeTerms([firstTerm, [retake]]).cumulative.gpa).toBe(1.5);
  });

  test('a third attempt replaces the first through a withdrawn second', () => {
    const second = buildCourse('withdrawn', 3, { replacesId: failed.id });
    const third = buildCourse('A', 3, { replacesId: second.id });
    expect(summarizeTerms([firstTerm, [second], [third]]).cumulative.gpa).toBe(3.5);
  });

  test('of two attempts that replace each other, the later counts', () => {
    const retake = buildCourse('A', 3, { replacesId: failed.id });
    expect(summarizeTerms([[{ ...failed, replacesId: retake.id }], [retake]]).cumulative.gpa).toBe(4);
  });
});
