import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildListing, CURRENCIES } from '../../../tests/marketData';
import { buildUser, getSentBodies, renderApp, server } from '../../../tests/renderApp';

async function openEditLink(userId: string) {
  server.onGet('/currencies').reply(200, CURRENCIES);
  server.onGet('/listings/listing-1').reply(200, buildListing({ price: 2.125, currency: 'KWD' }));
  await renderApp('EditListing', { params: { id: 'listing-1' }, user: buildUser({ id: userId }) });
}

test('an edit keeps the fields that were not changed', async () => {
  await openEditLink('seller-1');

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Geology');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const expected = { title: 'Geology', price: 2.125, currency: 'KWD', courseCode: 'MATH 244' };
  await waitFor(() => expect(getSentBodies('put', '/listings/listing-1')).toMatchObject([expected]));
});

test("a link to edit another seller's listing shows the listing", async () => {
  await openEditLink('user-1');

  expect(await screen.findByRole('button', { name: 'Message seller' })).toBeOnTheScreen();
});
