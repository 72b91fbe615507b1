import { getGreetingName } from './greeting';

test.each([
  ['Layla H.', 'Layla'],
  ['Abdul Rahman T.', 'Abdul Rahman'],
  ['عبد الله الغامدي', 'عبد الله'],
])('%s is greeted as %s', (displayName, expected) => {
  expect(getGreetingName(displayName)).toBe(expected);
});
