import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import type { Language } from '../../../locales/i18n';
import { type Account, readSignInCode } from './accounts';

export type DeviceOptions = {
  language: Language;
  appearance: 'dark' | 'light';
  fontScale: number;
  sceneCheck: 'screenshot' | 'accessibility';
};

/** Opens the app at path on a new device (its own browser context), as a guest or signed in. */
type OpenApp = (path: string, account?: Account) => Promise<Page>;

export const test = baseTest.extend<DeviceOptions & { openApp: OpenApp }>({
  language: ['en', { option: true }],
  appearance: ['dark', { option: true }],
  fontScale: [1, { option: true }],
  sceneCheck: ['screenshot', { option: true }],
  openApp: async ({ browser, baseURL, language, appearance }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (path, account) => {
      const storedValues = {
        'settings:v1': JSON.stringify({ language, appearance }),
        ...(account && { 'dev-session-token': account.token, 'session-user:v1': JSON.stringify(account.user) }),
      };
      const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL ?? '', localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Screens lower in the stack stay in the page, hidden; this finds text on the visible one. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Signs in from the sign-in screen with an e-mail code. */
export async function signInWithCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send me a code');
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}
