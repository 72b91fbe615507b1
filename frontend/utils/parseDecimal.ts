import { toAsciiDigits } from './text';

export type ParsedDecimal =
  /** `scaledValue` is the exact integer value × 10^decimals: 35.5 with 2 decimals is 3550. */
  | { scaledValue: number; value: number; error?: undefined }
  | { error: 'notANumber' | 'ambiguousNumber' | 'tooManyDecimals' };

/**
 * Parses a non-negative number as people type it: in any digit script, with `.`, `٫` or `,` as the
 * decimal separator. A lone comma before three digits is ambiguous (1,250), and so is an error.
 */
export function parseDecimal(input: string, decimals: number): ParsedDecimal {
  const typed = toAsciiDigits(input).trim().replace(/٫/g, '.').replace(/،/g, ',');
  if (/^[1-9]\d{0,2},\d{3}$/.test(typed)) return { error: 'ambiguousNumber' };

  const isGrouped = /^[1-9]\d{0,2}([,٬ ]\d{3})+(\.\d*)?$/.test(typed);
  const plain = isGrouped ? typed.replace(/[,٬ ]/g, '') : typed.replace(',', '.');
  const [, whole, fraction = ''] = /^(?=\.?\d)(\d{0,12})(?:\.(\d*))?$/.exec(plain) ?? [];
  if (whole === undefined) return { error: 'notANumber' };

  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > decimals) return { error: 'tooManyDecimals' };
  const scaledValue = Number(whole + significantFraction.padEnd(decimals, '0'));
  return { scaledValue, value: scaledValue / 10 ** decimals };
}
