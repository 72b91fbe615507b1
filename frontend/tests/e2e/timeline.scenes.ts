import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Schemas } from '../../services/api/types';
import { type Account, callApi, createStudent } from './support/accounts';
import { pressButton } from './support/fixtures';
import { createPoll, createPost, drawCameraPhoto, pickPhotos } from './support/posts';
import { defineScenes } from './support/scenes';

const LONGEST_NAME = 'Abdulrahman Mohammed Al-Tayebi';

async function findDemoPostPath(beginning: string) {
  let page = '';
  for (;;) {
    const { items, nextPage } = await callApi<Schemas['PostPage']>(null, 'GET', `/posts?page=${page}`);
    const post = items.find(({ text }) => text.startsWith(beginning));
    if (post) return `/posts/${post.id}`;
    if (!nextPage) throw new Error(`no demo post begins with "${beginning}"`);
    page = nextPage;
  }
}

async function createLongestPoll(account: Account | undefined) {
  const pollOptions = [1, 2, 3, 4, 5, 6].map(
    (index) => `${index} ${'The longest option that a poll allows. '.repeat(2)}`,
  );
  const poll = await createPoll(account!, { text: 'W'.repeat(90), pollOptions });
  await callApi(account!, 'POST', `/posts/${poll.id}/vote`, { optionIndex: 1 });
  return `/posts/${poll.id}`;
}

async function createHiddenPost(account: Account | undefined) {
  const report = { targetType: 'post', targetId: (await createPost(account!)).id, reason: 'spam' };
  await Promise.all([1, 2, 3].map(async () => callApi(await createStudent(), 'POST', '/reports', report)));
  return '/my/posts';
}

async function openPollForm(page: Page, t: TFunction) {
  await page.getByRole('radio', { name: t('timeline.types.poll'), exact: true }).click();
  await pressButton(page, t('timeline.composer.addOption'));
}

/** Leaves one photo uploaded, one failed and one in progress. */
async function uploadThreePhotos(page: Page, t: TFunction) {
  let requestCount = 0;
  await page.route('**/uploads', async (route) => {
    requestCount += 1;
    if (requestCount === 1) await route.continue();
    if (requestCount === 2) await route.abort();
  });
  await pickPhotos(
    page,
    t('uploads.addPhotos'),
    await Promise.all([250, 0, 120].map((hue) => drawCameraPhoto(page, hue))),
  );
  await page.getByRole('button', { name: t('uploads.retryPhoto', { position: 2 }) }).waitFor();
}

async function emptyTimeline(page: Page, t: TFunction) {
  await page.route('**/posts', (route) => route.fulfill({ json: { items: [] } }));
  await page.getByRole('radio', { name: t('timeline.scopes.all') }).click();
  await page.getByText(t('timeline.empty')).waitFor();
}

defineScenes('timeline', [
  { name: 'home', account: 'layla', path: '/' },
  { name: 'home-guest', path: '/' },
  { name: 'home-empty', account: 'layla', path: '/', prepare: emptyTimeline },
  { name: 'home-loading', account: 'layla', path: '/', state: 'loading' },
  { name: 'home-error', account: 'layla', path: '/', state: 'error' },
  { name: 'home-offline', account: 'layla', path: '/', state: 'offline' },
  { name: 'home-suspended', account: 'suspended', path: '/' },
  { name: 'post', account: 'omar', path: () => findDemoPostPath('Looking for two more') },
  { name: 'post-closed-poll', path: () => findDemoPostPath('How do you take notes?') },
  { name: 'post-photo', account: 'layla', path: () => findDemoPostPath('الغروب') },
  {
    name: 'post-menu',
    account: 'layla',
    path: () => findDemoPostPath('Astronomy club'),
    prepare: (page, t) => pressButton(page, t('timeline.postOptions', { name: 'Maya R.' })),
  },
  { name: 'post-removed', path: '/posts/00000000-0000-4000-8000-000000000000' },
  {
    name: 'image-viewer',
    path: () => findDemoPostPath('Astronomy club'),
    prepare: (page, t) => pressButton(page, t('uploads.photoOf', { position: 2, total: 2 })),
  },
  { name: 'composer', account: 'layla', path: '/compose' },
  { name: 'composer-poll', account: 'layla', path: '/compose', prepare: openPollForm },
  {
    name: 'composer-invalid',
    account: 'layla',
    path: '/compose',
    prepare: async (page, t) => {
      await openPollForm(page, t);
      await pressButton(page, t('timeline.composer.publish'));
    },
  },
  { name: 'composer-photos', account: createStudent, path: '/compose', prepare: uploadThreePhotos },
  { name: 'my-posts', account: 'layla', path: '/my/posts' },
  { name: 'my-posts-empty', account: createStudent, path: '/my/posts' },
  { name: 'my-posts-hidden', account: createStudent, path: createHiddenPost },
  { name: 'post-longest', account: () => createStudent({ displayName: LONGEST_NAME }), path: createLongestPoll },
]);
