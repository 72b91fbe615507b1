const MAX_CHARACTERS = 280;
const MAX_LINES = 6;

/** Returns text unchanged when it is short, and otherwise its beginning with an ellipsis. */
export function createExcerpt(text: string): string {
  const firstLines = text.split('\n').slice(0, MAX_LINES).join('\n');
  const characters = [...firstLines];
  if (characters.length <= MAX_CHARACTERS) return firstLines === text ? text : `${firstLines.trimEnd()} …`;
  const wholeWords = characters
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/\s+\S{0,30}$/, '');
  return `${wholeWords} …`;
}
