import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../services/queryClient';
import { createDeferredReply } from '../../../tests/deferredReply';
import { buildChat, buildListing } from '../../../tests/marketData';
import { buildUser, getCurrentRoute, getSentBodies, renderApp, server } from '../../../tests/renderApp';

const SELLER = buildUser({ id: 'seller-1' });

async function openListing(user = buildUser(), listing = buildListing()) {
  server.onGet('/listings/listing-1').reply(200, listing);
  await renderApp('Listing', { params: { id: 'listing-1' }, user });
  await screen.findByText('Omar K.');
}

test('Message seller opens the chat', async () => {
  server.onPost('/chats').reply(201, buildChat());
  await openListing();

  fireEvent.press(screen.getByRole('button', { name: 'Message seller' }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { id: 'chat-1' } }));
});

test('the seller cannot message their own listing', async () => {
  await openListing(SELLER);

  expect(screen.queryByRole('button', { name: 'Message seller' })).toBeNull();
});

test('marking a book sold names the chosen buyer', async () => {
  const peer = { id: 'user-1', displayName: 'Noura A.', rating: null, ratingCount: 0, saleCount: 0 };
  server.onGet('/chats').reply(200, { items: [buildChat({ peer })], nextPage: null });
  await openListing(SELLER);

  fireEvent.press(screen.getByRole('button', { name: 'Mark sold' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Noura A.' }));

  await waitFor(() =>
    expect(getSentBodies('put', '/listings/listing-1/status')).toEqual([{ status: 'sold', buyerId: 'user-1' }]),
  );
});

test('a status change survives a refetch that started before it', async () => {
  server.onPut('/listings/listing-1/status').reply(200, buildListing({ status: 'reserved' }));
  await openListing(SELLER);
  const staleRefetch = createDeferredReply();
  server.onGet('/listings/listing-1').reply(staleRefetch.reply);
  const refetched = queryClient.refetchQueries({ queryKey: ['listings', 'detail'] });
  fireEvent.press(screen.getByRole('button', { name: 'Mark reserved' }));
  await screen.findByText('Reserved');

  staleRefetch.send([200, buildListing()]);

  await act(() => refetched);
  expect(queryClient.getQueryData(['listings', 'detail', 'listing-1'])).toMatchObject({ status: 'reserved' });
});

test('the course code links to its course', async () => {
  await openListing(buildUser(), buildListing({ courseId: 'course-1' }));

  fireEvent.press(screen.getByRole('button', { name: /MATH 244/ }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Course', params: { id: 'course-1' } }));
});

test('a deleted listing says that it is gone', async () => {
  server.onGet('/listings/listing-1').reply(404, { code: 'not_found' });

  await renderApp('Listing', { params: { id: 'listing-1' } });

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});
