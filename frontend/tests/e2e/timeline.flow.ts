import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { callApi, createStudent, signInAs } from './support/accounts';
import { expect, findText, pressButton, signInWithCode, test } from './support/fixtures';
import { createIsolatedStudent } from './support/isolatedStudents';
import { dropNextResponse, waitUntilStored } from './support/network';
import { createPoll, createPost, drawCameraPhoto, findDemoPostPath, pickPhotos } from './support/posts';

const findPost = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });

/** Returns the text of the post that covers the top of the list, just under the header. */
function getTopPostText(page: Page) {
  return page.getByRole('article').evaluateAll((articles) => {
    const topPost = articles.find((article) => {
      const { top, bottom } = article.getBoundingClientRect();
      return top <= 100 && bottom > 100;
    });
    return topPost?.querySelectorAll('button')[1]?.textContent;
  });
}

/** Scrolls a post from further down to the top of the list, and returns its text. */
async function scrollToLaterPost(page: Page) {
  await page.getByRole('article').first().hover();
  await page.mouse.wheel(0, 2500);
  await expect(page.getByRole('radio', { name: 'All campuses' })).not.toBeInViewport();
  const text = await page.getByRole('article').evaluateAll((articles) => {
    const article = articles.find((candidate) => candidate.getBoundingClientRect().top > 100)!;
    article.scrollIntoView();
    return article.querySelectorAll('button')[1]?.textContent;
  });
  await expect.poll(() => getTopPostText(page)).toBe(text);
  return text;
}

test('a changed vote counts once, and a closed poll takes no votes', async ({ openApp }) => {
  const question = `Where do you revise? ${randomUUID()}`;
  const page = await openApp('/', await createStudent());
  await pressButton(page, 'Post');
  await page.getByRole('radio', { name: 'Poll' }).click();
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await pressButton(page, 'Add option');
  for (const [index, option] of ['Library', 'Lounge', 'Home'].entries()) {
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(option);
  }
  const created = page.waitForResponse((response) => response.status() === 201);
  await pressButton(page, 'Publish');
  const { id } = await (await created).json();
  const poll = findPost(page, question);

  await poll.getByRole('radio', { name: 'Library' }).click();
  await expect(poll.getByRole('radio', { name: 'Library, 100%' })).toBeChecked();
  const changed = page.waitForResponse((response) => response.url().endsWith('/vote') && response.status() === 200);
  await poll.getByRole('radio', { name: 'Home' }).click();
  await changed;
  await expect(poll.getByRole('radio', { name: 'Home, 100%' })).toBeChecked();
  await expect(poll).toContainText('1 vote ·');

  await callApi(null, 'POST', `/dev/polls/${id}/close`);
  await expect(poll).toContainText('1 vote · final result');
  await expect(poll.getByRole('radio', { name: 'Library, 0%' })).toBeDisabled();
});

test("a voter sees another client's vote without refreshing", async ({ openApp }) => {
  const [first, second] = await Promise.all([createStudent(), createStudent()]);
  const path = `/posts/${(await createPoll(first)).id}`;
  const [firstPage, secondPage] = await Promise.all([openApp(path, first), openApp(path, second)]);
  await firstPage.getByRole('radio', { name: 'Library', exact: true }).click();
  await expect(firstPage.getByRole('radio', { name: 'Library, 100%' })).toBeVisible();

  await secondPage.getByRole('radio', { name: 'Lounge', exact: true }).click();

  await expect(firstPage.getByRole('radio', { name: 'Lounge, 50%' })).toBeVisible();
});

test('a camera photo is compressed, posted and opened at full size', async ({ openApp }) => {
  const text = `Sunset ${randomUUID()}`;
  const page = await openApp('/compose', await createStudent());
  await page.getByRole('textbox', { name: 'Your update' }).fill(text);
  const photo = await drawCameraPhoto(page);
  expect(photo.buffer.length).toBeGreaterThan(800 * 1024);

  await pickPhotos(page, 'Add photos', [photo]);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await pressButton(page, 'Publish');
  await findPost(page, text).getByRole('button', { name: 'Photo 1 of 1' }).click();

  const images = page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img');
  await expect
    .poll(() => images.evaluateAll((elements: HTMLImageElement[]) => elements.map((image) => image.naturalWidth)))
    .toContain(1600);
});

