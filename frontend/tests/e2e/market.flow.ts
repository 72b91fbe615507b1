import { signInAs } from './support/accounts';
import { createListing, createSeller } from './support/market';
import { apiUrl } from './support/environment';
import { expect, findText, pressButton, test } from './support/fixtures';

test('a wrong ISBN is rejected, and a book with a valid one and price 0 is listed as Free', async ({ openApp }) => {
  const page = await openApp('/market', await createSeller());
  await pressButton(page, 'Sell');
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
  const seller = await createSeller();
  await createListing(seller, { title: 'Error Correction', isbn: '9780306406157' });
  await createListing(seller, { title: 'Geology' });
  const page = await openApp('/market', seller);
  await expect(page.getByRole('button', { name: /Geology/ })).toBeVisible();

  await page.getByRole('searchbox').fill('0-306-40615-2');

  await expect(page.getByRole('button', { name: /Geology/ })).toBeHidden();
  await expect(page.getByRole('button', { name: /Error Correction/ })).toBeVisible();
});

test('the filter sheet keeps the books of several conditions within a price range', async ({ openApp }) => {
  const seller = await createSeller();
  await createListing(seller, { title: 'Botany', condition: 'new', price: 20 });
  await createListing(seller, { title: 'Geology', condition: 'fair', price: 30 });
  await createListing(seller, { title: 'Optics', condition: 'good', price: 20 });
  await createListing(seller, { title: 'Zoology', condition: 'new', price: 90 });
  const page = await openApp('/market', seller);

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'New', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Fair' }).click();
  await page.getByRole('textbox', { name: 'Highest price' }).fill('50');
  await pressButton(page, 'Show books');

  await expect(page.getByRole('button', { name: /Optics|Zoology/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Botany|Geology/ })).toHaveCount(2);
});

test('after a start without a connection, the market shows its cached list and Sell is disabled', async ({
  openApp,
}) => {
  const seller = await createSeller();
  await createListing(seller);
  const page = await openApp('/market', seller);
  await page.waitForFunction(() => localStorage.getItem('query-cache:v1')?.includes('Thermodynamics'));

  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await page.context().setOffline(true);

  await expect(findText(page, /You're offline · saved/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Thermodynamics/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sell', exact: true })).toBeDisabled();
});

test('a seller edits and then deletes a listing', async ({ openApp }) => {
  const seller = await createSeller();
  await createListing(seller);
  const page = await openApp('/market', seller);
  await pressButton(page, /Thermodynamics/);

  await pressButton(page, 'More options');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Price' }).fill('٣٥٫٥');
  await pressButton(page, 'Save');
  await expect(findText(page, /SAR\s35\.50/)).toBeVisible();
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await page.getByRole('dialog', { name: 'Delete this listing?' }).getByRole('button', { name: 'Delete' }).click();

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
