import { hasArabic } from './text';

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

/**
 * Reports whether text that a user wrote reads right to left: at least half of its words are Arabic.
 * The first letter is not enough, because an Arabic sentence often starts with a course code.
 */
export function isRtlText(text: string): boolean {
  const words = text.split(/\s+/).filter((word) => /\p{L}/u.test(word));
  return words.length > 0 && words.filter(hasArabic).length * 2 >= words.length;
}

/** Reports whether a label reads right to left. A label in both scripts follows the app's language. */
export function isRtlLabel(text: string, isRtlLayout: boolean): boolean {
  return hasArabic(text) && (isRtlLayout || !/[a-z]/i.test(text));
}

/**
 * Adds the invisible marks that make text display in the given direction. Android takes a
 * paragraph's direction from its first letter, and every platform would show `B+` as `+B`.
 */
export function addDirectionMarks(text: string, isRtl: boolean): string {
  const withSigns = isRtl ? text.replace(/[a-z][+#-]+(?![\p{L}\d+#-])/giu, `$&${LEFT_TO_RIGHT_MARK}`) : text;
  return withSigns
    .split('\n')
    .map((paragraph) => {
      const firstLetter = paragraph.match(/\p{L}/u)?.[0];
      if (!firstLetter || hasArabic(firstLetter) === isRtl) return paragraph;
      return (isRtl ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + paragraph;
    })
    .join('\n');
}
