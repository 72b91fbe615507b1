import type { Page } from '@playwright/test';
import { type Account, callApi, createStudent, signInAs } from './support/accounts';
import { findText, pressButton } from './support/fixtures';
import { createSurname, findDemoId, reviewProfessor, suggestProfessor } from './support/ratings';
import { defineScenes } from './support/scenes';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const LONG_NAME = 'Abdulrahman bin Mohammed bin Abdulaziz Al-Muqrin Al-Tamimi';
const LONG_TEXT = `CS101 مادة ممتازة وأخذت فيها B+ ${'والشرح واضح ومرتب وكل فكرة يتبعها مثال محلول '.repeat(31)}`;

const findHarbiId = () => findDemoId('professor', 'Mohammed Al-Harbi');
const getProfessorPath = async () => `/professors/${await findHarbiId()}`;
const getCoursePath = async () => `/courses/${await findDemoId('course', 'MATH 244')}`;
const getUniversityPath = async () => `/universities/${await findDemoId('university', '')}`;
const getFormPath = async () => `/review/professor/${await findHarbiId()}`;

async function getEmptyUniversityPath() {
  const { items } = await callApi<{ items: { id: string }[] }>(
    null,
    'GET',
    '/search?type=university&q=Sultan Qaboos University',
  );
  return `/universities/${items[0]?.id}`;
}

async function getComparisonPath(...names: string[]) {
  return `/compare/${await Promise.all(names.map((name) => findDemoId('professor', name)))}`;
}

/** Suggests a professor with a long name, and gives them the account's long review. */
async function createLongReview(account: Account | undefined) {
  const professorId = await suggestProfessor(
    account!,
    `${LONG_NAME} ${createSurname()}`,
    'Petroleum and Natural Gas Engineering',
  );
  return reviewProfessor(account!, professorId, {
    text: LONG_TEXT,
    tags: ['strict_attendance', 'frequent_quizzes', 'helpful_feedback'],
  });
}

async function createHiddenReview(account: Account | undefined) {
  const professorId = await findDemoId('professor', 'Noor Al-Amin');
  const review = await reviewProfessor(account!, professorId);
  await callApi(await signInAs('moderator'), 'POST', '/moderation/actions', {
    action: 'hide',
    targetType: 'review',
    targetId: review.id,
  });
  return review;
}

function scrollBy(distance: number) {
  return async (page: Page) => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, distance);
  };
}

defineScenes('ratings', [
  { name: 'professor', path: getProfessorPath },
  { name: 'professor-reviews', account: 'layla', path: getProfessorPath, prepare: scrollBy(560) },
  { name: 'professor-review-cards', account: 'layla', path: getProfessorPath, prepare: scrollBy(1700) },
  {
    name: 'professor-trend',
    path: getProfessorPath,
    prepare: (page, t) =>
      findText(page, t('ratings.terms.title')).evaluate((title) =>
        title.scrollIntoView({ block: 'center', inline: 'center' }),
      ),
  },
  { name: 'professor-unrated', path: async () => `/professors/${await findDemoId('professor', 'Mohamad Nasser')}` },
  {
    name: 'professor-pending-longest',
    account: createStudent,
    path: async (account) => `/professors/${(await createLongReview(account)).targetId}`,
  },
  {
    name: 'professor-hidden-review',
    account: createStudent,
    path: async (account) => `/professors/${(await createHiddenReview(account)).targetId}`,
  },
  { name: 'professor-loading', path: getProfessorPath, state: 'loading' },
  { name: 'professor-error', path: getProfessorPath, state: 'error' },
  { name: 'professor-offline', account: 'layla', path: getProfessorPath, state: 'offline' },
  { name: 'professor-suspended', account: 'suspended', path: getProfessorPath },
  { name: 'professor-removed', path: `/professors/${MISSING_ID}` },
  { name: 'course', path: getCoursePath },
  { name: 'course-professors', account: 'layla', path: getCoursePath, prepare: scrollBy(440) },
  { name: 'university', path: getUniversityPath },
  { name: 'university-lists', path: getUniversityPath, prepare: scrollBy(680) },
  { name: 'university-unrated', path: getEmptyUniversityPath },
  { name: 'professor-list', path: async () => `${await getUniversityPath()}/professor` },
  {
    name: 'professor-list-easiest',
    path: async () => `${await getUniversityPath()}/professor`,
    prepare: async (page, t) => {
      await pressButton(page, t('ratings.list.sorts.top'));
      await findText(page, t('ratings.list.sorts.easiest')).click();
      await page
        .getByText(t('ratings.difficultyValue', { score: '' }).trim())
        .first()
        .waitFor();
    },
  },
  { name: 'course-list', path: async () => `${await getUniversityPath()}/course` },
  { name: 'list-empty', path: async () => `${await getEmptyUniversityPath()}/professor` },
  { name: 'compare', path: () => getComparisonPath('Mohammed Al-Harbi', 'Lina Haddad', 'Yousef Darwish') },
  { name: 'compare-picker', path: () => getComparisonPath('Mohammed Al-Harbi') },
  { name: 'saved', account: 'layla', path: '/saved' },
  { name: 'saved-empty', account: createStudent, path: '/saved' },
]);

defineScenes('reviews', [
  { name: 'form', account: 'omar', path: getFormPath },
  {
    name: 'form-invalid',
    account: 'omar',
    path: getFormPath,
    prepare: (page, t) => pressButton(page, t('reviews.form.post')),
  },
  {
    name: 'form-course-picker',
    account: 'omar',
    path: getFormPath,
    prepare: (page, t) => pressButton(page, `${t('reviews.form.course')}, ${t('common.choose')}`),
  },
  {
    name: 'form-edit',
    account: 'layla',
    path: async () => `/review/professor/${await findDemoId('professor', 'Sara Khoury')}`,
  },
  {
    name: 'form-grade',
    account: 'layla',
    path: async () => `/review/professor/${await findDemoId('professor', 'Sara Khoury')}`,
    prepare: scrollBy(600),
  },
  {
    name: 'form-university',
    account: 'omar',
    path: async () => `/review/university/${await findDemoId('university', '')}`,
  },
  { name: 'form-guest', path: getFormPath },
  { name: 'mine', account: 'layla', path: '/my/reviews' },
  {
    name: 'mine-longest',
    account: createStudent,
    path: (account) => createLongReview(account).then(() => '/my/reviews'),
  },
  { name: 'mine-empty', account: createStudent, path: '/my/reviews' },
]);
