import type { Page } from '@playwright/test';
import { createStudent, signInAs } from './support/accounts';
import { expect, findText, pressButton, test } from './support/fixtures';
import { answerOnlyInParallel, dropNextResponse, stallApi } from './support/network';
import { createApprovedProfessor, createSurname, findDemoId, finishReview } from './support/ratings';

/** `requests` are the API paths that the screen needs in order to show `text`. */
type ColdLink = { path: string; requests: string[]; text: string | RegExp };

const findHarbiId = () => findDemoId('professor', 'Mohammed Al-Harbi');
const findUniversityId = () => findDemoId('university', '');

const COLD_LINKS: Record<string, () => Promise<ColdLink>> = {
  'the Ratings tab': async () => ({
    path: '/ratings',
    requests: [`/universities/${await findUniversityId()}/professors`],
    text: 'Mohammed Al-Harbi',
  }),
  'a professor': async () => {
    const path = `/professors/${await findHarbiId()}`;
    return { path, requests: [path, '/reviews'], text: 'Verified student' };
  },
  'a course': async () => {
    const path = `/courses/${await findDemoId('course', 'MATH 244')}`;
    return { path, requests: [path, '/reviews', '/listings'], text: 'Mohammed Al-Harbi' };
  },
  'a university': async () => {
    const path = `/universities/${await findUniversityId()}`;
    return { path, requests: [path, '/reviews', `${path}/professors`, `${path}/courses`], text: 'Mohammed Al-Harbi' };
  },
  "a university's professors": async () => {
    const path = `/universities/${await findUniversityId()}`;
    return { path: `${path}/professor`, requests: [path, `${path}/professors`], text: 'Mohammed Al-Harbi' };
  },
  'a comparison': async () => {
    const ids = [await findHarbiId(), await findDemoId('professor', 'Lina Haddad')];
    return { path: `/compare/${ids}`, requests: ids.map((id) => `/professors/${id}`), text: 'Lina Haddad' };
  },
  'the review form': async () => {
    const id = await findHarbiId();
    return { path: `/review/professor/${id}`, requests: [`/professors/${id}`], text: 'Rate Mohammed Al-Harbi' };
  },
  'the correction form': async () => {
    const id = await findHarbiId();
    return { path: `/correct/professor/${id}`, requests: [`/professors/${id}`], text: 'Send correction' };
  },
  'the saved list': async () => ({ path: '/saved', requests: ['/me/saved-entries'], text: 'Professors' }),
  'my reviews': async () => ({ path: '/my/reviews', requests: ['/me/reviews'], text: 'Sara Khoury' }),
};

/** Waits until the device cache holds a query for each of the screen's requests. */
function waitUntilCached(page: Page, queryCount: number) {
  return page.waitForFunction((expectedCount) => {
    const { clientState } = JSON.parse(localStorage.getItem('query-cache:v1') ?? '{}');
    const features = ['search', 'entries', 'reviews', 'saved'];
    const queries: { queryKey: string[] }[] = clientState?.queries ?? [];
    return queries.filter(({ queryKey: [feature = ''] }) => features.includes(feature)).length >= expectedCount;
  }, queryCount);
}

for (const [name, getLink] of Object.entries(COLD_LINKS)) {
  test(`a cold link to ${name} chains no requests`, async ({ openApp }) => {
    const { path, requests, text } = await getLink();
    const page = await openApp('about:blank', await signInAs('layla'));
    await answerOnlyInParallel(page, requests);

    await page.goto(path);

    await expect(findText(page, text).first()).toBeVisible();
  });

  test(`${name} draws from the cache while the API is stalled`, async ({ openApp }) => {
    const { path, requests, text } = await getLink();
    const page = await openApp(path, await signInAs('layla'));
    await waitUntilCached(page, requests.filter((request) => request !== '/listings').length);
    await stallApi(page);

    await page.reload();

    await expect(findText(page, text).first()).toBeVisible();
  });
}

test('a cold link to the moderation queue chains no requests', async ({ openApp }) => {
  const page = await openApp('about:blank', await signInAs('moderator'));
  await answerOnlyInParallel(page, ['/moderation/queue']);

  await page.goto('/moderation');

  await expect(page.getByRole('article').first()).toBeVisible();
});

test('a review whose response was lost is posted once', async ({ openApp }) => {
  const student = await createStudent();
  const professorId = await createApprovedProfessor(student, `Nadia ${createSurname()}`);
  const page = await openApp(`/professors/${professorId}`, student);
  await pressButton(page, 'Rate');
  await pressButton(page, 'Course, Choose');
  await pressButton(page, 'BIO 110 · Cell Biology');
  await dropNextResponse(page, 'POST', '/reviews');
  await finishReview(page);
  await expect(findText(page, /can't reach Zameel/)).toBeVisible();

  await pressButton(page, 'Post review');

  await expect(page.getByLabel('Reviews 1', { exact: true })).toBeVisible();
});

test('a search that was typed offline runs when the connection returns', async ({ openApp }) => {
  const page = await openApp('/ratings');
  await expect(findText(page, 'Most reviewed')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('KSU');
  await expect(findText(page, 'Not saved on this phone yet')).toBeVisible();

  await page.context().setOffline(false);

  await expect(findText(page, 'King Saud University')).toBeVisible();
});

test('a saved professor opens offline without an earlier visit', async ({ openApp }) => {
  const page = await openApp('/saved', await signInAs('layla'));
  // The list, then the first entry and its reviews.
  await waitUntilCached(page, 3);
  await page.context().setOffline(true);

  await page
    .getByRole('button', { name: /would take again/ })
    .first()
    .click();

  await expect(page.getByRole('img', { name: /^Quality \d/ })).toBeVisible();
});
