import { i18n, translations } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(section: object, prefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : listEntries(value, `${prefix}${key}.`),
  );
}

const english = listEntries(translations.en);
const arabic = listEntries(translations.ar);

test('Arabic has every English key, with six forms of each plural', () => {
  const expectedKeys = english.flatMap(([key]) =>
    PLURAL_SUFFIX.test(key)
      ? ['zero', 'one', 'two', 'few', 'many', 'other'].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
      : [key],
  );

  expect(arabic.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
});

test('an Arabic text has the placeholders of its English text', () => {
  const listPlaceholders = (text = '') => [...new Set(text.match(/{{(?!count\b)\w+/g))].sort().join();
  const arabicByKey = new Map(arabic);

  const mismatches = english
    .filter(([key]) => !PLURAL_SUFFIX.test(key) || key.endsWith('_other'))
    .filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(arabicByKey.get(key)));

  expect(mismatches).toEqual([]);
});

test('each error code is translated by one feature', () => {
  const codes = Object.values(translations.en).flatMap((feature) => Object.keys(feature.errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('Arabic uses its dual form', () => {
  expect(i18n.getFixedT('ar')('common.time.hoursAgo', { count: 2 })).toBe('قبل ساعتين');
});
