import { toAsciiDigits } from '../text';

export type ParsedIsbn = { isbn: string; error?: undefined } | { error: 'format' | 'checksum' };

const LABEL = /^(?:ISBN|ردمك)(10|13)?/;
const NUMBER = /^(\d{9}[\dX]|97[89]\d{10})$/;

/** Removes separators and a label such as "ISBN-13:", and converts digits to ASCII. */
export function compactIsbn(input: string): string {
  const compact = toAsciiDigits(input)
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  // A "10" or "13" after the label is the start of the number when the length requires it.
  const withLabelDigits = compact.replace(LABEL, '$1');
  return NUMBER.test(withLabelDigits) ? withLabelDigits : compact.replace(LABEL, '');
}

function hasValidChecksum(isbn: string): boolean {
  const digits = [...isbn].map((digit) => (digit === 'X' ? 10 : Number(digit)));
  if (digits.length === 10) return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 11 === 0;
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0;
}

/** Parses an ISBN-10 or ISBN-13 as people type or paste it. */
export function parseIsbn(input: string): ParsedIsbn {
  const isbn = compactIsbn(input);
  if (!NUMBER.test(isbn)) return { error: 'format' };
  return hasValidChecksum(isbn) ? { isbn } : { error: 'checksum' };
}
