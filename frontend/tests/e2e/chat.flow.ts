import type { WebSocketRoute } from '@playwright/test';
import { callApi, createStudent } from './support/accounts';
import { expect, findText, pressButton, test } from './support/fixtures';
import { createIsolatedStudent } from './support/isolatedStudents';
import { createChat, createListing, sendMessage } from './support/market';

const DELIVERY_TIMEOUT_MS = 3000;

test("a buyer's message appears on the seller's device, with a push", async ({ openApp }) => {
  const [seller, buyer] = await Promise.all([createIsolatedStudent(), createStudent()]);
  const listing = await createListing(seller);
  const sellerPage = await openApp('/chats', seller);
  const buyerPage = await openApp(`/listings/${listing.id}`, buyer);
  await expect(findText(sellerPage, 'No chats yet')).toBeVisible();

  await pressButton(buyerPage, 'Message seller');
  await sendMessage(buyerPage, 'Is it still available?');

  const chatRow = sellerPage.getByRole('button', { name: /Is it still available\?, 1 unread/ });
  await expect(chatRow).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect
    .poll(() => callApi(null, 'GET', `/dev/pushes?userId=${seller.user.id}`))
    .toEqual([{ userId: seller.user.id, title: buyer.user.displayName, body: 'Is it still available?' }]);
  await chatRow.click();
  await expect(findText(buyerPage, /· Read/)).toBeVisible();
});

test('after a dropped socket, both devices show each message once and in one order', async ({ openApp }) => {
  const buyer = await createStudent();
  const { seller, path } = await createChat(buyer);
  const [buyerPage, sellerPage] = [await openApp(path, buyer), await openApp(path, seller)];
  const sockets: WebSocketRoute[] = [];
  let isDropping = false;
  await buyerPage.routeWebSocket('**/ws', (socket) => {
    if (isDropping) return socket.close();
    sockets.push(socket.connectToServer(), socket);
    return undefined;
  });
  await buyerPage.reload();
  await sendMessage(buyerPage, 'Note 1');
  await expect(findText(sellerPage, 'Note 1')).toBeVisible();

  isDropping = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await sendMessage(sellerPage, 'Note 2');
  await expect(findText(sellerPage, /· Sent/)).toBeVisible();
  await sendMessage(buyerPage, 'Note 3');
  isDropping = false;

  for (const page of [sellerPage, buyerPage]) {
    // The list is inverted, so the newest message is first in the document.
    await expect(findText(page, /^Note \d$/)).toHaveText(['Note 3', 'Note 2', 'Note 1']);
  }
});

test('the buyer whom the seller names rates the seller', async ({ openApp }) => {
  const buyer = await createStudent();
  const { seller, listing, path } = await createChat(buyer);
  const buyerPage = await openApp(path, buyer);
  await sendMessage(buyerPage, "I'll take it.");
  const sellerPage = await openApp(`/listings/${listing.id}`, seller);

  await pressButton(sellerPage, 'Mark sold');
  await pressButton(sellerPage, buyer.user.displayName);
  await buyerPage.getByTestId('star-4').click();
  await pressButton(buyerPage, 'Rate seller');

  await expect(findText(buyerPage, '4.0 · 1 sale')).toBeVisible();
});

test('blocking from the thread closes it', async ({ openApp }) => {
  const buyer = await createStudent();
  const page = await openApp((await createChat(buyer)).path, buyer);

  await pressButton(page, 'More options');
  await pressButton(page, 'Block Yazan M.');
  await pressButton(page, 'Block');

  await expect(findText(page, /can't message each other/)).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('scrolling up loads the older messages', async ({ openApp }) => {
  const buyer = await createStudent();
  const page = await openApp((await createChat(buyer)).path, buyer);
  for (let number = 1; number <= 25; number++) await sendMessage(page, `Note ${number}`);
  await expect(findText(page, 'Sending…')).toBeHidden();
  await page.addInitScript(() => localStorage.removeItem('query-cache:v1'));
  await page.reload();

  await findText(page, 'Note 6').scrollIntoViewIfNeeded();

  await expect(findText(page, /^Note \d+$/)).toHaveCount(25);
});
