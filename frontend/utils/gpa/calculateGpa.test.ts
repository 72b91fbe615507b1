import fc from 'fast-check';
import { calculateGpa, sumCredits } from './calculateGpa';

const scaledGradesArbitrary = fc.array(
  fc.record({ points: fc.nat(5000), credits: fc.integer({ min: 50, max: 1000 }) }),
  {
    minLength: 1,
    maxLength: 60,
  },
);

function unscaleGrades(grades: { points: number; credits: number }[]) {
  return grades.map(({ points, credits }) => ({ points: points / 1000, credits: credits / 100 }));
}

test('exactly 3.225 rounds up to 3.23', () => {
  const grades = [
    { points: 3.3, credits: 3 },
    { points: 3, credits: 1 },
  ];
  expect(calculateGpa(grades)).toBe(3.23);
});

test('no credits give no GPA', () => {
  expect(calculateGpa([])).toBeNull();
});

test('fractional credits add up exactly', () => {
  expect(sumCredits([0.7, 0.6, 1.1].map((credits) => ({ points: 4, credits })))).toBe(2.4);
});

test('the result equals the BigInt quotient rounded half up', () => {
  const property = fc.property(scaledGradesArbitrary, (grades) => {
    const qualityPoints = grades.reduce((sum, grade) => sum + BigInt(grade.points) * BigInt(grade.credits), 0n);
    const credits = grades.reduce((sum, grade) => sum + BigInt(grade.credits), 0n);
    const expectedHundredths = (qualityPoints / credits + 5n) / 10n;
    expect(calculateGpa(unscaleGrades(grades))).toBe(Number(expectedHundredths) / 100);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
