import type { Page } from '@playwright/test';
import type { Schemas } from '../../../services/api/types';
import { type Account, callApi } from './accounts';

export function createPost(author: Account, changes: Partial<Schemas['PostRequest']> = {}) {
  const body = { type: 'update', text: 'The library is open late this week.', ...changes };
  return callApi<Schemas['Post']>(author, 'POST', '/posts', body);
}

export function createPoll(author: Account, changes: Partial<Schemas['PostRequest']> = {}) {
  const poll = { text: 'Where do you revise?', pollOptions: ['Library', 'Lounge', 'Home'], pollDurationHours: 1 };
  return createPost(author, { type: 'poll', ...poll, ...changes });
}

export async function findDemoPostPath(beginning: string) {
  let page = '';
  for (;;) {
    const { items, nextPage } = await callApi<Schemas['PostPage']>(null, 'GET', `/posts?page=${page}`);
    const post = items.find(({ text }) => text.startsWith(beginning));
    if (post) return `/posts/${post.id}`;
    if (!nextPage) throw new Error(`no demo post begins with "${beginning}"`);
    page = nextPage;
  }
}

/** Draws a 4,000 x 3,000 px JPEG with noise, as large and as hard to compress as a camera's. */
export async function drawCameraPhoto(page: Page, hue = 250) {
  const dataUrl = await page.evaluate((baseHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d')!;
    for (let index = 0; index < 400 * 300; index++) {
      context.fillStyle = `hsl(${baseHue + (index % 400) / 4} 70% ${30 + ((index * index) % 41)}%)`;
      context.fillRect((index % 400) * 10, Math.floor(index / 400) * 10, 10, 10);
    }
    return canvas.toDataURL('image/jpeg', 0.95);
  }, hue);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

export async function pickPhotos(
  page: Page,
  buttonName: string,
  photos: Awaited<ReturnType<typeof drawCameraPhoto>>[],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(photos);
}
