import { fireEvent, screen } from '@testing-library/react-native';
import { translations } from '../../locales/i18n';
import { getCurrentRoute, renderApp } from '../../tests/renderApp';

test.each([
  ['Terms', 'terms', 'en'],
  ['Terms', 'terms', 'ar'],
  ['Privacy', 'privacy', 'en'],
  ['Privacy', 'privacy', 'ar'],
] as const)('the %s screen has a heading for each section of %s in %s', async (routeName, document, language) => {
  await renderApp(routeName, { language });

  const { sections } = translations[language].profile[document];
  expect(screen.getAllByRole('heading').slice(1)).toHaveLength(Object.keys(sections).length);
});

test('a legal document leads to the contact screen', async () => {
  await renderApp('Privacy');

  fireEvent.press(screen.getByRole('button', { name: 'Contact us' }));

  expect(getCurrentRoute()?.name).toBe('Contact');
});
