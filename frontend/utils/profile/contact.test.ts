import { getContactUrl } from './contact';

test.each([
  ['help@example.org', 'mailto:help@example.org'],
  ['Zameel <help+app@mail.example.org>', 'mailto:help+app@mail.example.org'],
  ['Write to help@example.org.', 'mailto:help@example.org'],
  ['https://example.org/@zameel', 'https://example.org/@zameel'],
  ['Student affairs, building 4', undefined],
])('the contact %s opens %s', (contact, expected) => {
  expect(getContactUrl(contact)).toBe(expected);
});