test('a link opens its post from a cold start, and Back leads to Home', async ({ openApp }) => {
  const post = await createPost(await createStudent(), { text: `Shared ${randomUUID()}` });

  const page = await openApp(`/posts/${post.id}`);

  await expect(findText(page, post.text)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'Welcome to')).toBeVisible();
});

test("a comment raises the count on Home's row", async ({ openApp }) => {
  const student = await createStudent();
  const post = await createPost(student, { text: `Question ${randomUUID()}` });
  const page = await openApp('/', student);
  await pressButton(page, post.text);

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Room 3B');
  await pressButton(page, 'Send');
  await expect(page.getByRole('button', { name: /Options for the comment/ })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findPost(page, post.text).getByRole('button', { name: 'Comments, 1' })).toBeVisible();
});

test("a guest's vote is cast after sign-in", async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp(`/posts/${(await createPoll(student)).id}`);

  await page.getByRole('radio', { name: 'Lounge', exact: true }).click();
  await signInWithCode(page, student.user.email);

  await expect(page.getByRole('radio', { name: 'Lounge, 100%' })).toBeChecked();
});

test('scrolling loads older pages until the first post', async ({ openApp }) => {
  const page = await openApp('/');
  await page.getByRole('article').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(findText(page, "You're all caught up")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(findPost(page, 'Welcome to the new students!')).toBeInViewport();
});

test('a swipe in the image viewer shows the next photo', async ({ openApp }) => {
  const page = await openApp(await findDemoPostPath('Astronomy club'));
  await pressButton(page, 'Photo 1 of 2');
  await page.getByRole('img', { name: 'Photo 1 of 2' }).hover();

  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('unfolding and folding keep the scroll position', async ({ openApp }) => {
  const page = await openApp('/', await signInAs('layla'));
  const anchorText = await scrollToLaterPost(page);

  await page.setViewportSize({ width: 840, height: 844 });
  await expect(findText(page, 'Your GPA')).toBeVisible();
  await expect.poll(() => getTopPostText(page)).toBe(anchorText);

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(findText(page, 'Your GPA')).toBeHidden();
  await expect.poll(() => getTopPostText(page)).toBe(anchorText);
});

test('posts that arrive in the background keep the scroll position', async ({ openApp }) => {
  const student = await createStudent();
  const page = await openApp('/', student);
  const anchorText = await scrollToLaterPost(page);
  await page.context().setOffline(true);
  await page.getByText("You're offline").waitFor();
  const newPoll = await createPoll(student);

  await page.context().setOffline(false);

  await waitUntilStored(page, newPoll.id);
  await expect.poll(() => getTopPostText(page)).toBe(anchorText);
});

test('a post whose response was lost is published once', async ({ openApp }) => {
  const student = await createIsolatedStudent();
  const page = await openApp('/compose', student);
  await page.getByRole('textbox', { name: 'Your update' }).fill('Notes for week 6');
  await dropNextResponse(page, 'POST', '/posts');
  await pressButton(page, 'Publish');
  await expect(findText(page, /can't reach Zameel/)).toBeVisible();

  await pressButton(page, 'Publish');

  await expect(findPost(page, 'Notes for week 6')).toBeVisible();
  expect(await callApi(student, 'GET', '/me/posts')).toMatchObject({ items: [{ text: 'Notes for week 6' }] });
});

test('a photo whose response was lost is attached after a retry', async ({ openApp }) => {
  const page = await openApp('/compose', await createStudent());
  await dropNextResponse(page, 'POST', '/uploads');
  await pickPhotos(page, 'Add photos', [await drawCameraPhoto(page)]);

  await pressButton(page, 'Upload photo 1 again');

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test("the author sees a reader's comment without refreshing", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createStudent(), createStudent()]);
  const { id } = await createPost(author);
  const page = await openApp(`/posts/${id}`, author);
  await findText(page, 'No comments yet').waitFor();

  await callApi(reader, 'POST', `/posts/${id}/comments`, { text: 'Room 3B' });

  await expect(findText(page, 'Room 3B')).toBeVisible();
});
