import { AppState } from 'react-native';
import { isOffline$ } from '../stores/network';
import { endSession, session$ } from '../stores/session';
import { getDevice } from './device';

/** Emitted after every connect, and by the server after an outage: events may have been missed, so refetch. */
export const RESYNC_EVENT = 'resync';

const SUBPROTOCOL = 'zameel';
const CLOSE_UNAUTHENTICATED = 4401;
const HEARTBEAT_INTERVAL_MS = 15_000;
const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

type Listener = (data: never) => void;

const listeners = new Map<string, Set<Listener>>();
let socket: WebSocket | undefined;
let failureCount = 0;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

/** Calls listener for each server event with the given name, until the returned function is called. */
export function subscribeToEvent<Data>(event: string, listener: (data: Data) => void): () => void {
  const eventListeners = listeners.get(event) ?? new Set();
  listeners.set(event, eventListeners.add(listener));
  return () => void eventListeners.delete(listener);
}

/** Sends a client event, and returns false when the socket is not open. */
export function sendEvent(event: string, data: object): boolean {
  if (!socket || socket.readyState !== WebSocket.OPEN) return false;
  socket.send(JSON.stringify({ event, data }));
  return true;
}

function emit(event: string, data?: unknown): void {
  listeners.get(event)?.forEach((listener) => listener(data as never));
}

function disconnect(): void {
  clearTimeout(reconnectTimer);
  clearInterval(heartbeatTimer);
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = undefined;
}

function reconnectWithBackoff(): void {
  disconnect();
  const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** failureCount++, MAX_BACKOFF_MS);
  // The jitter spreads out the clients of a replica that restarts.
  reconnectTimer = setTimeout(connect, backoffMs * (0.5 + Math.random() / 2));
}

function connect(): void {
  disconnect();
  const token = session$.token.peek();
  if (!token || isOffline$.peek()) return;

  let hasHeardFromServer = false;
  socket = new WebSocket(`${getDevice().apiUrl.replace(/^http/, 'ws')}/ws`, [SUBPROTOCOL, token]);
  socket.onopen = () => {
    hasHeardFromServer = true;
    failureCount = 0;
    emit(RESYNC_EVENT);
  };
  socket.onmessage = (message) => {
    hasHeardFromServer = true;
    const frame = JSON.parse(message.data) as { event: string; data: unknown };
    emit(frame.event, frame.data);
  };
  socket.onclose = ({ code }) => (code === CLOSE_UNAUTHENTICATED ? void endSession('expired') : reconnectWithBackoff());
  // A phone is not told when a network drops a connection silently.
  heartbeatTimer = setInterval(() => {
    if (!hasHeardFromServer) return reconnectWithBackoff();
    hasHeardFromServer = false;
    sendEvent('ping', {});
  }, HEARTBEAT_INTERVAL_MS);
}

/** Keeps one socket open while signed in and online, until the returned function is called. */
export function maintainSocket(): () => void {
  connect();
  const stopWatchingToken = session$.token.onChange(connect);
  const stopWatchingNetwork = isOffline$.onChange(connect);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') connect();
  });
  return () => {
    stopWatchingToken();
    stopWatchingNetwork();
    appStateSubscription.remove();
    disconnect();
  };
}
