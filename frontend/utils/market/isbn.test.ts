import fc from 'fast-check';
import { parseIsbn } from './isbn';
import { maskIsbn, maskPrice } from './masks';

const SEEDED = { seed: 1 };
const payloads = fc.stringMatching(/^(97[89])?[0-9]{9}$/);

function listValidCompletions(payload: string) {
  return [...'0123456789X'].map((digit) => payload + digit).filter((isbn) => !parseIsbn(isbn).error);
}

test.each([
  ['978-0-306-40615-7', '9780306406157'],
  ['٩٧٨ ٠٣٠٦٤٠٦١٥٧', '9780306406157'],
  ['ISBN-13: \u200e978-0306406157', '9780306406157'],
  ['ISBN 1305270339', '1305270339'],
  ['0-8044-2957-x', '080442957X'],
])('%s is parsed as %s', (input, isbn) => {
  expect(parseIsbn(input)).toEqual({ isbn });
});

test.each([
  ['9780306406158', 'checksum'],
  ['9780306406159', 'checksum'],
  ['978030640615', 'format'],
  ['4006381333931', 'format'],
])('%s fails on its %s', (input, error) => {
  expect(parseIsbn(input)).toEqual({ error });
});

test('each payload has exactly one check digit', () => {
  fc.assert(
    fc.property(payloads, (payload) => listValidCompletions(payload).length === 1),
    SEEDED,
  );
});

test('typing through the mask keeps the number', () => {
  fc.assert(
    fc.property(payloads, (payload) => {
      const [isbn = ''] = listValidCompletions(payload);
      const typed = [...isbn].reduce((text, character) => maskIsbn(text + character), '');
      expect(parseIsbn(typed)).toEqual({ isbn });
    }),
    SEEDED,
  );
});

test('the mask does not cut an overlong number to a valid one', () => {
  expect(parseIsbn(maskIsbn('97803064061571'))).toEqual({ error: 'format' });
});

test.each([
  ['٣٥٫٥', '35٫5'],
  ['SAR 35.50', '35.50'],
  ['ر.س ٣٥', '35'],
  ['35 ر.س.', '35'],
  ['-5', '-5'],
])('the price mask shows %s as %s', (input, expected) => {
  expect(maskPrice(input)).toBe(expected);
});
