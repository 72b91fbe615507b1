import fc from 'fast-check';
import { listRecentTerms, parseTerm } from './terms';

test('terms that have not started are left out', () => {
  expect(listRecentTerms(new Date(2026, 5, 15)).slice(0, 4)).toEqual([
    '2026-summer',
    '2026-spring',
    '2026-winter',
    '2025-fall',
  ]);
});

test('the first term is in the current year on any date', () => {
  const dates = fc.date({ min: new Date(2020, 0), max: new Date(2090, 0), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (now) => {
      expect(parseTerm(listRecentTerms(now)[0] ?? '').year).toBe(String(now.getFullYear()));
    }),
    { seed: 1 },
  );
});
