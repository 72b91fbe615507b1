import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../../locales/i18n';
import { type Account, type DemoLogin, signInAs } from './accounts';
import { expect, test } from './fixtures';
import { applyFontScale } from './fontScale';
import { isApiRequest, stallApi } from './network';

/** One screen in one state. `npm run screenshots` captures it, and `npm test` checks its accessibility. */
export type Scene = {
  name: string;
  /** A demo login, or a function that makes an account. Without it the scene is a guest's. */
  account?: DemoLogin | (() => Promise<Account>);
  path: string | ((account: Account | undefined) => Promise<string>);
  /** `loading` and `error` restart with no cache against a stalled or failing API; `offline` disconnects after loading. */
  state?: 'loading' | 'error' | 'offline';
  /** Brings the screen into its state. `t` translates into the language under test. */
  prepare?: (page: Page, t: TFunction, account: Account | undefined) => Promise<unknown>;
};

const ANIMATION_MS = 700;
/** react-native-web wraps a Modal in a dialog element that a phone does not have, and the dropdown takes no name for it. */
const UNNAMED_MODAL_WRAPPER = /^aria-dialog-name: <div aria-modal="true" class="[^"]*" role="dialog">$/;

async function waitUntilLoaded(page: Page, t: TFunction) {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: t('common.loading'), exact: true })).toHaveCount(0);
}

async function restartWithBrokenApi(page: Page, state: 'loading' | 'error') {
  if (state === 'loading') await stallApi(page);
  else await page.route(isApiRequest, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
  await page.addInitScript(() => localStorage.removeItem('query-cache:v1'));
  await page.reload();
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
}

async function enterState(page: Page, scene: Scene, t: TFunction, account: Account | undefined) {
  if (scene.state === 'loading' || scene.state === 'error') await restartWithBrokenApi(page, scene.state);
  if (scene.state !== 'loading') await waitUntilLoaded(page, t);
  await scene.prepare?.(page, t, account);
  if (scene.state === 'offline') {
    await waitUntilLoaded(page, t);
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).filter({ visible: true }).first().waitFor();
  }
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch and has no document title or viewport tag.
    .disableRules(['scrollable-region-focusable', 'document-title', 'meta-viewport'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`))
    .filter((finding) => !UNNAMED_MODAL_WRAPPER.test(finding));
}

export function defineScenes(feature: string, scenes: Scene[]) {
  for (const scene of scenes) {
    test(`${feature}: ${scene.name}`, async ({ openApp, language, fontScale, sceneCheck }, testInfo) => {
      const account = typeof scene.account === 'string' ? await signInAs(scene.account) : await scene.account?.();
      const page = await openApp(typeof scene.path === 'string' ? scene.path : await scene.path(account), account);
      await enterState(page, scene, i18n.getFixedT(language), account);
      if (fontScale !== 1) await applyFontScale(page, fontScale);
      await page.waitForTimeout(ANIMATION_MS);
      if (sceneCheck === 'accessibility') {
        expect(await listSeriousViolations(page)).toEqual([]);
      } else {
        await page.screenshot({ path: `../screenshots/${testInfo.project.name}/${feature}-${scene.name}.png` });
      }
    });
  }
}
