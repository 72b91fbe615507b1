import { defineConfig } from '@playwright/test';
import { apiPort, apiUrl, appPort, appUrl, findChromium } from './tests/e2e/support/environment';
import type { DeviceOptions } from './tests/e2e/support/fixtures';

const SERVER_START_TIMEOUT_MS = 300_000;
const SCENE_FILES = '**/*.scenes.ts';
// While working on a screen, run `npm run dev` and set this to test against it instead of a fresh build.
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig<DeviceOptions>({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '**/*.flow.ts' },
    { name: 'accessibility', testMatch: SCENE_FILES, use: { sceneCheck: 'accessibility' } },
    { name: 'en-dark', testMatch: SCENE_FILES },
    { name: 'ar-light', testMatch: SCENE_FILES, use: { language: 'ar', appearance: 'light' } },
    {
      name: 'en-light-320',
      testMatch: SCENE_FILES,
      use: { appearance: 'light', viewport: { width: 320, height: 640 } },
    },
    { name: 'en-dark-large-text', testMatch: SCENE_FILES, use: { fontScale: 2 } },
    { name: 'ar-dark-840', testMatch: SCENE_FILES, use: { language: 'ar', viewport: { width: 840, height: 900 } } },
  ],
  webServer: [
    {
      command: `../.local/dev-server -port ${apiPort} -throwaway-database zameel_e2e_${apiPort}`,
      cwd: '../backend',
      env: { RATE_LIMIT_MULTIPLIER: '1000', OPENAI_API_KEY: '' },
      url: `${apiUrl}/healthz`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      command: `npx serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${appPort} dev/dist`,
      env: { NO_UPDATE_CHECK: '1' },
      url: appUrl,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
  ],
});
