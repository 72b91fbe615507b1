import type { Page } from '@playwright/test';
import { expect, pressButton } from './fixtures';

/** Fills an empty university field with the first result whose row includes name. */
export async function chooseUniversity(page: Page, name: string) {
  await pressButton(page, /, Choose a university$/);
  await page.getByRole('searchbox', { name: 'Name, acronym or city' }).fill(name);
  await page.getByRole('radio', { name }).first().click();
}

/** Waits until a sheet's search field is on screen. Focusing it earlier makes the browser scroll the page. */
export function waitForSearchSheet(page: Page) {
  return expect(page.getByRole('dialog').getByRole('searchbox')).toBeInViewport({ ratio: 1 });
}
