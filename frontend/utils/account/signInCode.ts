import { toAsciiDigits } from '../text';

export const CODE_LENGTH = 6;

/** Returns the code in an edited input. Digits that do not fit after previousCode, such as a pasted code, replace it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = toAsciiDigits(text).replace(/\D/g, '');
  const isReplacement = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isReplacement ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
