/** Returns a reply for the mock server that stays pending until `send` is called. */
export function createDeferredReply() {
  let send: (response: [status: number, body?: object]) => void = () => {};
  const response = new Promise<[number, object?]>((resolve) => (send = resolve));
  return { reply: () => response, send };
}
