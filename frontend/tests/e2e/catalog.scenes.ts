import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api/types';
import { callApi } from './support/accounts';
import { pressButton } from './support/fixtures';
import { defineScenes } from './support/scenes';
import { waitForSearchSheet } from './support/search';

const LONG_NAME = 'Abdulrahman bin Abdulaziz bin Mohammed Al-Qahtani '.repeat(5);

function buildCorrectionPath(type: Schemas['EntryType'], query: string) {
  return async () => {
    const { items } = await callApi<Schemas['SearchResults']>(null, 'GET', `/search?type=${type}&q=${query}`);
    return `/correct/${type}/${items[0]?.id}`;
  };
}

function openCitySheet(page: Page, t: TFunction) {
  return pressButton(page, `${t('catalog.city.label')}, ${t('catalog.city.choose')}`);
}

async function searchCity(page: Page, t: TFunction, text: string) {
  await openCitySheet(page, t);
  await waitForSearchSheet(page);
  await page.getByRole('searchbox').fill(text);
}

const universityPath = '/suggest?type=university&name=Desert Rose Polytechnic';

defineScenes('catalog', [
  { name: 'suggest-professor', account: 'layla', path: '/suggest' },
  {
    name: 'suggest-duplicates',
    account: 'layla',
    path: '/suggest?name=Mohamed Alharby',
    prepare: (page, t) => page.getByText(t('catalog.duplicatesTitle')).waitFor(),
  },
  {
    name: 'suggest-course-invalid',
    account: 'layla',
    path: '/suggest?type=course',
    prepare: (page, t) => pressButton(page, t('catalog.submit.course')),
  },
  {
    name: 'suggest-too-long',
    account: 'layla',
    path: `/suggest?name=${LONG_NAME}`,
    prepare: (page, t) => pressButton(page, t('catalog.submit.professor')),
  },
  { name: 'suggest-guest-offline', path: '/suggest', state: 'offline' },
  { name: 'cities', account: 'layla', path: universityPath, prepare: openCitySheet },
  {
    name: 'cities-empty',
    account: 'layla',
    path: universityPath,
    prepare: async (page, t) => {
      await searchCity(page, t, 'zzqx');
      await page.getByText(t('catalog.city.noMatchesTitle')).waitFor();
    },
  },
  {
    name: 'suggest-university',
    account: 'layla',
    path: universityPath,
    prepare: async (page, t) => {
      await searchCity(page, t, 'Alexandria');
      await pressButton(page, /^(Alexandria, Egypt|الإسكندرية, مصر)$/);
    },
  },
  { name: 'correction-professor', account: 'layla', path: buildCorrectionPath('professor', 'Alharbi') },
  { name: 'correction-university', account: 'layla', path: buildCorrectionPath('university', 'KSU') },
  { name: 'correction-loading', account: 'layla', path: buildCorrectionPath('university', 'KSU'), state: 'loading' },
  { name: 'correction-error', account: 'layla', path: buildCorrectionPath('university', 'KSU'), state: 'error' },
]);
