import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { ReplyMarkdown } from './ReplyMarkdown';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

test.each([
  '![diagram](https://example.org/a.png)',
  '![diagram](https://example.org/a.svg)',
  '[![diagram](https://example.org/a.png)](https://example.org)',
  '| a |\n| - |\n| ![diagram](https://example.org/a.png) |',
])('the image in %j is replaced by its description', (text) => {
  render(<ReplyMarkdown text={text} />);

  expect(screen.getByText('diagram')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.org');
});

test('a web link opens in the browser', () => {
  render(<ReplyMarkdown text="Read [the notes](https://example.org/notes)." />);

  fireEvent.press(screen.getByRole('link', { name: 'the notes' }));

  expect(openURL).toHaveBeenCalledWith('https://example.org/notes');
});

test('a link with another scheme is plain text', () => {
  render(<ReplyMarkdown text="[Open](zameel://profile/delete)" />);

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('an Arabic reply that starts with a course code reads right to left in the English app', () => {
  render(<ReplyMarkdown text="CS101 مادة ممتازة وأخذت فيها B+" />);

  expect(screen.getByText(/مادة ممتازة/)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

test('an ordered list keeps its first number', () => {
  render(<ReplyMarkdown text={'3. Read\n4. Solve'} />);

  expect(screen.getByText(/4\./)).toBeOnTheScreen();
});
