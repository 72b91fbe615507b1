import { changeFilters } from './filters';

test('a country replaces my university', () => {
  expect(changeFilters({ type: 'course', universityId: 'u' }, { country: 'JO' })).toEqual({
    type: 'course',
    country: 'JO',
  });
});

test('my university replaces a country', () => {
  expect(changeFilters({ type: 'course', country: 'JO' }, { universityId: 'u' })).toEqual({
    type: 'course',
    universityId: 'u',
  });
});

test('the universities type and my university replace each other', () => {
  expect(changeFilters({ universityId: 'u' }, { type: 'university' })).toEqual({ type: 'university' });
  expect(changeFilters({ type: 'university' }, { universityId: 'u' })).toEqual({ universityId: 'u' });
});
