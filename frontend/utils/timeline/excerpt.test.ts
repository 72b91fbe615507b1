import { createExcerpt } from './excerpt';

test('a short text is unchanged', () => {
  expect(createExcerpt('First line\nSecond line')).toBe('First line\nSecond line');
});

test('a long text is cut between words', () => {
  expect(createExcerpt('algebra '.repeat(100))).toMatch(/^(algebra ){35}…$/);
});

test('a cut keeps an emoji whole', () => {
  expect(createExcerpt(`a${'📚'.repeat(400)}`)).toBe(`a${'📚'.repeat(279)} …`);
});

test('many short lines are cut after the sixth', () => {
  expect(createExcerpt('1\n2\n3\n4\n5\n6\n7')).toBe('1\n2\n3\n4\n5\n6 …');
});
