import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

/** Fills an empty university field with the first result whose row includes name. */
export async function chooseUniversity(page: Page, name: string) {
  await pressButton(page, /, Choose a university$/);
  await page.getByRole('searchbox', { name: 'Name, acronym or city' }).fill(name);
  await page.getByRole('radio', { name }).first().click();
}
