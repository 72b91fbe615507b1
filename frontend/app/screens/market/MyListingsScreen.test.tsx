import { fireEvent, screen } from '@testing-library/react-native';
import { buildListing } from '../../../tests/marketData';
import { buildUser, getCurrentRoute, renderApp, server } from '../../../tests/renderApp';

test('a hidden listing is marked for its seller', async () => {
  server.onGet('/me/listings').reply(200, { items: [buildListing({ status: 'hidden' })], nextPage: null });

  await renderApp('MyListings', { user: buildUser() });

  expect(await screen.findByRole('button', { name: /Linear Algebra.*Hidden/ })).toBeOnTheScreen();
});

test('an empty list leads to the listing form', async () => {
  server.onGet('/me/listings').reply(200, { items: [], nextPage: null });
  await renderApp('MyListings', { user: buildUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Sell a book' }));

  expect(getCurrentRoute()?.name).toBe('CreateListing');
});
