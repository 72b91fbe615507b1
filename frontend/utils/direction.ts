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

/** A sign or an initial's period that belongs to a Latin word: `B+`, `C#`, `Mona T.` */
const LATIN_SUFFIX = /[A-Za-z][+#-]+(?![\p{L}\d+#-])|\b[A-Z]\.(?!\p{L})/gu;

/**
 * Adds the invisible marks that make text display in the given direction. Without them Android takes a
 * paragraph's direction from its first letter, `B+` shows as `+B`, and a number after ` · ` joins the part before it.
 */
export function addDirectionMarks(text: string, isRtl: boolean): string {
  const mark = isRtl ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  const isOpposite = (letter?: string): boolean => letter !== undefined && hasArabic(letter) !== isRtl;
  const markStart = (paragraph: string): string => (isOpposite(paragraph.match(/\p{L}/u)?.[0]) ? mark : '') + paragraph;
  const markEnd = (part: string): string => part + (isOpposite(part.match(/\p{L}/gu)?.at(-1)) ? mark : '');
  return (isRtl ? text.replace(LATIN_SUFFIX, `$&${LEFT_TO_RIGHT_MARK}`) : text)
    .split(' · ')
    .map((part, index, parts) => (index < parts.length - 1 ? markEnd(part) : part))
    .join(' · ')
    .split('\n')
    .map(markStart)
    .join('\n');
}
