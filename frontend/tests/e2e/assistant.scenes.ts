import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createStudent } from './support/accounts';
import { createStudentWithQuestions } from './support/assistant';
import { apiUrl } from './support/environment';
import { pressButton } from './support/fixtures';
import { defineScenes } from './support/scenes';

const path = '/assistant';
const account = () => createStudentWithQuestions(0);

const RICH_REPLIES = {
  en: '## Big-O\n\nSee [the notes](https://example.org).\n\n| Case | Time |\n| - | - |\n| Best | O(1) |\n\n```\nfor item in items:\n    print(item)\n```\n\n> Measure first.\n\n- Arrays\n  - Indexing\n- Trees',
  ar: '## التعقيد الزمني\n\nCS101 مادة ممتازة وأخذت فيها B+ بسهولة، مع `sort(items)` مثلًا.\n\n| الحالة | الزمن |\n| - | - |\n| الأفضل | O(1) |\n\n```\nfor item in items:\n    print(item)\n```\n\n> قِس أولًا.\n\n- المصفوفات\n  - الفهرسة\n- الأشجار',
};

function askStarter(respond?: (route: Route) => unknown) {
  return async (page: Page, t: TFunction) => {
    if (respond) await page.route(apiUrl + path, respond);
    await pressButton(page, t('assistant.starters.explain'));
  };
}

defineScenes('assistant', [
  { name: 'guest', path },
  { name: 'consent', account: createStudent, path },
  { name: 'empty', account, path },
  { name: 'loading', account, path, state: 'loading' },
  { name: 'error', account, path, state: 'error' },
  { name: 'waiting', account, path, prepare: askStarter(() => undefined) },
  { name: 'reply', account, path, prepare: askStarter() },
  ...Object.entries(RICH_REPLIES).map(([language, text]) => ({
    name: `markdown-${language}`,
    account,
    path,
    prepare: askStarter((route) =>
      route.fulfill({ json: { id: 'reply', role: 'assistant', text, createdAt: new Date() } }),
    ),
  })),
  {
    name: 'failed',
    account,
    path,
    prepare: askStarter((route) => route.fulfill({ status: 503, json: { code: 'assistant_failed' } })),
  },
  { name: 'limit', account: () => createStudentWithQuestions(30), path },
  { name: 'offline', account: () => createStudentWithQuestions(2), path, state: 'offline' },
  {
    name: 'menu',
    account: () => createStudentWithQuestions(1),
    path,
    prepare: (page, t) => pressButton(page, t('common.more')),
  },
  {
    name: 'unavailable',
    path: '/terms',
    prepare: async (page, t) => {
      await page.route(`${apiUrl}/config`, (route) => route.fulfill({ json: { hasAssistant: false } }));
      await page.goto(path);
      await page.getByText(t('assistant.unavailableTitle')).waitFor();
    },
  },
]);
