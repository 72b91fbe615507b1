import { act } from '@testing-library/react-native';

/** Stands in for the global WebSocket. It opens at once and records what the app sends. */
export class FakeSocket {
  static OPEN = 1;
  static instances: FakeSocket[] = [];

  readyState = 0;
  sentFrames: { event: string; data: unknown }[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor() {
    FakeSocket.instances.push(this);
    queueMicrotask(() => {
      this.readyState = FakeSocket.OPEN;
      this.onopen?.();
    });
  }

  send(frame: string) {
    this.sentFrames.push(JSON.parse(frame));
  }

  close() {
    this.readyState = 3;
  }
}

export function getSocket() {
  const socket = FakeSocket.instances.at(-1);
  if (!socket) throw new Error('the app has opened no socket');
  return socket;
}

export function emitServerEvent(event: string, data: unknown) {
  act(() => getSocket().onmessage?.({ data: JSON.stringify({ event, data }) }));
}
