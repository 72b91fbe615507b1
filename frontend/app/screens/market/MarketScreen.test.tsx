import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildListing, CURRENCIES } from '../../../tests/marketData';
import { buildUser, getCurrentRoute, renderApp, server, setOffline } from '../../../tests/renderApp';
import { recordRenderedTexts } from '../../../tests/renderedTexts';

async function openMarket(items = [buildListing()], user = buildUser()) {
  server.onGet('/listings').reply(200, { items, nextPage: null });
  server.onGet('/currencies').reply(200, CURRENCIES);
  await renderApp('Market', { user });
}

function getLastSearch() {
  return server.history.get.findLast((request) => request.url === '/listings')?.params;
}

async function applyPriceRange(minPrice: string, maxPrice: string) {
  await screen.findByRole('button', { name: /Linear Algebra/ });
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Good' }));
  fireEvent.changeText(screen.getByLabelText('Min price'), minPrice);
  fireEvent.changeText(screen.getByLabelText('Max price'), maxPrice);
  fireEvent.press(screen.getByRole('button', { name: 'Show books' }));
}

test('an empty market says so', async () => {
  await openMarket([]);

  expect(await screen.findByText('No books listed here yet.')).toBeOnTheScreen();
});

test("a search is limited to the user's university", async () => {
  await openMarket();

  fireEvent.changeText(screen.getByRole('searchbox'), ' algebra ');

  await waitFor(() => expect(getLastSearch()).toMatchObject({ universityId: 'university-1', q: 'algebra' }));
});

test("a price range filters in the currency of the university's country", async () => {
  await openMarket();

  await applyPriceRange('', '٣٥٫٥');

  await waitFor(() => expect(getLastSearch()).toMatchObject({ condition: ['good'], maxPrice: 35.5, currency: 'SAR' }));
});

test('an inverted price range gets an inline error', async () => {
  await openMarket();

  await applyPriceRange('50', '20');

  expect(await screen.findByText('This is below the min price')).toBeOnTheScreen();
});

test('Sell is disabled offline', async () => {
  await openMarket();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Sell' })).toBeDisabled();
});

test('a guest who presses Sell is asked to sign in', async () => {
  await renderApp('Market');

  fireEvent.press(screen.getByRole('button', { name: 'Sell' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});

test('a listing opens from the grid without waiting for the server', async () => {
  server.onGet('/listings/listing-1').networkError();
  await openMarket();

  fireEvent.press(await screen.findByRole('button', { name: /Linear Algebra/ }));

  expect(await screen.findByText('Omar K.')).toBeOnTheScreen();
});

test('a listing that turns out to be deleted leaves the grid', async () => {
  server.onGet('/listings/listing-1').reply(404, { code: 'not_found' });
  await openMarket();
  fireEvent.press(await screen.findByRole('button', { name: /Linear Algebra/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(await screen.findByText('No books listed here yet.')).toBeOnTheScreen();
});

test('a listing that turns out to be sold is marked in the grid', async () => {
  server.onGet('/listings/listing-1').reply(200, buildListing({ status: 'sold' }));
  await openMarket();
  fireEvent.press(await screen.findByRole('button', { name: /Linear Algebra/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /Linear Algebra.*Sold/ })).toBeOnTheScreen();
});

test('a keystroke re-renders no tile', async () => {
  await openMarket();
  await screen.findByRole('button', { name: /Linear Algebra/ });
  const listRenderedTexts = recordRenderedTexts();

  fireEvent.changeText(screen.getByRole('searchbox'), 'l');

  await waitFor(() => expect(getLastSearch()).toMatchObject({ q: 'l' }));
  expect(listRenderedTexts()).not.toContain('Linear Algebra');
});
