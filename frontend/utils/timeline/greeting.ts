/** Words that begin a two-word given name, such as "Abdul Rahman" and "عبد الله". */
const NAME_PREFIX = /^(abd|abdul|abdel|abu|umm?|عبد|[أا]بو|[أا]م)$/i;

export function getGreetingName(displayName: string): string {
  const words = displayName.split(/\s+/);
  return words.slice(0, NAME_PREFIX.test(words[0] ?? '') ? 2 : 1).join(' ');
}
