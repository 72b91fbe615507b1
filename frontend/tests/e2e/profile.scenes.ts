import { callApi, createStudent } from './support/accounts';
import { pressButton } from './support/fixtures';
import { defineScenes } from './support/scenes';

const path = '/profile';

async function createDepartingStudent() {
  const student = await createStudent({ displayName: 'Abdulrahman Al-Mutairi Alharbi' });
  return { ...student, user: await callApi<typeof student.user>(student, 'POST', '/deletion-requests') };
}

defineScenes('profile', [
  { name: 'guest', path },
  { name: 'student', account: 'layla', path },
  {
    name: 'student-end',
    account: 'layla',
    path,
    prepare: (page, t) => page.getByText(t('profile.deletion.title')).scrollIntoViewIfNeeded(),
  },
  { name: 'moderator', account: 'moderator', path },
  { name: 'suspended', account: 'suspended', path },
  { name: 'offline', account: 'salma', path, state: 'offline' },
  { name: 'deletion-requested', account: createDepartingStudent, path },
  { name: 'appearance', path, prepare: (page, t) => pressButton(page, new RegExp(`^${t('profile.appearance')}`)) },
  { name: 'edit', account: 'layla', path: '/profile/edit' },
  { name: 'delete', account: 'layla', path: '/profile/delete' },
  { name: 'terms', path: '/terms' },
  { name: 'privacy', path: '/privacy' },
  { name: 'contact', path: '/contact' },
  { name: 'credits', path: '/credits' },
]);
