import * as textModule from '../components/ui/Text';

// React keeps the component that it mounted, so the spy is installed on import, before any render.
const textSpy = jest.spyOn(textModule, 'Text');

/** Starts a recording, and returns a function that lists the content of each Text rendered since. */
export function recordRenderedTexts() {
  textSpy.mockClear();
  return () => textSpy.mock.calls.map(([{ children }]) => children);
}
