import type { Page } from '@playwright/test';
import { createStudent } from './support/accounts';
import { expect, findText, pressButton, test } from './support/fixtures';

function getFirstResult(page: Page) {
  return page.getByRole('button', { name: /review|No ratings yet/ }).first();
}

for (const text of ['KSU', 'جامعة الملك سعود']) {
  test(`a guest finds King Saud University by "${text}"`, async ({ openApp }) => {
    const page = await openApp('/ratings');
    await page.getByRole('searchbox').fill(text);

    await expect(getFirstResult(page)).toContainText('King Saud University');
  });
}

test('a Latin spelling finds a professor who is listed in Arabic', async ({ openApp }) => {
  const page = await openApp('/ratings');
  await page.getByRole('searchbox').fill('dr muhamad alkahtany');
  await expect(getFirstResult(page)).toContainText('محمد القحطاني');
  await getFirstResult(page).click();

  await expect(page).toHaveURL(/\/professors\//);
});

test('the country filter keeps only the universities of that country', async ({ openApp }) => {
  const page = await openApp('/ratings');
  await page.getByRole('searchbox').fill('american university');
  await expect(findText(page, 'American University of Sharjah')).toBeVisible();
  await findText(page, 'All countries').click();
  await page.getByPlaceholder('Search', { exact: true }).fill('leb');
  await findText(page, 'Lebanon').click();

  await expect(findText(page, 'American University of Sharjah')).toBeHidden();
  await expect(findText(page, 'American University of Beirut')).toBeVisible();
});

test('a recent search runs again with one press', async ({ openApp }) => {
  const page = await openApp('/ratings', await createStudent());
  await page.getByRole('searchbox').fill('phys102');
  await page.getByRole('searchbox').press('Enter');
  await expect(getFirstResult(page)).toContainText('PHYS 102');
  await page.reload();
  await pressButton(page, 'phys102');

  await expect(getFirstResult(page)).toContainText('PHYS 102');
});
