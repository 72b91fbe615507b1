import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api/types';
import { type Account, callApi } from './support/accounts';
import { pressButton, test } from './support/fixtures';
import { createIsolatedStudent, deleteIsolatedContent } from './support/isolatedStudents';
import { createListing, uploadPhoto } from './support/market';
import { defineScenes } from './support/scenes';

function findListingPath(q: string) {
  return async () => {
    const { items } = await callApi<Schemas['ListingPage']>(null, 'GET', `/listings?q=${encodeURIComponent(q)}`);
    return `/listings/${items[0]?.id}`;
  };
}

async function createLongestListing(account: Account | undefined) {
  if (!account) throw new Error('the scene needs an account');
  const image = readFileSync('assets/icon.png');
  const listing = await createListing(account, {
    title: 'Fundamentals of Heat and Mass Transfer with Worked Examples '.repeat(4).slice(0, 200),
    author: 'Abdulrahman Al-Tayeb and '.repeat(6),
    courseCode: 'MECHANICAL ENGINEERING 4410-B',
    isbn: '080442957X',
    price: 9999.125,
    currency: 'KWD',
    description: 'The cover is worn but every page is there. '.repeat(23),
    photoUrls: [await uploadPhoto(account, image), await uploadPhoto(account, image)],
  });
  return `/listings/${listing.id}`;
}

function openFilters(page: Page, t: TFunction) {
  return pressButton(page, t('market.filters.title'));
}

const linearAlgebra = findListingPath('Linear Algebra Hana');

test.afterEach(deleteIsolatedContent);

defineScenes('market', [
  { name: 'grid', account: 'layla', path: '/market' },
  { name: 'grid-guest', path: '/market' },
  { name: 'grid-offline', account: 'layla', path: '/market', state: 'offline' },
  { name: 'grid-loading', path: '/market', state: 'loading' },
  { name: 'grid-error', path: '/market', state: 'error' },
  { name: 'grid-suspended', account: 'suspended', path: '/market' },
  { name: 'grid-empty', account: createIsolatedStudent, path: '/market' },
  {
    name: 'grid-no-matches',
    path: '/market',
    prepare: async (page, t) => {
      await page.getByRole('searchbox').fill('astrolabe');
      await page.getByText(t('market.noMatches')).waitFor();
    },
  },
  { name: 'filters', account: 'layla', path: '/market', prepare: openFilters },
  { name: 'filters-guest', path: '/market', prepare: openFilters },
  { name: 'scanner-denied', path: '/market', prepare: (page, t) => pressButton(page, t('market.scanner.open')) },
  { name: 'listing', account: 'layla', path: linearAlgebra },
  { name: 'listing-arabic', account: 'layla', path: findListingPath('احصاء') },
  { name: 'listing-own', account: 'omar', path: linearAlgebra },
  { name: 'listing-longest', account: createIsolatedStudent, path: createLongestListing },
  { name: 'listing-loading', path: linearAlgebra, state: 'loading' },
  { name: 'listing-removed', path: '/listings/00000000-0000-4000-8000-000000000000' },
  {
    name: 'buyer',
    account: 'omar',
    path: linearAlgebra,
    prepare: (page, t) => pressButton(page, t('market.listing.markSold')),
  },
  { name: 'create', account: 'omar', path: '/sell' },
  {
    name: 'create-invalid',
    account: 'omar',
    path: '/sell',
    prepare: async (page, t) => {
      await page.getByRole('textbox', { name: t('market.fields.isbn') }).fill('9780306406159');
      await pressButton(page, t('market.form.publish'));
    },
  },
  {
    name: 'edit',
    account: createIsolatedStudent,
    path: async (account) => `${await createLongestListing(account)}/edit`,
  },
  { name: 'mine', account: 'layla', path: '/my/listings' },
  { name: 'mine-empty', account: createIsolatedStudent, path: '/my/listings' },
]);
