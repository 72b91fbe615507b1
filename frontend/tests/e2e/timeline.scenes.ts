import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';
import type { TFunction } from 'i18next';
import { buildPoll } from '../buildPost';
import { type Account, callApi, createStudent } from './support/accounts';
import { apiUrl } from './support/environment';
import { pressButton, test } from './support/fixtures';
import { createIsolatedStudent, deleteIsolatedContent } from './support/isolatedStudents';
import { createPost, drawCameraPhoto, findDemoPostPath, pickPhotos } from './support/posts';
import { defineScenes } from './support/scenes';

/** Changes only the response, so that the text stays out of the other scenes' timelines. */
async function showLongestPoll(page: Page) {
  const longestPoll = buildPoll({
    authorName: 'Abdulrahman Mohammed Al-Tayebi',
    text: 'W'.repeat(90),
    pollOptions: [1200, 3400, 560, 78, 9, 0].map((votes) => ({
      text: 'The longest option that a poll can have. '.repeat(2).slice(0, 80),
      votes,
    })),
    pollClosesAt: addDays(Date.now(), 14).toISOString(),
    votedOptionIndex: 1,
  });
  await page.route(apiUrl + new URL(page.url()).pathname, (route) => route.fulfill({ json: longestPoll }));
  await page.reload();
  await page.getByText(longestPoll.text).waitFor();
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

test.afterEach(deleteIsolatedContent);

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
  { name: 'my-posts-hidden', account: createIsolatedStudent, path: createHiddenPost },
  {
    name: 'post-longest',
    account: 'layla',
    path: () => findDemoPostPath('Looking for two more'),
    prepare: showLongestPoll,
  },
]);
