import { formatPrice } from './formatPrice';

test.each([
  [0, 'SAR', 'Free'],
  [60, 'SAR', 'SAR\u00A060'],
  [35.5, 'SAR', 'SAR\u00A035.50'],
  [2.125, 'KWD', 'KWD\u00A02.125'],
  [7.25, 'JOD', 'JOD\u00A07.250'],
  [10000, 'EGP', 'EGP\u00A010,000'],
])('%d %s is shown as %s', (price, currency, expected) => {
  expect(formatPrice({ price, currency })).toBe(expected);
});
