import fc from 'fast-check';
import { addDirectionMarks, isRtlLabel, isRtlText } from './direction';

const MIXED_REVIEW = 'CS101 مادة ممتازة وأخذت فيها B+';

test('an Arabic sentence that starts with a course code reads right to left', () => {
  expect(isRtlText(MIXED_REVIEW)).toBe(true);
});

test('an English sentence that starts with an Arabic name reads left to right', () => {
  expect(isRtlText('محمد explains every proof')).toBe(false);
});

test('marks set the direction of the paragraph and keep the sign with its grade', () => {
  expect(addDirectionMarks(MIXED_REVIEW, true)).toBe(`\u200F${MIXED_REVIEW}\u200E`);
});

test('a number stays with its own part of a dotted label', () => {
  expect(addDirectionMarks('قسم Law · 19 تقييمًا', true)).toBe('قسم Law\u200F · 19 تقييمًا');
});

test('a label in both scripts follows the language of the app', () => {
  expect([isRtlLabel('Rate محمد', false), isRtlLabel('قيّم Lina', true)]).toEqual([false, true]);
});

test('marks change no visible character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab+-# \nمادة1') });
  fc.assert(
    fc.property(text, fc.boolean(), (input, isRtl) => {
      expect(addDirectionMarks(input, isRtl).replace(/[\u200E\u200F]/g, '')).toBe(input);
    }),
    { seed: 1 },
  );
});
