import type { Page } from '@playwright/test';
import { callApi, signInAs } from './support/accounts';
import { apiUrl } from './support/environment';
import { expect, findText, pressButton, test } from './support/fixtures';
import { createIsolatedStudent } from './support/isolatedStudents';
import { createListing } from './support/market';
import { dropNextResponse, waitUntilStored } from './support/network';

async function deleteOpenListing(page: Page) {
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await page.getByRole('dialog', { name: 'Delete this listing?' }).getByRole('button', { name: 'Delete' }).click();
}

test('a wrong ISBN is rejected, and a book with a valid one and price 0 is listed as Free', async ({ openApp }) => {
  const page = await openApp('/market', await createIsolatedStudent());
  await pressButton(page, 'Sell a book');
  await page.getByRole('textbox', { name: 'Title' }).fill('Error Correction');
  await page.getByRole('textbox', { name: 'Price' }).fill('0');
  const isbnField = page.getByRole('textbox', { name: 'ISBN' });

  for (const wrongIsbn of ['9780306406159', '9780306406158']) {
    await isbnField.fill(wrongIsbn);
    await pressButton(page, 'Publish');
    await expect(findText(page, /This ISBN isn't valid/)).toBeVisible();
  }
  await isbnField.fill('9780306406157');
  await pressButton(page, 'Publish');

  await expect(findText(page, 'Free')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Error Correction, Free, Good' })).toBeVisible();
});

test('a search by ISBN-10 finds the book listed by its ISBN-13', async ({ openApp }) => {
  const seller = await createIsolatedStudent();
  await createListing(seller, { title: 'Error Correction', isbn: '9780306406157' });
  await createListing(seller, { title: 'Geology' });
  const page = await openApp('/market', seller);
  await expect(page.getByRole('button', { name: /Geology/ })).toBeVisible();

  await page.getByRole('searchbox').fill('0-306-40615-2');

  await expect(page.getByRole('button', { name: /Geology/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /Error Correction/ })).toBeVisible();
});

test('the filter sheet keeps the books of several conditions within a price range', async ({ openApp }) => {
  const seller = await createIsolatedStudent();
  await createListing(seller, { title: 'Botany', condition: 'new', price: 20 });
  await createListing(seller, { title: 'Geology', condition: 'fair', price: 30 });
  await createListing(seller, { title: 'Optics', condition: 'good', price: 20 });
  await createListing(seller, { title: 'Zoology', condition: 'new', price: 90 });
  const page = await openApp('/market', seller);

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'New', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Fair' }).click();
  await page.getByRole('textbox', { name: 'Max price' }).fill('50');
  await pressButton(page, 'Show books');

  await expect(page.getByRole('button', { name: /Optics|Zoology/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Botany|Geology/ })).toHaveCount(2);
});

test('after a start without a connection, the market shows its cached list and Sell is disabled', async ({
  openApp,
}) => {
  const seller = await createIsolatedStudent();
  await createListing(seller);
  const page = await openApp('/market', seller);
  await waitUntilStored(page, 'Thermodynamics');

  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await page.context().setOffline(true);

  await expect(findText(page, /You're offline · saved/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Thermodynamics/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sell', exact: true })).toBeDisabled();
});

test('a seller edits and then deletes a listing', async ({ openApp }) => {
  const seller = await createIsolatedStudent();
  await createListing(seller);
  const page = await openApp('/market', seller);
  await pressButton(page, /Thermodynamics/);

  await pressButton(page, 'More options');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Price' }).fill('٣٥٫٥');
  await pressButton(page, 'Save');
  await expect(findText(page, /SAR\s35\.50/)).toBeVisible();
  await deleteOpenListing(page);

  await expect(findText(page, 'No books listed here yet.')).toBeVisible();
});

test("a listing links to its course, which shows that course's books only", async ({ openApp }) => {
  const page = await openApp('/market', await signInAs('salma'));
  await page.getByRole('searchbox').fill('math244');
  await pressButton(page, /^Linear Algebra,/);

  await pressButton(page, /MATH 244/);

  await expect(findText(page, 'Books for this course')).toBeVisible();
  await expect(page.getByRole('button', { name: /, SAR|, Free/ })).toHaveText([/Linear Algebra/, /Problem Book/]);
});

test('a listing whose response was lost is published once, also after a restart', async ({ openApp }) => {
  const seller = await createIsolatedStudent();
  const page = await openApp('/sell', seller);
  await page.getByRole('textbox', { name: 'Title' }).fill('Geology');
  await page.getByRole('textbox', { name: 'Price' }).fill('30');
  await dropNextResponse(page, 'POST', '/listings');
  await pressButton(page, 'Publish');
  await expect(findText(page, /can't reach Zameel/)).toBeVisible();

  await page.reload();
  await pressButton(page, 'Publish');

  await expect(findText(page, 'Your book is listed')).toBeVisible();
  expect(await callApi(seller, 'GET', '/me/listings')).toMatchObject({ items: [{ title: 'Geology' }] });
});

test('a deletion whose response was lost succeeds on the second attempt', async ({ openApp }) => {
  const seller = await createIsolatedStudent();
  const path = `/listings/${(await createListing(seller)).id}`;
  const page = await openApp(path, seller);
  await dropNextResponse(page, 'DELETE', path);
  await deleteOpenListing(page);
  await expect(findText(page, /can't reach Zameel/)).toBeVisible();

  await deleteOpenListing(page);

  await expect(findText(page, 'Listing deleted')).toBeVisible();
});

test('My listings shows a book that was published after the list was loaded', async ({ openApp }) => {
  const page = await openApp('/profile', await createIsolatedStudent());
  await pressButton(page, /Listings/);
  await findText(page, "You haven't listed a book yet").waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Market' }).click();
  await pressButton(page, 'Sell a book');
  await page.getByRole('textbox', { name: 'Title' }).fill('Geology');
  await page.getByRole('textbox', { name: 'Price' }).fill('30');
  const refetched = page.waitForResponse(/\/listings\/[\w-]+$/);
  await pressButton(page, 'Publish');
  await refetched;
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /Listings/);

  await expect(page.getByRole('button', { name: /Geology/ })).toBeVisible();
});
