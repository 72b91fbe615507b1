import { containsIgnoringMarks, countCharacters, getInitials } from './text';

test('length counts code points after trimming', () => {
  expect(countCharacters('  a😀ب\n')).toBe(3);
});

test.each([
  ['Layla H.', 'LH'],
  ['سلمى القحطاني', 'س'],
  ['😀 99', ''],
])('the initials of %s are "%s"', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});

test.each([
  ['الأردن', 'الاردن'],
  ['السعودية', 'السعوديه'],
  ['Türkiye', 'turk'],
  ['Saudi Arabia', 'saudiarabia '],
])('%s contains %s when marks are ignored', (text, searchText) => {
  expect(containsIgnoringMarks(text, searchText)).toBe(true);
});

test('a text does not contain other letters when marks are ignored', () => {
  expect(containsIgnoringMarks('الأردن', 'قطر')).toBe(false);
});
