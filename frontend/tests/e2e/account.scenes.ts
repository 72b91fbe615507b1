import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createAccount, createEmail } from './support/accounts';
import { pressButton } from './support/fixtures';
import { defineScenes } from './support/scenes';

async function requestCode(page: Page, t: TFunction) {
  await page.getByRole('textbox').fill(createEmail().slice(24));
  await pressButton(page, t('account.sendCode'));
  await page.getByText(t('account.codeTitle')).waitFor();
}

defineScenes('account', [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-offline', path: '/sign-in', state: 'offline' },
  { name: 'sign-in-invalid', path: '/sign-in', prepare: (page, t) => pressButton(page, t('account.sendCode')) },
  { name: 'code', path: '/sign-in', prepare: requestCode },
  {
    name: 'code-wrong',
    path: '/sign-in',
    prepare: async (page, t) => {
      await requestCode(page, t);
      await page.getByRole('textbox').fill('000000');
      await page.getByText(t('account.errors.invalid_code')).waitFor();
    },
  },
  { name: 'onboarding', account: createAccount, path: '/onboarding' },
  {
    name: 'onboarding-invalid',
    account: createAccount,
    path: '/onboarding',
    prepare: (page, t) => pressButton(page, t('account.finish')),
  },
]);
