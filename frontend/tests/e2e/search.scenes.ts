import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createAccount } from './support/accounts';
import { findText, pressButton } from './support/fixtures';
import { stallApi } from './support/network';
import { defineScenes } from './support/scenes';
import { waitForSearchSheet } from './support/search';

async function searchFor(page: Page, text: string) {
  const response = page.waitForResponse((response) => new URL(response.url()).searchParams.get('q') === text);
  await page.getByRole('searchbox').fill(text);
  await response;
}

async function saveSearches(page: Page, t: TFunction) {
  for (const text of ['phys 102', 'الحربي']) {
    await searchFor(page, text);
    await page.getByRole('searchbox').press('Enter');
  }
  await pressButton(page, t('common.clear'));
  await findText(page, t('search.recent')).waitFor();
}

async function searchMyProfessors(page: Page, t: TFunction, text: string) {
  await page.getByRole('radio', { name: t('search.types.professor') }).click();
  await page.getByRole('checkbox', { name: t('search.myUniversity') }).click();
  await searchFor(page, text);
}

async function searchUniversities(page: Page, t: TFunction, text: string) {
  await pressButton(page, new RegExp(`${t('search.picker.title')}$`));
  await waitForSearchSheet(page);
  await searchFor(page, text);
}

const path = '/ratings';

defineScenes('search', [
  { name: 'start', account: 'layla', path, prepare: saveSearches },
  { name: 'guest', path },
  { name: 'results', account: 'layla', path, prepare: (page, t) => searchMyProfessors(page, t, 'mohamed') },
  { name: 'long-names', path, prepare: (page) => searchFor(page, 'king science') },
  { name: 'no-matches', account: 'layla', path, prepare: (page, t) => searchMyProfessors(page, t, 'xqzvw') },
  { name: 'countries', account: 'layla', path, prepare: (page, t) => findText(page, t('search.allCountries')).click() },
  {
    name: 'updating',
    path,
    prepare: async (page, t) => {
      await stallApi(page);
      await page.getByRole('searchbox').fill('lina');
      await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
    },
  },
  { name: 'loading', account: 'layla', path, state: 'loading' },
  { name: 'error', account: 'layla', path, state: 'error' },
  { name: 'offline', account: 'layla', path, state: 'offline' },
  {
    name: 'picker',
    account: createAccount,
    path: '/onboarding',
    prepare: (page, t) => searchUniversities(page, t, 'riyadh'),
  },
  {
    name: 'picker-no-matches',
    account: createAccount,
    path: '/onboarding',
    prepare: (page, t) => searchUniversities(page, t, 'xqzvw'),
  },
]);
