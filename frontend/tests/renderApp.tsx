import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { TextInput } from 'react-native';
import { App } from '../app/App';
import { fakeNotifier } from '../dev/fakes/notifier';
import type { Language } from '../locales/i18n';
import { httpClient } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { type DeviceServices, installDevice } from '../services/device';
import { navigationRef } from '../services/navigation';
import { queryClient } from '../services/queryClient';
import { writeStored } from '../services/storage';
import { confirmation$, menu$, toast$ } from '../stores/overlays';
import { FakeSocket } from './fakeSocket';

const TAB_NAMES = ['Home', 'Ratings', 'Market', 'Assistant', 'Profile'];

/** Answers the app's requests: `server.onGet('/posts').reply(200, { items: [] })`. Any other request gets 404. */
export const server = new MockAdapter(httpClient);

export function buildUser(changes: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: 'user-1',
    email: 'layla@example.edu',
    displayName: 'Layla H.',
    universityId: 'university-1',
    university: {
      id: 'university-1',
      name: 'Palm Coast University',
      nameAr: '',
      countryCode: 'SA',
      status: 'approved',
    },
    isVerified: true,
    role: 'student',
    status: 'active',
    gpaScale: '4.0',
    timezone: 'UTC',
    hasAssistantConsent: true,
    hasNotifications: true,
    deletionRequestedAt: null,
    deletionDueAt: null,
    createdAt: '2026-09-01T00:00:00Z',
    ...changes,
  };
}

type RenderOptions = { params?: object; user?: Schemas['User']; language?: Language; device?: Partial<DeviceServices> };

/** Starts the whole app on one route, above the tabs, as a guest or as `user`. */
export async function renderApp(routeName: string, { params, user, language = 'en', device }: RenderOptions = {}) {
  let token = user ? 'test-token' : null;
  installDevice({
    apiUrl: 'http://api.test',
    tokenStorage: {
      read: async () => token,
      write: async (newToken) => void (token = newToken),
      remove: async () => void (token = null),
    },
    applyLayoutDirection: jest.fn(),
    removeCachedFiles: jest.fn(),
    createJpegPart: async (uri) => new Blob([uri]),
    SheetTextInput: TextInput,
    sharer: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
    },
    notifier: fakeNotifier,
    ...device,
  });
  await writeStored('settings:v1', { language, appearance: 'dark' });
  if (user) await writeStored('session-user:v1', user);

  const isTab = TAB_NAMES.includes(routeName);
  // Profile is the tab under a stack screen, because it shows no list.
  const tabs = { name: 'Tabs', state: { routes: [{ name: isTab ? routeName : 'Profile' }] } };
  render(<App initialState={{ routes: isTab ? [tabs] : [tabs, { name: routeName, params }] }} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function setOffline(isOffline: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  act(() => listener?.({ isConnected: !isOffline, isInternetReachable: !isOffline } as NetInfoState));
}

/** Returns the JSON bodies that the app has sent with the method to the path, oldest first. */
export function getSentBodies(method: 'post' | 'put' | 'patch', path: string) {
  return server.history[method].filter((request) => request.url === path).map((request) => JSON.parse(request.data));
}

/** Closes the app and drops what it held in memory. Device storage stays, as it does across a restart. */
export function closeApp() {
  setOffline(false);
  cleanup();
  queryClient.clear();
  [toast$, menu$, confirmation$].forEach((overlay$) => overlay$.delete());
}

beforeEach(() => {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...defaults.queries, retry: false, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
});

afterEach(() => {
  closeApp();
  server.reset();
});
