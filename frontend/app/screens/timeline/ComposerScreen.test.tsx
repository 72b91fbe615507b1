import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { buildPost } from '../../../tests/buildPost';
import { buildUser, closeApp, getCurrentRoute, getSentBodies, renderApp, server } from '../../../tests/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('../../../services/uploads/compressPhoto', () => ({ compressPhoto: async (uri: string) => uri }));

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const typeInto = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openComposer() {
  server.onPost('/posts').reply(201, buildPost());
  await renderApp('Composer', { user: buildUser() });
  typeInto('Your update', 'Hello');
}

async function fillPoll(...options: string[]) {
  await openComposer();
  fireEvent.press(screen.getByRole('radio', { name: 'Poll' }));
  options.forEach((option, index) => {
    if (index >= 2) pressButton('Add option');
    typeInto(`Option ${index + 1}`, option);
  });
}

function pickPhotos(count: number) {
  const assets = Array.from({ length: count }, (_, index) => ({ uri: `file:///${index}.heic` }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as ImagePickerResult);
  pressButton('Add photos');
}

async function publishAndGetBody() {
  pressButton('Publish');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  return getSentBodies('post', '/posts')[0];
}

test('a link without a scheme is sent with https', async () => {
  await openComposer();

  typeInto('Link (optional)', 'example.edu/notes');

  expect(await publishAndGetBody()).toMatchObject({ type: 'update', link: 'https://example.edu/notes' });
});

test('a poll is sent without its empty rows', async () => {
  await fillPoll('Yes', ' ', 'No');

  fireEvent.press(screen.getByRole('checkbox', { name: '3 days' }));

  expect(await publishAndGetBody()).toMatchObject({ pollOptions: ['Yes', 'No'], pollDurationHours: 72 });
});

test('poll options are not sent after switching to an update', async () => {
  await fillPoll('Yes', 'No');

  fireEvent.press(screen.getByRole('radio', { name: 'Update' }));

  expect(await publishAndGetBody()).toEqual({ type: 'update', text: 'Hello', imageUrls: [] });
});

test.each([
  [['Yes', ''], 'A poll needs at least two options'],
  [['Yes', 'YES'], 'This repeats another option'],
  [['Yes', 'a'.repeat(81)], 'Keep it to 80 characters'],
])('the options %j get the error "%s"', async (options, message) => {
  await fillPoll(...options);

  pressButton('Publish');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await fillPoll('Yes', 'No', 'Maybe');
  pressButton('Remove option 1');

  closeApp();
  await renderApp('Composer', { user: buildUser() });

  expect(await publishAndGetBody()).toMatchObject({ text: 'Hello', pollOptions: ['No', 'Maybe'] });
});

test('only the first four picked photos are attached, in order', async () => {
  let uploadCount = 0;
  server.onPost('/uploads').reply(() => [201, { url: `/uploads/${++uploadCount}` }]);
  await openComposer();

  pickPhotos(5);

  await screen.findByRole('button', { name: 'Photo 4 of 4' });
  expect((await publishAndGetBody()).imageUrls).toEqual(['/uploads/1', '/uploads/2', '/uploads/3', '/uploads/4']);
});

test('a full disk is explained and blocks publishing', async () => {
  server.onPost('/uploads').reply(507, { code: 'storage_full' });
  await openComposer();

  pickPhotos(1);

  await screen.findByText(/no room for photos/);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a failed upload can be retried', async () => {
  server.onPost('/uploads').networkErrorOnce().onPost('/uploads').reply(201, { url: '/uploads/1' });
  await openComposer();
  pickPhotos(1);

  fireEvent.press(await screen.findByRole('button', { name: 'Upload photo 1 again' }));

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('denied photo access leaves text-only posting', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('permission denied'));
  await openComposer();

  pressButton('Add photos');

  await screen.findByText(/can't open your photos/);
  expect(await publishAndGetBody()).toMatchObject({ text: 'Hello', imageUrls: [] });
});
