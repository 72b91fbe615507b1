import fc from 'fast-check';
import { calculateGpa } from './calculateGpa';
import { planTarget } from './planTarget';

const GRADES = [{ points: 2.8, credits: 60 }];

test('3.00 from 2.80 over 60 credits needs 3.80 over 15 more', () => {
  expect(planTarget(GRADES, { gpa: 3, credits: 15 }, '4.0')).toEqual({ status: 'reachable', requiredAverage: 3.8 });
});

test('3.20 from 2.80 over 60 credits is unreachable in 15 more', () => {
  expect(planTarget(GRADES, { gpa: 3.2, credits: 15 }, '4.0')).toEqual({ status: 'unreachable', bestGpa: 3.04 });
});

test('a target that failing every course still meets is secured', () => {
  expect(planTarget(GRADES, { gpa: 2, credits: 15 }, '4.0')).toEqual({ status: 'secured' });
});

test('a target that only rounding reaches needs the maximum', () => {
  const plan = planTarget([{ points: 3.99, credits: 15 }], { gpa: 4, credits: 15 }, '4.0');
  expect(plan).toEqual({ status: 'reachable', requiredAverage: 4 });
});

test('earning the required average reaches the target', () => {
  const gpaArbitrary = fc.nat(400).map((hundredths) => hundredths / 100);
  const creditsArbitrary = fc.integer({ min: 1, max: 300 }).map((halves) => halves / 2);
  const figureArbitrary = fc.record({ gpa: gpaArbitrary, credits: creditsArbitrary });
  const property = fc.property(figureArbitrary, figureArbitrary, (current, target) => {
    const grades = [{ points: current.gpa, credits: current.credits }];
    const plan = planTarget(grades, target, '4.0');
    fc.pre(plan.status === 'reachable');
    const finalGpa = calculateGpa([...grades, { points: plan.requiredAverage, credits: target.credits }]);
    expect(finalGpa).toBeGreaterThanOrEqual(target.gpa);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
