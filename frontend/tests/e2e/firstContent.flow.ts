import { type Account, callApi } from './support/accounts';
import { expect, findText, test } from './support/fixtures';
import { createIsolatedStudent } from './support/isolatedStudents';
import { createChat, createListing } from './support/market';
import { answerOnlyInParallel, stallApi, waitUntilStored } from './support/network';
import { commentOnNewPost } from './support/notifications';
import { createPost } from './support/posts';

/** `requests` are the API paths that the screen needs to show `text`, and `cachedTexts` occur in their responses. */
type ColdLink = { path: string; requests: string[]; text: string; cachedTexts?: string[] };

const COLD_LINKS: Record<string, (student: Account) => Promise<ColdLink>> = {
  Home: async (student) => ({ path: '/', requests: ['/posts'], text: (await createPost(student)).text }),
  'my posts': async (student) => ({
    path: '/my/posts',
    requests: ['/me/posts'],
    text: (await createPost(student)).text,
  }),
  'a post': async (student) => {
    const post = await createPost(student);
    const path = `/posts/${post.id}`;
    await callApi(student, 'POST', `${path}/comments`, { text: 'Room 3B' });
    return { path, requests: [path, `${path}/comments`], text: 'Room 3B', cachedTexts: [post.text, 'Room 3B'] };
  },
  Market: async (student) => ({ path: '/market', requests: ['/listings'], text: (await createListing(student)).title }),
  'my listings': async (student) => {
    const { title } = await createListing(student);
    return { path: '/my/listings', requests: ['/me/listings'], text: title };
  },
  'a listing': async (student) => {
    const { id, title } = await createListing(student);
    return { path: `/listings/${id}`, requests: [`/listings/${id}`], text: title };
  },
  'the listing form': async () => ({ path: '/sell', requests: ['/currencies'], text: 'Publish', cachedTexts: ['KWD'] }),
  "a listing's edit form": async (student) => {
    const { id, title } = await createListing(student);
    const requests = [`/listings/${id}`, '/currencies'];
    return { path: `/listings/${id}/edit`, requests, text: 'Save', cachedTexts: [title, 'KWD'] };
  },
  'the chats': async (student) => {
    const { seller } = await createChat(student);
    return { path: '/chats', requests: ['/chats'], text: seller.user.displayName };
  },
  'a chat': async (student) => {
    const { path, listing } = await createChat(student);
    const requests = [path, `${path}/messages`];
    return { path, requests, text: 'No messages yet', cachedTexts: [listing.title, 'olderPage'] };
  },
  'the notifications': async (student) => {
    await commentOnNewPost(student, 'Reem S.', 'Room 3B');
    return { path: '/notifications', requests: ['/notifications'], text: 'Room 3B' };
  },
  'the assistant': async (student) => {
    student.user = await callApi(student, 'PATCH', '/me', { hasAssistantConsent: true });
    await callApi(student, 'POST', '/assistant', { text: 'What is a determinant?' });
    return { path: '/assistant', requests: ['/assistant/turns'], text: 'What is a determinant?' };
  },
};

for (const [name, createLink] of Object.entries(COLD_LINKS)) {
  test(`a cold link to ${name} chains no requests`, async ({ openApp }) => {
    const student = await createIsolatedStudent('Hala N.');
    const { path, requests, text } = await createLink(student);
    const page = await openApp('about:blank', student);
    await answerOnlyInParallel(page, requests);

    await page.goto(path);

    await expect(findText(page, text).first()).toBeVisible();
  });

  test(`a link to ${name} draws from the cache while the API is stalled`, async ({ openApp }) => {
    const student = await createIsolatedStudent('Hala N.');
    const { path, text, cachedTexts = [text] } = await createLink(student);
    const page = await openApp(path, student);
    for (const cachedText of cachedTexts) await waitUntilStored(page, cachedText);
    await stallApi(page);

    await page.reload();

    await expect(findText(page, text).first()).toBeVisible();
  });
}
