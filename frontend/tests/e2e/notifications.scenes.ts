import { createStudent } from './support/accounts';
import { test } from './support/fixtures';
import { createIsolatedStudent, deleteIsolatedContent } from './support/isolatedStudents';
import { commentOnNewPost } from './support/notifications';
import { defineScenes } from './support/scenes';

async function createStudentWithLongComment() {
  const account = await createIsolatedStudent();
  await commentOnNewPost(
    account,
    'Abdulrahman Mohammed Al-Otaibi',
    'I have them, with worked answers for every exercise. '.repeat(9),
  );
  return account;
}

test.afterEach(deleteIsolatedContent);

defineScenes('notifications', [
  { name: 'list', account: 'layla', path: '/notifications' },
  { name: 'longest', account: createStudentWithLongComment, path: '/notifications' },
  { name: 'empty', account: createStudent, path: '/notifications' },
  { name: 'guest', path: '/notifications' },
  { name: 'loading', account: 'layla', path: '/notifications', state: 'loading' },
  { name: 'error', account: 'layla', path: '/notifications', state: 'error' },
  { name: 'offline', account: 'layla', path: '/notifications', state: 'offline' },
]);
