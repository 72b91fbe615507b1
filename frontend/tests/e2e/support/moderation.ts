import { expect, type Page } from '@playwright/test';

/** Scrolls a virtualized list of cards until it has drawn the one with the text. */
export async function scrollToCard(page: Page, text: string) {
  const cards = page.getByRole('article');
  const card = cards.filter({ hasText: text }).first();
  await cards.first().hover();
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}
