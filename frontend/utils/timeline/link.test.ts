import { getLinkHost, parseLink } from './link';

test.each([
  ['notes.example.edu/Week-1', 'https://notes.example.edu/Week-1'],
  [' Http://example.edu:8080?a=b ', 'http://example.edu:8080?a=b'],
  ['\u200Fhttps://example.edu/ملخص\u200E', 'https://example.edu/ملخص'],
  ['https://example.edu/@lina', 'https://example.edu/@lina'],
])('%j is the link %s', (text, expected) => {
  expect(parseLink(text)).toBe(expected);
});

test.each(['', 'notes', 'javascript:alert(1)', 'ftp://example.edu', 'lina@example.edu', 'example.edu/a b'])(
  '%j is not a link',
  (text) => {
    expect(parseLink(text)).toBeUndefined();
  },
);

test('the host leaves out the scheme, www and the path', () => {
  expect(getLinkHost('https://www.example.edu/notes?page=2')).toBe('example.edu');
});
