import { screen } from '@testing-library/react-native';
import { renderApp, server } from '../../../tests/renderApp';

test('the contact screen shows the configured address', async () => {
  server.onGet('/config').reply(200, { operatorContact: 'help@example.org' });

  await renderApp('Contact');

  expect(await screen.findByText('help@example.org')).toBeOnTheScreen();
});
