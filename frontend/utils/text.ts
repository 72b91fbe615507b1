/** Returns the length that the server checks: Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function toAsciiDigits(text: string): string {
  // Both digit ranges start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the avatar letters: two for a Latin name, one for an Arabic name, whose letters would join into a word. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters
    .slice(0, hasArabic(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}

export function hasArabic(text: string): boolean {
  return /[\u0621-\u064A\u066E-\u06D3]/.test(text);
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}\s]/gu, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .toLowerCase();
}

/** Reports whether text contains searchText, whatever their case, spaces, accents and Arabic letter variants. */
export function containsIgnoringMarks(text: string, searchText: string): boolean {
  return foldText(text).includes(foldText(searchText));
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
