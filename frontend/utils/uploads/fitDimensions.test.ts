import fc from 'fast-check';
import { fitDimensions } from './fitDimensions';

test('a portrait photo keeps its aspect ratio', () => {
  expect(fitDimensions({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('each side is at least 1 and at most the limit and the original', () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (original) => {
      const fitted = fitDimensions(original, 1600);
      for (const key of ['width', 'height'] as const) {
        expect(fitted[key]).toBeGreaterThanOrEqual(1);
        expect(fitted[key]).toBeLessThanOrEqual(Math.min(1600, original[key]));
      }
    }),
    { seed: 1 },
  );
});
