import fc from 'fast-check';
import { parseDecimal } from './parseDecimal';

test.each([
  ['٣٥٫٥', 35_500],
  ['۳۵.۵', 35_500],
  ['35,5', 35_500],
  [' 2.125 ', 2125],
  ['.5', 500],
  ['7.', 7000],
  ['0,125', 125],
  ['1,250.5', 1_250_500],
  ['١٬٢٥٠', 1_250_000],
])('%s is parsed exactly', (input, scaledValue) => {
  expect(parseDecimal(input, 3)).toMatchObject({ scaledValue });
});

test.each([
  ['1,250', 'ambiguousNumber'],
  ['2.1255', 'tooManyDecimals'],
  ['', 'notANumber'],
  ['.', 'notANumber'],
  ['-1', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
])('"%s" is rejected as %s', (input, error) => {
  expect(parseDecimal(input, 3)).toEqual({ error });
});

test('a printed number parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (scaledValue) => {
      expect(parseDecimal((scaledValue / 1000).toFixed(3), 3)).toMatchObject({ scaledValue });
    }),
    { seed: 1 },
  );
});
