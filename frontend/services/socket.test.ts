import { session$ } from '../stores/session';
import { FakeSocket, getSocket } from '../tests/fakeSocket';
import { type DeviceServices, installDevice } from './device';
import { maintainSocket, RESYNC_EVENT, subscribeToEvent } from './socket';

let stopSocket: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  installDevice({ apiUrl: 'http://api.test', tokenStorage: { remove: async () => undefined } } as DeviceServices);
  session$.token.set('token');
  stopSocket = maintainSocket();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSocket();
  jest.useRealTimers();
});

test('a reconnect after a drop asks listeners to refetch', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToEvent(RESYNC_EVENT, listener);

  getSocket().onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(500);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a connection that answers no heartbeat is replaced', async () => {
  await jest.advanceTimersByTimeAsync(31_000);

  expect(FakeSocket.instances).toHaveLength(2);
});

test('a revoked session ends the session on the device', () => {
  getSocket().onclose?.({ code: 4401 });

  expect(session$.token.peek()).toBeNull();
});
