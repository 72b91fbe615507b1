import { countCharacters, getInitials } from './text';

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
