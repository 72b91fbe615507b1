import { buildCourse, buildRecord, buildTerm } from '../../tests/gpa/records';
import { planImport } from './planImport';
import { applyEdits } from './record';
import { findStartingOverlap, planExclusion } from './startingOverlap';
import { summarizeRecord } from './summarizeRecord';
import type { GpaRecord, GpaTerm } from './types';

const fall = buildTerm([buildCourse('C', 10)], { name: 'Fall 2026' });
const spring = buildTerm([buildCourse('A', 10)], { name: 'Spring 2027' });
/** Covers the fall term and 10 earlier credits of A. */
const starting = { gpa: 3, credits: 20, scale: '4.0' } as const;
const withStarting = buildRecord([spring], { starting });
const withFall = buildRecord([fall]);

function summarizeImport(guest: GpaRecord, account: GpaRecord, coveredTerms: GpaTerm[]) {
  const merged = applyEdits(account, planImport(guest, account));
  return summarizeRecord(applyEdits(merged, planExclusion(coveredTerms, merged)));
}

describe.each([
  ['guest', withStarting, withFall],
  ['account', withFall, withStarting],
])("the %s's starting GPA", (_, guest, account) => {
  test('may cover a term that only the other record lists', () => {
    expect(findStartingOverlap(guest, account)).toEqual({ starting, terms: [fall] });
  });

  test('counts a covered term once', () => {
    expect(summarizeImport(guest, account, [fall]).cumulative).toMatchObject({ gpa: 3.33, credits: 30 });
  });

  test('puts a covered term first', () => {
    expect(summarizeImport(guest, account, [fall]).terms.map(({ term }) => term.id)).toEqual([fall.id, spring.id]);
  });

  test('counts beside a term that it does not cover', () => {
    expect(summarizeImport(guest, account, []).cumulative).toMatchObject({ gpa: 3, credits: 40 });
  });
});

test('a term that both records list is not covered', () => {
  const account = buildRecord([buildTerm([buildCourse('A', 10)], { name: 'spring 2027' })]);

  expect(findStartingOverlap(withStarting, account)).toBeUndefined();
});

test('a term that follows an equal starting GPA is not covered', () => {
  expect(findStartingOverlap(buildRecord([fall], { starting }), withStarting)).toBeUndefined();
});
