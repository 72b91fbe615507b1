// Writes the app's country names from Node's Unicode CLDR data, because Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';

/** CLDR regions that are not countries of ISO 3166-1. Kosovo (XK) stays, since it has universities. */
const EXCLUDED_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');
/** Arabic speakers use these in place of the official names. */
const COMMON_NAMES: Record<string, string> = { 'ar-SA': 'السعودية', 'ar-AE': 'الإمارات' };
/** The long names of these are political descriptions, such as "Hong Kong SAR China". */
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  // A withdrawn code, such as DD, canonicalizes to its successor.
  (code) => !EXCLUDED_CODES.includes(code) && new Intl.Locale(`und-${code}`).region === code,
);

for (const language of ['en', 'ar']) {
  const longNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  const shortNames = new Intl.DisplayNames(language, { type: 'region', style: 'short' });
  const getName = (code: string): string =>
    COMMON_NAMES[`${language}-${code}`] ?? (SHORT_NAME_CODES.includes(code) ? shortNames : longNames).of(code) ?? code;
  const entries = codes
    .filter((code) => longNames.of(code))
    .map((code) => [code, getName(code)] as const)
    .sort(([, left], [, right]) => left.localeCompare(right, language));
  const outputPath = new URL(`../frontend/locales/${language}/countries.json`, import.meta.url);
  writeFileSync(outputPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
