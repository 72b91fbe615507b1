import type { Page } from '@playwright/test';
import { apiUrl } from './environment';

/** Leaves out the connectivity probe, so that the app stays online. */
export function isApiRequest(url: URL) {
  return url.origin === apiUrl && url.pathname !== '/healthz';
}

/** Answers the requests for paths once all of them have been sent, and stalls every other API request. */
export async function answerOnlyInParallel(page: Page, paths: string[]) {
  const missingPaths = new Set(paths);
  let release = () => {};
  const allRequested = new Promise<void>((resolve) => (release = resolve));
  await page.route(isApiRequest, async (route) => {
    const { pathname } = new URL(route.request().url());
    if (!paths.includes(pathname)) return;
    missingPaths.delete(pathname);
    if (missingPaths.size === 0) release();
    await allRequested;
    await route.continue();
  });
}

export function stallApi(page: Page) {
  return page.route(isApiRequest, () => undefined);
}

/** Waits until the device's storage holds text, which a cached response or a draft contains. */
export function waitUntilStored(page: Page, text: string) {
  return page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );
}

/** Lets the next request to path reach the server, and drops its response. */
export function dropNextResponse(page: Page, method: string, path: string) {
  let hasDropped = false;
  return page.route(
    (url) => isApiRequest(url) && url.pathname === path,
    async (route) => {
      if (hasDropped || route.request().method() !== method) return route.fallback();
      hasDropped = true;
      await route.fetch();
      await route.abort();
    },
  );
}
