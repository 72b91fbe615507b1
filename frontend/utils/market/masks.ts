import { formatWithMask } from 'react-native-mask-input';
import { toAsciiDigits } from '../text';
import { compactIsbn } from './isbn';

const ISBN_13_PREFIX = /^97[89]./;
const ISBN_13_PREFIX_LENGTH = 3;
const CURRENCY_LABEL = /^\p{L}[\p{L}.]*\s*|\s*\p{L}[\p{L}.]*$/gu;
const PRICE_CHARACTER = /[\d.,٫٬، -]/;

// Both masks are as long as their text, so an overlong paste fails validation instead of being cut to a valid value.

/** Shows an ISBN as `978-0306406157`. The other hyphens depend on the publisher, so the mask leaves them out. */
export function maskIsbn(input: string): string {
  const text = compactIsbn(input);
  const mask: (RegExp | string)[] = Array.from(text, () => /[\dX]/);
  if (ISBN_13_PREFIX.test(text)) mask.splice(ISBN_13_PREFIX_LENGTH, 0, '-');
  return formatWithMask({ text, mask }).masked;
}

/** Keeps the digits and separators of a price, without a pasted currency such as "SAR" or "ر.س". */
export function maskPrice(input: string): string {
  const text = toAsciiDigits(input).replace(CURRENCY_LABEL, '');
  return formatWithMask({ text, mask: Array.from(text, () => PRICE_CHARACTER) }).masked;
}
