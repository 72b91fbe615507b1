import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getReplicaState } from '../../stores/gpa/replicas';
import { getAccountId, startSession } from '../../stores/session';
import { emitServerEvent } from '../../tests/fakeSocket';
import { getSentEdits, mockGpaApi } from '../../tests/gpa/mockApi';
import { buildCourse, buildRecord, buildTerm, createId } from '../../tests/gpa/records';
import { buildUser, closeApp, renderApp, server, setOffline } from '../../tests/renderApp';
import { EMPTY_RECORD } from '../../utils/gpa/record';
import { signOut } from '../account/profile';
import { editGpa } from './edits';

const user = buildUser();

async function startSignedIn(signedInUser = user) {
  await renderApp('Gpa', { user: signedInUser });
  await waitFor(() => expect(getReplicaState('current')).toMatchObject({ hasFetched: true, syncStatus: 'idle' }));
}

function addTerm(termName: string) {
  return act(() => editGpa({ type: 'add_term', termId: createId(), termName }));
}

async function findImportConfirmation() {
  const sheet = await screen.findByLabelText("Add this phone's grades to your account?");
  return within(sheet).getByRole('button', { name: 'Add to my account' });
}

async function expireSessionWithQueuedEdit() {
  mockGpaApi();
  await startSignedIn();
  server.onPut('/gpa/terms').reply(401, { code: 'unauthenticated' });
  await addTerm('Fall');
  await waitFor(() => expect(getAccountId()).toBe('guest'));
  server.resetHistory();
  return mockGpaApi();
}

test('an offline edit is sent after a restart', async () => {
  const gpaServer = mockGpaApi();
  await startSignedIn();
  server.onPut('/gpa/terms').networkError();
  setOffline(true);
  await addTerm('Fall');
  closeApp();
  const restartedServer = mockGpaApi(await gpaServer.fetchRecord());

  await startSignedIn();

  await waitFor(async () => expect((await restartedServer.fetchRecord()).terms).toHaveLength(1));
});

test('an edit that a 401 interrupted is sent when its account signs in again', async () => {
  const gpaServer = await expireSessionWithQueuedEdit();

  await act(() => startSession('new-token', user));

  await waitFor(async () => expect((await gpaServer.fetchRecord()).terms).toHaveLength(1));
});

test("one account's queue is not sent for another account", async () => {
  await expireSessionWithQueuedEdit();

  await act(() => startSession('other-token', buildUser({ id: 'user-2' })));

  await waitFor(() => expect(getReplicaState('current').hasFetched).toBe(true));
  expect(getSentEdits()).toEqual([]);
});

test('an edit that violates the contract is shown, and the rest of its batch is applied', async () => {
  const gpaServer = mockGpaApi();
  server
    .onPut('/gpa/terms')
    .reply(async ({ data }) =>
      data.includes('Invalid')
        ? [400, { code: 'invalid_input' }]
        : [200, await gpaServer.sendEdits(JSON.parse(data).operations)],
    );
  await startSignedIn();
  setOffline(true);
  for (const name of ['Fall', 'Invalid', 'Spring']) await addTerm(name);

  setOffline(false);

  fireEvent.press(await screen.findByRole('button', { name: "1 edit couldn't be synced, Show" }));
  expect(screen.getByText('Invalid')).toBeOnTheScreen();
  expect(screen.getByText("It has a value that isn't allowed.")).toBeOnTheScreen();
  expect((await gpaServer.fetchRecord()).terms.map(({ name }) => name)).toEqual(['Fall', 'Spring']);
});

test("a suspended account's edit stays queued", async () => {
  mockGpaApi();
  await startSignedIn(buildUser({ status: 'suspended' }));

  await addTerm('Fall');

  expect(screen.getByText('1 edit to sync')).toBeOnTheScreen();
  expect(getSentEdits()).toEqual([]);
});

test("another device's edit appears when the server announces it", async () => {
  const gpaServer = mockGpaApi();
  await startSignedIn();
  await gpaServer.sendEdits([{ id: createId(), type: 'add_term', termId: createId(), termName: 'Fall' }]);

  emitServerEvent('gpa:changed', {});

  expect(await screen.findByText('Fall')).toBeOnTheScreen();
});

test('sign-out removes the record from the device', async () => {
  mockGpaApi(buildRecord([buildTerm([])]));
  await startSignedIn();

  await act(signOut);

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id))).toEqual([]);
  expect(getReplicaState('current').record).toEqual(EMPTY_RECORD);
});

test("an accepted import moves the guest's terms to the account", async () => {
  const gpaServer = mockGpaApi(buildRecord([buildTerm([])]));
  await renderApp('Gpa');
  await screen.findByText('On this phone');
  await addTerm('Spring 2027');
  await act(() => startSession('new-token', user));

  fireEvent.press(await findImportConfirmation());

  await waitFor(async () => expect((await gpaServer.fetchRecord()).terms).toHaveLength(2));
  expect(getReplicaState('guest').record.terms).toEqual([]);
});

test("an import does not count a term that the guest's starting GPA covers", async () => {
  mockGpaApi(buildRecord([buildTerm([buildCourse('C', 10)])]));
  await renderApp('Gpa');
  await screen.findByText('On this phone');
  await act(() => editGpa({ type: 'update_settings', settings: { starting: { gpa: 3, credits: 20, scale: '4.0' } } }));
  await act(() => startSession('new-token', user));
  fireEvent.press(await findImportConfirmation());

  fireEvent.press(await screen.findByRole('button', { name: 'Up to and including Fall 2026' }));

  expect(await screen.findByLabelText('Cumulative 3.00')).toBeOnTheScreen();
});

test("a suspended account with a queued edit still loads the server's terms", async () => {
  server.onGet('/gpa/terms').networkError();
  await renderApp('Gpa', { user: buildUser({ status: 'suspended' }) });
  await waitFor(() => expect(getReplicaState('current').syncStatus).toBe('failed'));
  await addTerm('Spring 2027');
  mockGpaApi(buildRecord([buildTerm([])]));

  emitServerEvent('resync', {});

  expect(await screen.findByText('Fall 2026')).toBeOnTheScreen();
});
