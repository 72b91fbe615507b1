import { findLeadingValue, getTopGradePercent, listComparableCourses } from './compare';

test('the highest of different values leads', () => {
  expect(findLeadingValue([4.2, null, 4.6])).toBe(4.6);
});

test.each([[[4.2, 4.2]], [[4.2, null]], [[]]])('no value leads in %j', (values) => {
  expect(findLeadingValue(values)).toBeUndefined();
});

test('shared courses come first, each once', () => {
  const [algebra, calculus] = [{ id: 'algebra' }, { id: 'calculus' }];

  expect(listComparableCourses([{ courses: [algebra, calculus] }, { courses: [calculus] }])).toEqual([
    calculus,
    algebra,
  ]);
});

test('top grades are the A and B share of all reported grades', () => {
  const grades = [
    { letter: 'A', count: 2 },
    { letter: 'B', count: 1 },
    { letter: 'F', count: 2 },
  ];

  expect(getTopGradePercent(grades)).toBe(60);
});
