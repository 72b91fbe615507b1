import { abbreviateTermNames, suggestTermName } from './termNames';

test.each([
  [undefined, 'Spring 2027'],
  ['fall 2025', 'Spring 2026'],
  ['Spring 2026', 'Fall 2026'],
  ['Level 3', null],
])('the term after %s is %s', (previousName, expected) => {
  expect(suggestTermName(previousName, { fall: 'Fall', spring: 'Spring' }, new Date(2027, 0, 10))).toBe(expected);
});

test.each([
  { names: ['Fall 2024', 'Spring 2025'], expected: ['F24', 'S25'] },
  { names: ['Spring 2025', 'Summer 2025'], expected: ['Sp25', 'Su25'] },
  { names: ['Fall 2024', 'Fall 2024'], expected: ['1', '2'] },
  { names: ['Fall 2024', 'Exchange year'], expected: ['1', '2'] },
])('$names are labelled $expected', ({ names, expected }) => {
  expect(abbreviateTermNames(names)).toEqual(expected);
});
